import { getOptionName } from '../home/characteristics';
import type { EndpointStatus } from '../home/getEndpointStatus';

export type MarkerState = 'on' | 'off' | 'problem' | 'unknown';

/** An unlocked lock counts as on, because that is the state to notice. */
export function getMarkerState(status: EndpointStatus): MarkerState {
  if (status.type === 'notResponding') return 'problem';
  if (status.type === 'power') return status.isOn ? 'on' : 'off';
  switch (status.type === 'value' && getOptionName(status.characteristic, status.value)) {
    case 'unlocked':
      return 'on';
    case 'locked':
      return 'off';
    case 'jammed':
      return 'problem';
    default:
      return 'unknown';
  }
}
