import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

import { Column } from './Column';
import { useBottomPadding } from './layout';

/** The scrolling body of a stack screen. It stays usable while the keyboard is open. */
export function ScrollColumn({ children }: PropsWithChildren) {
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
    >
      <Column className="gap-3 pt-1">{children}</Column>
    </ScrollView>
  );
}
