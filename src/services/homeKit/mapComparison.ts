import type { ComparisonOperator, Condition, Trigger } from '@/domain/home/automationTypes';

import { isValidDateTime, mapOffsetMinutes, mapWeekday, sumSeconds } from './dateComponents';
import type { DateComponents, HomeKitExpression, HomeKitPredicate } from './homeKitTypes';
import { mapEvent } from './mapEvent';

export type HomeKitComparison = Extract<HomeKitPredicate, { kind: 'comparison' }>;

export const OTHER_CONDITION: Condition = { type: 'other' };

const SWAPPED_OPERATORS: Record<ComparisonOperator, ComparisonOperator> = {
  '<': '>',
  '<=': '>=',
  '>': '<',
  '>=': '<=',
  '==': '==',
  '!=': '!=',
};

function isNow(expression: HomeKitExpression): boolean {
  return expression.kind === 'function' && expression.name === 'now';
}

/** Puts the variable on the left: the current time if there is one, otherwise the key path. */
export function normalizeComparison(comparison: HomeKitComparison): HomeKitComparison {
  const { left, operator, right } = comparison;
  if (!(operator in SWAPPED_OPERATORS)) throw new Error(`Unknown comparison operator: ${operator}`);
  const isSwapped =
    left.kind !== 'function' && (right.kind === 'function' || right.kind === 'keyPath');
  return isSwapped
    ? { kind: 'comparison', left: right, operator: SWAPPED_OPERATORS[operator], right: left }
    : comparison;
}

/** Returns 0 for `now`, n for `now + n minutes`, and undefined for any other expression. */
function getMinutesFromNow(expression: HomeKitExpression): number | undefined {
  if (isNow(expression)) return 0;
  if (expression.kind !== 'function' || !/add/i.test(expression.name)) return undefined;
  const addend = expression.arguments.find((argument) => argument.kind === 'dateComponents');
  return addend && expression.arguments.some(isNow)
    ? mapOffsetMinutes(addend.components)
    : undefined;
}

/** Maps an event constant, or a key path that names a solar event. */
function mapEventExpression(expression: HomeKitExpression): Trigger | undefined {
  if (expression.kind === 'event') return mapEvent(expression.event, new Map());
  if (expression.kind !== 'keyPath') return undefined;
  const event = expression.keyPath;
  return event === 'sunrise' || event === 'sunset'
    ? { type: 'solar', event, offsetMinutes: 0 }
    : undefined;
}

function mapEquality(operator: ComparisonOperator, condition: Condition): Condition {
  if (operator === '==') return condition;
  return operator === '!=' ? { type: 'not', operand: condition } : OTHER_CONDITION;
}

function mapDateComparison(operator: ComparisonOperator, components: DateComponents): Condition {
  const { month, weekOfYear, day, hour, minute } = components;
  const hasDate = (month ?? weekOfYear ?? day) !== undefined;
  if (hasDate || !isValidDateTime(components)) return OTHER_CONDITION;

  const weekday = mapWeekday(components);
  if (weekday === undefined && hour !== undefined) {
    return { type: 'time', operator, secondOfDay: sumSeconds(components) };
  }
  if (weekday !== undefined && hour === undefined && minute === undefined) {
    return mapEquality(operator, { type: 'weekday', weekday });
  }
  return OTHER_CONDITION;
}

/** Maps a comparison of the clock time, the weekday, a solar time or presence. */
export function mapComparison(comparison: HomeKitComparison): Condition {
  const { left, operator, right } = normalizeComparison(comparison);
  if (isNow(left) && right.kind === 'dateComponents') {
    return mapDateComparison(operator, right.components);
  }

  const operand = mapEventExpression(right);
  const minutesFromNow = getMinutesFromNow(left);
  if (operand?.type === 'solar' && minutesFromNow !== undefined) {
    // `now + n > sunset` is `now > sunset - n`.
    return { ...operand, operator, offsetMinutes: operand.offsetMinutes - minutesFromNow };
  }
  if (operand?.type === 'presence') {
    const isHome = operand.event === 'firstEntry' || operand.event === 'everyEntry';
    return mapEquality(operator, { type: 'presence', isHome, users: operand.users });
  }
  return OTHER_CONDITION;
}
