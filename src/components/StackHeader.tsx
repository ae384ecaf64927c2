import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { cx } from 'tailwind-variants/lite';

import { t } from '@/translations';

import { Column } from './ui/Column';
import { IconButton } from './ui/IconButton';
import { Text } from './ui/Text';

type Props = {
  title: string;
  subtitle?: string;
  /** Puts the title on a pill, for a header above content of any colour. */
  isFloating?: boolean;
};

/** `children` is one button at the trailing edge. */
export function StackHeader({ title, subtitle, isFloating, children }: PropsWithChildren<Props>) {
  const navigation = useNavigation();
  return (
    <Column className={cx('flex-row items-center gap-2 pb-2', isFloating && 'pt-1.5')}>
      <IconButton
        icon="chevron-left"
        variant={isFloating ? 'raised' : 'glass'}
        accessibilityLabel={t('common.back')}
        onPress={navigation.goBack}
      />
      <View className="flex-1 items-center">
        <View className={cx('max-w-full', isFloating && 'rounded-card bg-raised px-4 py-0.5')}>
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
      </View>
      <View className="min-w-11 items-end">{children}</View>
    </Column>
  );
}
