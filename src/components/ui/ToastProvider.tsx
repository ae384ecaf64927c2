import { noop } from 'es-toolkit';
import { createContext, type PropsWithChildren, use, useEffect, useState } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconWell } from './IconWell';
import { MOTION_DURATION_MS } from './motion';
import { RowText } from './Row';

const APPEARANCES = {
  success: { icon: 'check', tone: 'accent', durationMs: 3_500 },
  info: { icon: 'information-variant', tone: 'info', durationMs: 7_000 },
  error: { icon: 'alert-circle-outline', tone: 'error', durationMs: 7_000 },
} as const;

export type Toast = { kind: keyof typeof APPEARANCES; title: string; message?: string };

const ShowToastContext = createContext<(toast: Toast) => void>(noop);

/** Returns a function that shows a toast in place of the current one. */
export function useShowToast() {
  return use(ShowToastContext);
}

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast>();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(`${toast.title}. ${toast.message ?? ''}`);
    const timerId = setTimeout(() => setToast(undefined), APPEARANCES[toast.kind].durationMs);
    return () => clearTimeout(timerId);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      {children}
      <View
        pointerEvents="box-none"
        className="absolute inset-x-0 items-center px-3"
        style={{ top: Math.max(top - 4, 8) }}
      >
        {toast && (
          <Animated.View
            entering={FadeInUp.duration(MOTION_DURATION_MS)}
            exiting={FadeOutUp.duration(MOTION_DURATION_MS)}
            className="w-full max-w-[440px]"
          >
            <Pressable
              role="alert"
              onPress={() => setToast(undefined)}
              className="min-h-16 flex-row items-center gap-3 rounded-[24px] border border-glass-edge bg-raised p-3 shadow-floating active:opacity-80"
            >
              <IconWell icon={APPEARANCES[toast.kind].icon} tone={APPEARANCES[toast.kind].tone} />
              <View className="flex-1">
                <RowText title={toast.title} detail={toast.message} />
              </View>
            </Pressable>
          </Animated.View>
        )}
      </View>
    </ShowToastContext>
  );
}
