import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type RefObject, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/translations';

import { SCREEN_MARGIN, useBottomPadding } from './layout';
import { MOTION_TIMING } from './motion';
import { usePalette } from './palette';
import { SectionHeader } from './SectionHeader';

const MAX_SHEET_WIDTH = 560;
const SHEET_RADIUS = 28;

export type SheetRef = RefObject<BottomSheetModal | null>;

/** Open the sheet with `ref.current?.present()` and close it with `ref.current?.dismiss()`. */
export function useSheetRef(): SheetRef {
  return useRef(null);
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.45}
      accessibilityLabel={t('common.close')}
    />
  );
}

/** Keeps VoiceOver inside the sheet. */
function Container({ children }: PropsWithChildren) {
  return (
    <View accessibilityViewIsModal pointerEvents="box-none" className="absolute inset-0">
      {children}
    </View>
  );
}

/** The default background is a VoiceOver element that does nothing. */
function Background({ style }: BottomSheetBackgroundProps) {
  return <View pointerEvents="none" className="border border-glass-edge" style={style} />;
}

type Props = { ref: SheetRef; title?: string; onDismiss?(): void };

export function Sheet({ ref, title, onDismiss, children }: PropsWithChildren<Props>) {
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  return (
    <BottomSheetModal
      ref={ref}
      onDismiss={onDismiss}
      // The default makes the whole sheet one VoiceOver element, which hides its controls.
      accessible={false}
      animationConfigs={MOTION_TIMING}
      topInset={top + SCREEN_MARGIN}
      keyboardBlurBehavior="restore"
      containerComponent={Container}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
      backgroundStyle={{ backgroundColor: palette.sheet, borderRadius: SHEET_RADIUS }}
      handleIndicatorStyle={{ backgroundColor: palette.muted, opacity: 0.4, width: 36 }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          className="px-4"
          style={{ paddingBottom }}
          onAccessibilityEscape={() => ref.current?.dismiss()}
        >
          {title ? <SectionHeader title={title} /> : null}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
