import { getOptionName, type OptionName } from '@/domain/home/characteristics';
import type { EndpointStatus } from '@/domain/home/getEndpointStatus';

import type { Tone } from './ui/tones';

const OPTION_TONES: Partial<Record<OptionName, Tone>> = {
  locked: 'accent',
  armedHome: 'accent',
  armedAway: 'accent',
  armedNight: 'accent',
  unlocked: 'warning',
  open: 'warning',
  stopped: 'warning',
  inferiorAir: 'warning',
  highCarbonDioxide: 'warning',
  jammed: 'error',
  triggered: 'error',
  leak: 'error',
  smoke: 'error',
  carbonMonoxide: 'error',
  poorAir: 'error',
  disarmed: 'neutral',
  unknown: 'neutral',
};

export function getStatusTone(status: EndpointStatus): Tone {
  switch (status.type) {
    case 'notResponding':
      return 'error';
    case 'power':
      return status.isOn ? 'on' : 'neutral';
    case 'setpoint':
      return 'info';
    case 'value': {
      const option = getOptionName(status.characteristic, status.value);
      return (option && OPTION_TONES[option]) ?? 'info';
    }
    default:
      return 'neutral';
  }
}
