import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { t } from '@/translations';

import { HomePicker } from './HomePicker';
import { ReloadFailureBanner } from './ReloadFailureBanner';
import { Column } from './ui/Column';
import { IconButton } from './ui/IconButton';
import { Text } from './ui/Text';

/** `children` are the tab's own header buttons. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>) {
  const navigation = useNavigation();
  return (
    <>
      <Column className="flex-row items-center gap-2 pb-2">
        <View className="flex-1">
          <HomePicker />
          <Text
            role="heading"
            size="title"
            weight="bold"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {title}
          </Text>
        </View>
        {children}
        <IconButton
          icon="cog-outline"
          accessibilityLabel={t('common.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Column>
      <ReloadFailureBanner />
    </>
  );
}
