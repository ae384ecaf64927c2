import { range } from 'es-toolkit';

import { findPressAutomations, getSupportedPresses } from './findPressAutomations';
import type { Action, Automation, PressType } from '../home/automationTypes';
import { CHARACTERISTIC_DEFINITIONS } from '../home/characteristics';
import type { Endpoint, HomeSnapshot } from '../home/types';
import { DAYS_PER_WEEK } from '../time/durations';
import { runsOnWeekday } from '../timeline/runsOnWeekday';

export type Conflict = {
  press: PressType;
  automations: [Automation, Automation];
  /** For each contested characteristic, the first automation's action and the second's. */
  actionPairs: [Action, Action][];
  /** True if conditions or weekdays may keep the two from running on the same press. */
  isConditional: boolean;
};

function areOpposite(first: Action, second: Action): boolean {
  return (
    first.characteristicId === second.characteristicId &&
    first.value !== second.value &&
    CHARACTERISTIC_DEFINITIONS[first.characteristic].options?.length === 2
  );
}

function compareAutomations(first: Automation, second: Automation, press: PressType): Conflict[] {
  const actionPairs = first.actions.flatMap((action) =>
    second.actions
      .filter((other) => areOpposite(action, other))
      .map((other): [Action, Action] => [action, other]),
  );
  if (actionPairs.length === 0) return [];
  const sharesWeekday = range(DAYS_PER_WEEK).some(
    (weekday) => runsOnWeekday(first, weekday) && runsOnWeekday(second, weekday),
  );
  const isConditional = Boolean(first.condition ?? second.condition) || !sharesWeekday;
  return [{ press, automations: [first, second], actionPairs, isConditional }];
}

/** Returns the pairs of automations that one press of button starts and that undo each other. */
export function findConflicts(snapshot: HomeSnapshot, button: Endpoint): Conflict[] {
  return getSupportedPresses(button).flatMap((press) => {
    const automations = findPressAutomations(snapshot, button.id, press);
    return automations.flatMap((first, index) =>
      automations.slice(index + 1).flatMap((second) => compareAutomations(first, second, press)),
    );
  });
}
