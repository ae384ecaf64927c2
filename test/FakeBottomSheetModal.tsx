import { useImperativeHandle, useState } from 'react';

/** The real sheet needs measured layouts to finish closing, and jest has none. */
export function FakeBottomSheetModal({ ref, onDismiss, children }) {
  const [isOpen, setIsOpen] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsOpen(true),
    dismiss() {
      setIsOpen(false);
      onDismiss?.();
    },
  }));
  return isOpen ? children : null;
}
