import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { t } from '@/translations';

export function AttentionBanner({
  problemCount,
  onPress,
}: {
  problemCount: number;
  onPress(): void;
}) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="mt-0.5 mb-2.5 min-h-11 flex-row items-center gap-2 rounded-2xl bg-error-soft px-3.5 py-2 active:opacity-60"
    >
      <Icon name="alert-circle-outline" size={20} color="error" />
      <Text size="detail" weight="semibold" color="error" className="flex-1">
        {t('devices.attention', { count: problemCount })}
      </Text>
      <Icon name="chevron-right" size={20} color="error" />
    </Pressable>
  );
}
