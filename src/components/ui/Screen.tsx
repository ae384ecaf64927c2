import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenGlow } from './ScreenGlow';

const MIN_TOP_PADDING = 12;

/** Content scrolls under the home indicator, so a screen adds `useBottomPadding()` to it. */
export function Screen({ children }: PropsWithChildren) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      <ScreenGlow />
      <View
        className="flex-1"
        style={{
          paddingTop: Math.max(top, MIN_TOP_PADDING),
          paddingLeft: left,
          paddingRight: right,
        }}
      >
        {children}
      </View>
    </View>
  );
}
