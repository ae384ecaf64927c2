import { View } from 'react-native';

import { createLevelActions, type LevelName } from '@/domain/commands/controlActions';
import type { Endpoint } from '@/domain/home/types';
import { formatPercent } from '@/formatting/formatValue';
import { t } from '@/translations';

import { useControl } from './useControl';
import { Card } from '../ui/Card';
import { Slider } from '../ui/Slider';
import { Switch } from '../ui/Switch';
import { Text } from '../ui/Text';

const LEVEL_NAMES = ['brightness', 'fanSpeed'] as const;
const MIN_ACCESSIBILITY_STEP = 10;

function LevelSlider({
  endpoint,
  name,
  isOn,
}: {
  endpoint: Endpoint;
  name: LevelName;
  isOn: boolean;
}) {
  const { value = 0, sendActions } = useControl(endpoint, name);
  return (
    <View className="pb-2">
      <Slider
        accessibilityLabel={t(`deviceDetail.${name}`)}
        icon={name === 'brightness' ? 'brightness-6' : 'fan'}
        percent={isOn ? Number(value) : 0}
        step={Math.max(MIN_ACCESSIBILITY_STEP, endpoint.characteristics[name]?.stepValue ?? 0)}
        formatLabel={formatPercent}
        onCommit={(percent) => sendActions(createLevelActions(endpoint, name, percent))}
      />
    </View>
  );
}

export function PowerControls({ endpoint }: { endpoint: Endpoint }) {
  const { value, setValue } = useControl(endpoint, 'power');
  const isOn = value === true;
  return (
    <Card className="gap-1.5 px-3.5 py-1.5">
      <View className="flex-row items-center justify-between">
        <Text weight="semibold">{t('deviceDetail.power')}</Text>
        <Switch accessibilityLabel={t('deviceDetail.power')} isOn={isOn} onChange={setValue} />
      </View>
      {LEVEL_NAMES.filter((name) => endpoint.characteristics[name]?.isWritable).map((name) => (
        <LevelSlider key={name} endpoint={endpoint} name={name} isOn={isOn} />
      ))}
    </Card>
  );
}
