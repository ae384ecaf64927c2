import { t } from '@/translations';

/** Returns "New York time" for "America/New_York". */
export function formatTimeZone(timeZone: string): string {
  return t('location.timeZone', { name: timeZone.replace(/^.*\//, '').replace(/_/g, ' ') });
}
