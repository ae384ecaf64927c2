import { useEffect, useState } from 'react';

/**
 * Follows value one task later, so that a control is painted before the list that depends on it
 * renders. `useDeferredValue` is unsafe here: FlashList changes its layouts while it renders, and
 * throws "index out of bounds" if an event interrupts that render.
 */
export function useValueAfterPaint<Value>(value: Value): Value {
  const [paintedValue, setPaintedValue] = useState(value);
  useEffect(() => {
    const timerId = setTimeout(() => setPaintedValue(value));
    return () => clearTimeout(timerId);
  }, [value]);
  return paintedValue;
}
