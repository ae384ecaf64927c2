import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

import { Column } from './Column';
import { useBottomPadding } from './layout';
import { useIsAfterFirstFrame } from './useIsAfterFirstFrame';

/** Content scrolls clear of the keyboard, a drag dismisses it, and it never swallows a tap. */
export const KEYBOARD_SCROLL_PROPS = {
  automaticallyAdjustKeyboardInsets: true,
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
} as const;

/** The scrolling body of a stack screen. */
export function ScrollColumn({ children }: PropsWithChildren) {
  const paddingBottom = useBottomPadding();
  const isAfterFirstFrame = useIsAfterFirstFrame();
  if (!isAfterFirstFrame) return null;
  return (
    <ScrollView
      testID="screen-content"
      {...KEYBOARD_SCROLL_PROPS}
      contentContainerStyle={{ paddingBottom }}
    >
      <Column className="gap-3 pt-1">{children}</Column>
    </ScrollView>
  );
}
