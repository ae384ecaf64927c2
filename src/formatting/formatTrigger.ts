import { uniq, upperFirst } from 'es-toolkit';

import type {
  Automation,
  SensorTrigger,
  TimeTrigger,
  Trigger,
} from '@/domain/home/automationTypes';
import { getAccessoryEndpoints, getHomeIndex } from '@/domain/home/getHomeIndex';
import type { HomeSnapshot } from '@/domain/home/types';
import { dayjs } from '@/domain/time/dayjs';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { t } from '@/translations';

import { formatDeviceName, formatDeviceState } from './formatDeviceState';
import { formatSolarTime } from './formatSolarTime';
import { formatClockTime } from './formatTime';
import { formatTimer } from './formatTimer';
import { formatValue } from './formatValue';
import { formatWeekdays } from './formatWeekdays';
import type { FormatOptions } from './types';

function formatTimeTrigger(
  { hour, minute, month, day, weekday }: TimeTrigger,
  options: FormatOptions,
): string {
  const clockTime = formatClockTime(hour * HOUR_MS + minute * MINUTE_MS, options);
  const time =
    weekday === undefined
      ? clockTime
      : t('schedule.repeat.weekdays', { summary: clockTime, weekdays: formatWeekdays([weekday]) });
  if (month === undefined) {
    return day === undefined ? time : t('schedule.trigger.dayOfMonth', { time, day });
  }
  const monthName = dayjs
    .utc(0)
    .month(month - 1)
    .format('MMMM');
  return day === undefined
    ? t('schedule.trigger.month', { time, month: monthName })
    : t('schedule.trigger.date', { time, day, month: monthName });
}

function formatSensorState(
  trigger: SensorTrigger,
  snapshot: HomeSnapshot,
  options: FormatOptions,
): string {
  const { endpointId, characteristic, value, minValue, maxValue } = trigger;
  const device = formatDeviceName(endpointId, snapshot);
  if (characteristic === 'other') return t('schedule.state.changes', { device });
  if (value !== undefined) {
    return formatDeviceState({ ...trigger, operator: '==', value }, snapshot, options);
  }
  const [min, max] = [minValue, maxValue].map((bound) =>
    bound === undefined ? undefined : formatValue(characteristic, bound, options),
  );
  if (min && max) return t('schedule.state.between', { device, min, max });
  if (min) return t('schedule.state.above', { device, value: min });
  if (max) return t('schedule.state.below', { device, value: max });
  return t('schedule.state.changes', { device });
}

/** A name such as "Button 2" is ambiguous without the name of its remote. */
function formatButtonName(endpointId: string, snapshot: HomeSnapshot): string {
  const { accessories, endpoints } = getHomeIndex(snapshot);
  const button = formatDeviceName(endpointId, snapshot);
  const accessory = accessories.get(endpoints.get(endpointId)?.accessoryId ?? '');
  if (!accessory || button.includes(accessory.name)) return button;
  const buttons = getAccessoryEndpoints(snapshot, accessory.id).filter(
    ({ kind }) => kind === 'button',
  );
  return buttons.length > 1
    ? t('schedule.trigger.remoteButton', { remote: accessory.name, button })
    : button;
}

function formatTrigger(trigger: Trigger, snapshot: HomeSnapshot, options: FormatOptions): string {
  switch (trigger.type) {
    case 'time':
      return formatTimeTrigger(trigger, options);
    case 'solar': {
      const time = formatSolarTime(trigger);
      return trigger.offsetMinutes === 0 ? t('schedule.boundary.at', { time }) : time;
    }
    case 'timer':
      return formatTimer(trigger, options);
    case 'button': {
      const device = formatButtonName(trigger.endpointId, snapshot);
      return t(`schedule.trigger.button.${trigger.press ?? 'any'}`, { device });
    }
    case 'sensor':
      return t('schedule.when', { state: formatSensorState(trigger, snapshot, options) });
    case 'presence':
      return t(`schedule.trigger.presence.${trigger.users}.${trigger.event}`);
    case 'location':
      return t(`schedule.trigger.location.${trigger.event}`);
    case 'other':
      return t('schedule.trigger.unreadable');
  }
}

function isDailyTrigger(trigger: Trigger): boolean {
  if (trigger.type !== 'time') return trigger.type === 'solar';
  return (trigger.month ?? trigger.day ?? trigger.weekday) === undefined;
}

function appendRecurrence(summary: string, { triggers, weekdays, runsOnce }: Automation): string {
  if (weekdays.length > 0) {
    const key = runsOnce ? 'schedule.repeat.weekdaysOnce' : 'schedule.repeat.weekdays';
    return t(key, { summary, weekdays: formatWeekdays(weekdays) });
  }
  if (runsOnce) return t('schedule.repeat.once', { summary });
  return triggers.some(isDailyTrigger) ? t('schedule.repeat.daily', { summary }) : summary;
}

/** "22:30, Mon–Fri", "15 min before sunset, every day" or "When the first person arrives". */
export function formatTriggerSummary(
  automation: Automation,
  snapshot: HomeSnapshot,
  options: FormatOptions,
): string {
  const phrases = automation.triggers.map((trigger) => formatTrigger(trigger, snapshot, options));
  const summary = appendRecurrence(uniq(phrases).join(t('schedule.separator.or')), automation);
  // A button's phrase starts with its name, whose case is the user's choice.
  return automation.triggers[0]?.type === 'button' ? summary : upperFirst(summary);
}

export function formatAutomationName(
  automation: Automation,
  snapshot: HomeSnapshot,
  options: FormatOptions,
): string {
  return automation.name ?? formatTriggerSummary(automation, snapshot, options);
}
