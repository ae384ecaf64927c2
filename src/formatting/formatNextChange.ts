import { selectWrites } from '@/domain/commands/selectWrites';
import { CHARACTERISTIC_DEFINITIONS } from '@/domain/home/characteristics';
import { getEpochDay } from '@/domain/time/localTime';
import type { TimelineEntry } from '@/domain/timeline/types';
import { t } from '@/translations';

import { formatActions, formatTarget } from './formatTarget';
import { formatDayAndTime, formatTime, formatWeekday } from './formatTime';
import { formatPercent } from './formatValue';
import type { FormatOptions } from './types';

function isToday(timestampMs: number, nowMs: number, { timeZone }: FormatOptions): boolean {
  return getEpochDay(timestampMs, timeZone) === getEpochDay(nowMs, timeZone);
}

/** For a list row: "→ On 40% at 20:45", "→ Off at 00:15 Sat (may not run)". */
export function formatNextChange(
  entry: TimelineEntry,
  nowMs: number,
  options: FormatOptions,
): string {
  const { timestampMs, isConditional } = entry;
  const text = t(
    isToday(timestampMs, nowMs, options) ? 'devices.next.today' : 'devices.next.later',
    {
      target: formatTarget(entry, options),
      weekday: formatWeekday(timestampMs, options, 'short'),
      time: formatTime(timestampMs, options),
    },
  );
  return isConditional ? t('devices.next.conditional', { change: text }) : text;
}

/** Returns what the device does as a verb phrase: "turn off", "lock", "change to 17.0 °C". */
export function formatActionPhrase(
  actions: TimelineEntry['actions'],
  options: FormatOptions,
): string {
  const writes = selectWrites(actions);
  const action = writes.find(({ characteristic }) => characteristic === 'brightness') ?? writes[0];
  if (!action) return t('devices.phrase.restore');
  if (action.characteristic === 'other') return t('devices.phrase.setting');
  if (action.characteristic === 'brightness')
    return t('devices.phrase.change', { target: formatPercent(Number(action.value)) });
  const target = formatActions(actions, options);
  if (action.characteristic === 'power') return t('devices.phrase.turn', { target });
  const isVerb =
    CHARACTERISTIC_DEFINITIONS[action.characteristic].unlockValue !== undefined ||
    (action.characteristic === 'targetPosition' && (action.value === 0 || action.value === 100));
  return isVerb ? target : t('devices.phrase.change', { target });
}

/** A sentence: "Due to turn off at 22:30", "May lock tomorrow at 07:00". */
export function formatDueChange(
  entry: TimelineEntry,
  nowMs: number,
  options: FormatOptions,
): string {
  const { timestampMs, isConditional } = entry;
  return t(isConditional ? 'devices.due.conditional' : 'devices.due.certain', {
    phrase: formatActionPhrase(entry.actions, options),
    when: isToday(timestampMs, nowMs, options)
      ? t('devices.due.today', { time: formatTime(timestampMs, options) })
      : formatDayAndTime(timestampMs, nowMs, options),
  });
}
