import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useBottomPadding, useIsCompact } from './layout';
import { Screen } from './Screen';
import { Text } from './Text';

const COLUMN_CLASSES = 'w-full max-w-[460px] self-center px-4';

type Props = { illustration: ReactNode; title: string; message: string; actions: ReactNode };

/** A whole screen with one message. Its actions stay visible while the rest scrolls. */
export function MessageScreen({
  illustration,
  title,
  message,
  actions,
  children,
}: PropsWithChildren<Props>) {
  const paddingBottom = useBottomPadding();
  const isCompact = useIsCompact();
  return (
    <Screen>
      <ScrollView contentContainerClassName="grow justify-center py-3" alwaysBounceVertical={false}>
        <View className={COLUMN_CLASSES}>
          {illustration}
          <Text
            role="heading"
            size={isCompact ? 'headline' : 'title'}
            weight="bold"
            className={`mt-5 self-center text-center ${isCompact ? 'max-w-[230px]' : 'max-w-[320px]'}`}
          >
            {title}
          </Text>
          <Text color="muted" className="mt-2 mb-5 px-2 text-center">
            {message}
          </Text>
          {children}
        </View>
      </ScrollView>
      <View className={`${COLUMN_CLASSES} gap-1 pt-2`} style={{ paddingBottom }}>
        {actions}
      </View>
    </Screen>
  );
}
