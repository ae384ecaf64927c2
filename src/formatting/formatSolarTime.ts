import type { SolarTime } from '@/domain/home/automationTypes';
import { t } from '@/translations';

import { formatDuration } from './formatTime';

/** "sunset" or "15 min before sunset". */
export function formatSolarTime({ event, offsetMinutes }: SolarTime): string {
  const eventName = t(`schedule.solar.${event}`);
  if (offsetMinutes === 0) return eventName;
  return t(offsetMinutes < 0 ? 'schedule.solar.before' : 'schedule.solar.after', {
    duration: formatDuration(Math.abs(offsetMinutes)),
    event: eventName,
  });
}
