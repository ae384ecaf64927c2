import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import type { ColorName } from './palette';
import { Text } from './Text';

type Props = { illustration: ReactNode; title: string; message: string };

/** `children` are the buttons that lead out of the state. */
export function EmptyState({ illustration, title, message, children }: PropsWithChildren<Props>) {
  return (
    <View className="items-center py-4">
      {illustration}
      <Text role="heading" size="headline" weight="bold" className="mt-5 max-w-[260px] text-center">
        {title}
      </Text>
      <Text color="muted" className="mt-2 max-w-[288px] text-center">
        {message}
      </Text>
      {children ? <View className="mt-3 items-center">{children}</View> : null}
    </View>
  );
}

/** A small illustration, for states that appear above the keyboard. */
export function EmptyIcon({ icon, color = 'muted' }: { icon: IconName; color?: ColorName }) {
  return (
    <View className="mt-4 rounded-full bg-card/50 p-3">
      <View className="size-20 items-center justify-center rounded-full bg-card">
        <Icon name={icon} size={38} color={color} />
      </View>
    </View>
  );
}
