import type { Automation, Trigger } from '@/domain/home/automationTypes';

import type { IconName } from './ui/Icon';
import type { Tone } from './ui/tones';

type Appearance = { icon: IconName; tone: Tone };

const APPEARANCES: Record<Trigger['type'], Appearance> = {
  time: { icon: 'clock-outline', tone: 'info' },
  timer: { icon: 'timer-outline', tone: 'info' },
  solar: { icon: 'weather-sunset', tone: 'warning' },
  button: { icon: 'gesture-tap-button', tone: 'accent' },
  sensor: { icon: 'motion-sensor', tone: 'accent' },
  presence: { icon: 'account-arrow-right-outline', tone: 'accent' },
  location: { icon: 'map-marker-outline', tone: 'accent' },
  other: { icon: 'lightning-bolt-outline', tone: 'neutral' },
};

/** Returns the icon well of automation, which follows its first trigger. */
export function getTriggerAppearance({ triggers }: Automation): Appearance {
  return APPEARANCES[triggers[0]?.type ?? 'other'];
}
