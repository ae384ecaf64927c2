import { upperFirst } from 'es-toolkit';
import { View } from 'react-native';

import { useControl } from '@/components/controls/useControl';
import { FilterChip } from '@/components/ui/FilterChip';
import { CHARACTERISTIC_DEFINITIONS } from '@/domain/home/characteristics';
import type { Characteristic, Endpoint } from '@/domain/home/types';
import { t } from '@/translations';

function acceptsValue(
  { validValues, minValue = 0, maxValue = Infinity }: Characteristic,
  value: number,
) {
  return validValues?.length ? validValues.includes(value) : value >= minValue && value <= maxValue;
}

/** Offers the heating and cooling modes that endpoint supports. */
export function ModeChips({ endpoint }: { endpoint: Endpoint }) {
  const name = endpoint.kind === 'thermostat' ? 'heatingMode' : 'heaterCoolerMode';
  const control = useControl(endpoint, name);
  const characteristic = endpoint.characteristics[name];
  if (!characteristic?.isWritable) return null;
  const modes = (CHARACTERISTIC_DEFINITIONS[name].options ?? [])
    .map((option, value) => ({ option, value }))
    .filter(({ value }) => acceptsValue(characteristic, value));
  if (modes.length < 2) return null;

  return (
    <View
      role="radiogroup"
      aria-label={t('deviceDetail.mode')}
      className="flex-row flex-wrap justify-center gap-x-2"
    >
      {modes.map(({ option, value }) => (
        <FilterChip
          key={option}
          label={upperFirst(t(`home.option.${option}`))}
          isSelected={value === control.value}
          onPress={() => control.setValue(value)}
        />
      ))}
    </View>
  );
}
