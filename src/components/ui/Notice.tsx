import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** Quieter than a banner: it explains something and asks for nothing. */
export function Notice({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row items-center gap-2.5 rounded-card bg-glass px-3.5 py-2.5">
      <Icon name={icon} size={18} color="info" />
      <Text size="detail" weight="medium" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
