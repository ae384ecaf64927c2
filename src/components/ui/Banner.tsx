import type { PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';

import { t } from '@/translations';

import { Icon, type IconName } from './Icon';
import { usePalette } from './palette';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

type Props = { tone: Tone; icon: IconName; title: string; message?: string; onDismiss?(): void };

/** `children` are buttons, shown under the message. */
export function Banner({
  tone,
  icon,
  title,
  message,
  onDismiss,
  children,
}: PropsWithChildren<Props>) {
  const palette = usePalette();
  const { background, foreground } = TONES[tone];
  return (
    <View
      className="flex-row gap-3 rounded-card p-3.5"
      style={{ backgroundColor: palette[background] }}
    >
      <Icon name={icon} color={foreground} />
      <View className="flex-1 gap-0.5 pt-px">
        <Text weight="semibold" color={foreground}>
          {title}
        </Text>
        {message ? (
          <Text size="detail" color={foreground}>
            {message}
          </Text>
        ) : null}
        {children ? (
          <View className="-mb-1 flex-row flex-wrap gap-x-2 pt-1">{children}</View>
        ) : null}
      </View>
      {onDismiss && (
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          onPress={onDismiss}
          className="-m-2.5 size-11 items-center justify-center active:opacity-60"
        >
          <Icon name="close" size={18} color={foreground} />
        </Pressable>
      )}
    </View>
  );
}
