import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useEndpointStatus } from '@/components/useEndpointStatus';
import type { EndpointStatus } from '@/domain/home/getEndpointStatus';
import { getNumber } from '@/domain/home/liveValues';
import { getSetpointRange } from '@/domain/home/temperature';
import type { Endpoint } from '@/domain/home/types';
import { formatDegrees, formatTemperatures } from '@/formatting/formatTemperatures';
import { formatPercent } from '@/formatting/formatValue';
import { useFormatOptions, useLiveState } from '@/state/hooks';
import { t } from '@/translations';

import { type Setpoint, useSetpoints } from '../useSetpoints';
import { ModeChips } from './ModeChips';
import { TemperatureDial } from './TemperatureDial';
import { TemperatureStepper } from './TemperatureStepper';

function getDialFractions(endpoint: Endpoint, setpoints: Setpoint[]): number[] {
  const ranges = setpoints.map(({ name }) => getSetpointRange(endpoint.characteristics[name]));
  const minCelsius = Math.min(...ranges.map(({ minValue }) => minValue));
  const maxCelsius = Math.max(...ranges.map(({ maxValue }) => maxValue));
  return setpoints.map(({ celsius }) => (celsius - minCelsius) / (maxCelsius - minCelsius || 1));
}

function getDialState(status: EndpointStatus, setpoints: Setpoint[]) {
  if (setpoints.some(({ isPending }) => isPending)) return 'pending';
  if (status.type === 'power') return status.isOn ? 'on' : 'off';
  return status.type === 'setpoint' || status.type === 'checking' ? status.type : 'unknown';
}

export function ThermostatControls({ endpoint }: { endpoint: Endpoint }) {
  const options = useFormatOptions();
  const setpoints = useSetpoints(endpoint);
  const dialState = getDialState(useEndpointStatus(endpoint), setpoints);
  const roomCelsius = useLiveState(({ values }) => getNumber(endpoint, 'temperature', values));
  const humidity = useLiveState(({ values }) => getNumber(endpoint, 'humidity', values));
  const [firstSetpoint, secondSetpoint] = setpoints;
  const valueColor = dialState === 'off' ? 'muted' : 'ink';

  return (
    <View className="items-center gap-3 pt-3">
      <TemperatureDial fractions={dialState === 'off' ? [] : getDialFractions(endpoint, setpoints)}>
        <Text size="detail" weight="medium" color="muted" maxFontSizeMultiplier={1.3}>
          {t(`deviceDetail.dial.${dialState}`)}
        </Text>
        {firstSetpoint && (
          <View className="flex-row items-baseline gap-1">
            <Text
              size={secondSetpoint ? 'title' : 'display'}
              weight="bold"
              color={valueColor}
              maxFontSizeMultiplier={1}
              className={secondSetpoint && 'py-2'}
            >
              {setpoints.map(({ celsius }) => formatDegrees(celsius, options)).join('–')}
            </Text>
            <Text size="headline" weight="bold" color={valueColor} maxFontSizeMultiplier={1}>
              {t(`home.unit.${options.temperatureUnit}`)}
            </Text>
          </View>
        )}
        {roomCelsius !== undefined && (
          <Text color="muted" maxFontSizeMultiplier={1.3}>
            {t('deviceDetail.roomTemperature', {
              temperature: formatTemperatures([roomCelsius], options),
            })}
          </Text>
        )}
        {humidity !== undefined && (
          <Text size="detail" color="muted" maxFontSizeMultiplier={1.3}>
            {t('home.status.humidity', { value: formatPercent(humidity) })}
          </Text>
        )}
      </TemperatureDial>

      {firstSetpoint && !secondSetpoint && (
        <View className="-mt-5 flex-row gap-5">
          <TemperatureStepper setpoint={firstSetpoint} variant="raised" size={60} />
        </View>
      )}
      {secondSetpoint && (
        <Card className="self-stretch px-3.5 py-1.5">
          {setpoints.map((setpoint) => (
            <View key={setpoint.name} className="flex-row items-center gap-1.5 py-1">
              <Text weight="semibold" className="flex-1">
                {t(`deviceDetail.setpoint.${setpoint.name}`)}
              </Text>
              <TemperatureStepper setpoint={setpoint} variant="fill" size={44}>
                <Text weight="bold" hasTabularFigures className="min-w-[66px] text-center">
                  {formatTemperatures([setpoint.celsius], options)}
                </Text>
              </TemperatureStepper>
            </View>
          ))}
        </Card>
      )}
      <ModeChips endpoint={endpoint} />
    </View>
  );
}
