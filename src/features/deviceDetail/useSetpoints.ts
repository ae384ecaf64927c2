import { useShallow } from 'zustand/react/shallow';

import { useControl } from '@/components/controls/useControl';
import { stepTemperature } from '@/domain/home/temperature';
import { getSetpointNames, type SetpointName } from '@/domain/home/thermostat';
import type { Endpoint } from '@/domain/home/types';
import { useLiveState, useLocale } from '@/state/hooks';

export type Setpoint = {
  name: SetpointName;
  celsius: number;
  /** Absent at the end of the device's range, or where a step would cross the other setpoint. */
  lowerCelsius?: number;
  higherCelsius?: number;
  isPending: boolean;
  setValue(celsius: number): void;
};

/** Returns the setpoints that endpoint uses in its current mode: one, or heating then cooling. */
export function useSetpoints(endpoint: Endpoint): Setpoint[] {
  const unit = useLocale((locale) => locale.temperatureUnit);
  const names = useLiveState(useShallow(({ values }) => getSetpointNames(endpoint, values)));
  const controls = {
    targetTemperature: useControl(endpoint, 'targetTemperature'),
    heatingThreshold: useControl(endpoint, 'heatingThreshold'),
    coolingThreshold: useControl(endpoint, 'coolingThreshold'),
  };
  const celsiusValues = names.map((name) => Number(controls[name].value));

  return names.flatMap((name, index) => {
    const { value: celsius, isPending, setValue } = controls[name];
    if (typeof celsius !== 'number') return [];
    const getNextValue = (direction: 1 | -1) => {
      const nextValue = stepTemperature(celsius, direction, endpoint.characteristics[name], unit);
      const neighborValue = celsiusValues[index + direction] ?? direction * Infinity;
      return nextValue !== undefined && (nextValue - neighborValue) * direction >= 0
        ? undefined
        : nextValue;
    };
    return {
      name,
      celsius,
      lowerCelsius: getNextValue(-1),
      higherCelsius: getNextValue(1),
      isPending,
      setValue,
    };
  });
}
