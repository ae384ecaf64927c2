import type { Automation, Condition } from '../home/automationTypes';

function hasSolarCondition(condition: Condition | undefined): boolean {
  switch (condition?.type) {
    case 'and':
    case 'or':
      return condition.operands.some(hasSolarCondition);
    case 'not':
      return hasSolarCondition(condition.operand);
    case 'window':
      return [condition.start, condition.end].some(hasSolarCondition);
    default:
      return condition?.type === 'solar';
  }
}

/** True if a trigger or a condition of automation needs the home's coordinates. */
export function dependsOnSun({ triggers, condition }: Automation): boolean {
  return triggers.some(({ type }) => type === 'solar') || hasSolarCondition(condition);
}
