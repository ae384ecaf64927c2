import { round } from 'es-toolkit';

import { applyOperator } from './applyOperator';
import { evaluateBoundary, isAmbiguousWindow } from './evaluateBoundary';
import type { ConditionContext } from './types';
import type {
  CharacteristicCondition,
  CompoundCondition,
  Condition,
  WindowCondition,
} from '../home/automationTypes';
import { getEpochDay, getWeekday } from '../time/localTime';

/** HomeKit reports one value as both 45 and 45.000001. */
const VALUE_PRECISION_DIGITS = 3;

function reduceCharacteristic(condition: CharacteristicCondition, { values }: ConditionContext) {
  const currentValue = values?.get(condition.characteristicId);
  const difference = Number(currentValue) - Number(condition.value);
  if (Number.isNaN(difference)) return condition;
  return applyOperator(round(difference, VALUE_PRECISION_DIGITS), condition.operator, 0);
}

function reduceCompound({ type, operands }: CompoundCondition, context: ConditionContext) {
  const shortCircuitValue = type === 'or';
  const undecidedOperands: Condition[] = [];
  for (const operand of operands) {
    const result = reduceCondition(operand, context);
    if (result === shortCircuitValue) return shortCircuitValue;
    if (typeof result !== 'boolean') undecidedOperands.push(result);
  }
  if (undecidedOperands.length > 1) return { type, operands: undecidedOperands };
  return undecidedOperands[0] ?? !shortCircuitValue;
}

function reduceWindow(condition: WindowCondition, context: ConditionContext) {
  if (isAmbiguousWindow(condition, context)) return condition;
  const result = reduceCompound(
    { type: 'and', operands: [condition.start, condition.end] },
    context,
  );
  return typeof result !== 'boolean' && result.type === 'and' ? condition : result;
}

/** Returns the value of condition, or the parts of it that context cannot decide. */
export function reduceCondition(
  condition: Condition,
  context: ConditionContext,
): boolean | Condition {
  switch (condition.type) {
    case 'and':
    case 'or':
      return reduceCompound(condition, context);
    case 'not': {
      const operand = reduceCondition(condition.operand, context);
      return typeof operand === 'boolean' ? !operand : { type: 'not', operand };
    }
    case 'time':
    case 'solar': {
      const result = evaluateBoundary(condition, context);
      return result === 'unknown' ? condition : result;
    }
    case 'window':
      return reduceWindow(condition, context);
    case 'weekday': {
      const epochDay = getEpochDay(context.timestampMs, context.location.timeZone);
      return getWeekday(epochDay) === condition.weekday;
    }
    case 'characteristic':
      return reduceCharacteristic(condition, context);
    case 'presence':
    case 'other':
      return condition;
  }
}

/** Evaluates condition in three-valued logic. An absent condition is true. */
export function evaluateCondition(
  condition: Condition | undefined,
  context: ConditionContext,
): boolean | 'unknown' {
  const result = condition ? reduceCondition(condition, context) : true;
  return typeof result === 'boolean' ? result : 'unknown';
}
