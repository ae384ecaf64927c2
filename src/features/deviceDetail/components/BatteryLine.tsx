import { View } from 'react-native';

import { HealthChips } from '@/components/HealthChips';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { getNumber } from '@/domain/home/liveValues';
import type { Accessory } from '@/domain/home/types';
import { formatPercent } from '@/formatting/formatValue';
import { useLiveState } from '@/state/hooks';
import { t } from '@/translations';

function getBatteryIcon(percent: number): IconName {
  if (percent >= 70) return 'battery-high';
  return percent >= 30 ? 'battery-medium' : 'battery-low';
}

export function BatteryLine({ accessory }: { accessory: Accessory }) {
  const percent = useLiveState(({ values }) => getNumber(accessory, 'batteryLevel', values));
  return (
    <View className="-mt-1.5 flex-row flex-wrap items-center justify-center gap-1.5">
      {percent !== undefined && (
        <View className="flex-row items-center gap-0.5">
          <Icon name={getBatteryIcon(percent)} size={16} color="muted" />
          <Text size="detail" weight="medium" color="muted">
            {t('deviceDetail.battery', { level: formatPercent(percent) })}
          </Text>
        </View>
      )}
      <HealthChips accessory={accessory} />
    </View>
  );
}
