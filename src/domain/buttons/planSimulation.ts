import { partition } from 'es-toolkit';

import { findPressAutomations } from './findPressAutomations';
import { selectWrites } from '../commands/selectWrites';
import type { Action, Automation, PressType } from '../home/automationTypes';
import { isResponding } from '../home/liveValues';
import type { Endpoint, HomeSnapshot, LiveState } from '../home/types';
import { getEpochDay, getWeekday } from '../time/localTime';
import { evaluateCondition } from '../timeline/evaluateCondition';
import { runsOnWeekday } from '../timeline/runsOnWeekday';

export type Simulation = { started: Automation[]; skipped: Automation[]; actions: Action[] };

/** Returns the values that conditions see. Those of a device that does not respond may be stale. */
function getConditionValues(snapshot: HomeSnapshot, live: LiveState) {
  const values = new Map(live.values);
  for (const { accessoryId, characteristics } of snapshot.endpoints) {
    if (isResponding(accessoryId, live)) continue;
    Object.values(characteristics).forEach(({ id }) => values.delete(id));
  }
  return values;
}

/** Decides, before anything is written, which automations a real press would run at nowMs. */
export function planSimulation(
  snapshot: HomeSnapshot,
  live: LiveState,
  button: Endpoint,
  press: PressType,
  nowMs: number,
): Simulation {
  const weekday = getWeekday(getEpochDay(nowMs, snapshot.home.timeZone));
  const values = getConditionValues(snapshot, live);
  const context = { timestampMs: nowMs, location: snapshot.home, values };
  const [started, skipped] = partition(
    findPressAutomations(snapshot, button.id, press),
    (automation) =>
      runsOnWeekday(automation, weekday) &&
      evaluateCondition(automation.condition, context) !== false,
  );
  return { started, skipped, actions: started.flatMap(({ actions }) => selectWrites(actions)) };
}
