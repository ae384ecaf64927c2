import type { Condition } from './automationTypes';

/** Returns the leaves of the condition tree. */
export function listConditions(condition: Condition | undefined): Condition[] {
  if (!condition) return [];
  switch (condition.type) {
    case 'and':
    case 'or':
      return condition.operands.flatMap(listConditions);
    case 'not':
      return listConditions(condition.operand);
    case 'window':
      return [condition.start, condition.end];
    default:
      return [condition];
  }
}
