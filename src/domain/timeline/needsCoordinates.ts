import type { Automation, Condition } from '../home/automationTypes';

function hasSolarBoundary(condition: Condition | undefined): boolean {
  switch (condition?.type) {
    case 'and':
    case 'or':
      return condition.operands.some(hasSolarBoundary);
    case 'not':
      return hasSolarBoundary(condition.operand);
    case 'window':
      return hasSolarBoundary(condition.start) || hasSolarBoundary(condition.end);
    default:
      return condition?.type === 'solar';
  }
}

/** True when a trigger or the condition of automation depends on sunrise or sunset. */
export function needsCoordinates({ triggers, condition }: Automation): boolean {
  return triggers.some(({ type }) => type === 'solar') || hasSolarBoundary(condition);
}
