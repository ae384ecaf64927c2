import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { t } from '@/translations';

import { Column } from './ui/Column';
import { IconButton } from './ui/IconButton';
import { Text } from './ui/Text';

type Props = { title: string; subtitle?: string };

/** `children` is one button at the trailing edge. */
export function StackHeader({ title, subtitle, children }: PropsWithChildren<Props>) {
  const navigation = useNavigation();
  return (
    <Column className="flex-row items-center gap-2 pb-2">
      <IconButton
        icon="chevron-left"
        accessibilityLabel={t('common.back')}
        onPress={navigation.goBack}
      />
      <View className="flex-1">
        <Text
          role="heading"
          size="section"
          weight="semibold"
          numberOfLines={2}
          className="text-center"
        >
          {title}
        </Text>
        {subtitle ? (
          <Text size="detail" color="muted" numberOfLines={1} className="text-center">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="min-w-11 items-end">{children}</View>
    </Column>
  );
}
