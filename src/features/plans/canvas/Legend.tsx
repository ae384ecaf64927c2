import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { t } from '@/translations';

const LEGEND_ITEMS = [
  { name: 'on', className: 'bg-lamp' },
  { name: 'off', className: 'border border-marker-removed bg-marker-off' },
  { name: 'soon', className: 'border-[3px] border-marker-soon' },
  { name: 'notResponding', className: 'bg-danger' },
] as const;

export function Legend() {
  return (
    <View
      accessible
      className="flex-row flex-wrap justify-center gap-x-3.5 gap-y-1.5 self-center rounded-card bg-card px-3.5 py-3"
    >
      {LEGEND_ITEMS.map(({ name, className }) => (
        <View key={name} className="flex-row items-center gap-1">
          <View className={`size-3.5 rounded-full ${className}`} />
          <Text size="chip" weight="medium">
            {t(`plans.legend.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
