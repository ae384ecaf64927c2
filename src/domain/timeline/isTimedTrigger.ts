import type { TimedTrigger, Trigger } from '../home/automationTypes';

export function isTimedTrigger(trigger: Trigger): trigger is TimedTrigger {
  return trigger.type === 'time' || trigger.type === 'solar' || trigger.type === 'timer';
}
