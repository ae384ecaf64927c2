import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const SCREEN_MARGIN = 16;
export const TAB_BAR_HEIGHT = 64;

/** Applies the screen margin, and centres the content in a column on wide screens. */
export const COLUMN_STYLE = {
  width: '100%',
  maxWidth: 680,
  alignSelf: 'center',
  paddingHorizontal: SCREEN_MARGIN,
} as const;

/** Each mounted row adds to the cost of a keystroke or a tab switch, so a list keeps few off screen. */
export const LIST_DRAW_DISTANCE = 100;

const COMPACT_WIDTH = 360;

/** The distance from the bottom of the screen to the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom - 12, 12);
}

/** The padding that lets a tab's content scroll clear of the tab bar. */
export function useTabBarPadding(): number {
  return useTabBarOffset() + TAB_BAR_HEIGHT + SCREEN_MARGIN;
}

/** The padding that keeps content clear of the home indicator. */
export function useBottomPadding(): number {
  return useSafeAreaInsets().bottom + SCREEN_MARGIN;
}

/** True when a row has little room for text: on a small phone, or with large Dynamic Type. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}

/** True when the screen is wider than its content column, as on an iPad. */
export function useIsWide(): boolean {
  return useWindowDimensions().width > COLUMN_STYLE.maxWidth;
}
