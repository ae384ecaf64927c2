import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const CONTENT_CLASSES = 'min-h-[52px] flex-1 flex-row items-center gap-3 py-[11px] pl-3.5';

type Props = Pick<PressableProps, 'role' | 'aria-label' | 'aria-expanded' | 'aria-checked'> & {
  leading?: ReactNode;
  /** An icon that says what a press does, such as a chevron. */
  indicator?: IconName;
  /** A control of its own. It is a sibling of the pressable area, so VoiceOver reaches both. */
  trailing?: ReactNode;
  onPress?(): void;
};

export function Row({
  leading,
  indicator,
  trailing,
  onPress,
  children,
  ...accessibilityProps
}: PropsWithChildren<Props>) {
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">{children}</View>
      {indicator && <Icon name={indicator} color="muted" />}
    </>
  );
  return (
    <View className="flex-row items-center gap-2 pr-3.5">
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          className={`${CONTENT_CLASSES} active:opacity-60`}
          {...accessibilityProps}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible className={CONTENT_CLASSES}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}

export function RowText({ title, detail }: { title: string; detail?: string }) {
  return (
    <>
      <Text weight="semibold" numberOfLines={2}>
        {title}
      </Text>
      {detail ? (
        <Text size="detail" color="muted">
          {detail}
        </Text>
      ) : null}
    </>
  );
}

/** A line of short texts and chips that wraps instead of clipping. */
export function RowLine({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">{children}</View>;
}
