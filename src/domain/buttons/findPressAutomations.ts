import { range } from 'es-toolkit';

import {
  type Automation,
  type Condition,
  PRESS_TYPES,
  type PressType,
} from '../home/automationTypes';
import type { Endpoint, HomeSnapshot } from '../home/types';

/** A button that declares no values supports only the single press. */
export function getSupportedPresses(button: Endpoint): PressType[] {
  const { validValues, minValue = 0, maxValue = 0 } = button.characteristics.buttonPress ?? {};
  const values = validValues?.length ? validValues : range(minValue, maxValue + 1);
  return PRESS_TYPES.filter((_, value) => values.includes(value));
}

/** Some apps store a trigger for any press, and name the press in a condition on the button. */
function allowsPress(
  condition: Condition | undefined,
  buttonId: string,
  press: PressType,
): boolean {
  if (condition?.type === 'and')
    return condition.operands.every((operand) => allowsPress(operand, buttonId, press));
  if (condition?.type === 'or')
    return condition.operands.some((operand) => allowsPress(operand, buttonId, press));
  const namesPress =
    condition?.type === 'characteristic' &&
    condition.endpointId === buttonId &&
    condition.operator === '==';
  return !namesPress || condition.value === PRESS_TYPES.indexOf(press);
}

/** Returns the enabled automations that press starts on the button with buttonId, in list order. */
export function findPressAutomations(
  snapshot: HomeSnapshot,
  buttonId: string,
  press: PressType,
): Automation[] {
  return snapshot.automations.filter(
    ({ isEnabled, triggers, condition }) =>
      isEnabled &&
      allowsPress(condition, buttonId, press) &&
      triggers.some(
        (trigger) =>
          trigger.type === 'button' &&
          trigger.endpointId === buttonId &&
          (trigger.press ?? press) === press,
      ),
  );
}
