import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

type Props = { title: string; subtitle?: string };

/** `children` appear at the trailing edge. */
export function SectionHeader({ title, subtitle, children }: PropsWithChildren<Props>) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-1 pt-1.5 pb-2">
      <View className="max-w-full flex-row items-baseline gap-2">
        <Text role="heading" size="section" weight="bold" className="shrink">
          {title}
        </Text>
        {subtitle ? (
          <Text size="detail" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
