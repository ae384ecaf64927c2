import type {
  BoundaryCondition,
  CompoundCondition,
  Condition,
} from '@/domain/home/automationTypes';
import { DAY_MS, SECOND_MS } from '@/domain/time/durations';

import type { CharacteristicIndex } from './CharacteristicIndex';
import { decodeValue } from './characteristicValues';
import type { HomeKitPredicate } from './homeKitTypes';
import {
  mapComparison,
  normalizeComparison,
  OTHER_CONDITION,
  type HomeKitComparison,
} from './mapComparison';
import { mapOrDefault } from './mapOrDefault';

function combineConditions(type: CompoundCondition['type'], operands: Condition[]): Condition {
  return operands.length > 1 ? { type, operands } : (operands[0] ?? OTHER_CONDITION);
}

/** An `and` without operands is always true. */
function isEmptyConjunction(predicate: HomeKitPredicate): boolean {
  return predicate.kind === 'and' && predicate.operands.every(isEmptyConjunction);
}

function findKeyPathComparisons(predicates: HomeKitPredicate[], keyPath: string) {
  return predicates
    .filter((predicate) => predicate.kind === 'comparison')
    .filter(({ left, right }) =>
      [left, right].some((operand) => operand.kind === 'keyPath' && operand.keyPath === keyPath),
    );
}

function mapCharacteristicPair(
  referenceComparison: HomeKitComparison,
  valueComparison: HomeKitComparison | undefined,
  characteristicIndex: CharacteristicIndex,
): Condition {
  if (!valueComparison || referenceComparison.operator !== '==') return OTHER_CONDITION;
  const reference = normalizeComparison(referenceComparison).right;
  const { operator, right: constant } = normalizeComparison(valueComparison);
  const metadata =
    reference.kind === 'characteristic' && characteristicIndex.get(reference.characteristicId);
  if (!metadata || constant.kind !== 'constant') return OTHER_CONDITION;

  const { endpointId, characteristicId, characteristic } = metadata;
  const value = decodeValue(characteristic, constant.value);
  return { type: 'characteristic', endpointId, characteristicId, characteristic, operator, value };
}

function findBoundary(
  conditions: Condition[],
  direction: '<' | '>',
): BoundaryCondition | undefined {
  return conditions
    .filter((condition) => condition.type === 'time' || condition.type === 'solar')
    .find(({ operator }) => operator.startsWith(direction));
}

/** Replaces an "after" and a "before" boundary among the operands of an `and` with one window. */
function mergeBoundaries(conditions: Condition[]): Condition[] {
  const start = findBoundary(conditions, '>');
  const end = findBoundary(conditions, '<');
  if (!start || !end) return conditions;
  const endsAtMidnight = end.type === 'time' && end.secondOfDay === 0;
  return [
    {
      type: 'window',
      start,
      end: endsAtMidnight ? { ...end, secondOfDay: DAY_MS / SECOND_MS } : end,
    },
    ...mergeBoundaries(conditions.filter((condition) => condition !== start && condition !== end)),
  ];
}

/**
 * HomeKit stores a device condition as two operands of an `and`: one names the characteristic and
 * the other compares its value. One `and` can hold several such pairs, in order.
 */
function mapConjunction(operands: HomeKitPredicate[], characteristicIndex: CharacteristicIndex) {
  const references = findKeyPathComparisons(operands, 'characteristic');
  const values = findKeyPathComparisons(operands, 'characteristicValue');
  const hasCompletePairs = references.length === values.length;

  const conditions = operands.flatMap((operand): Condition[] => {
    if (isEmptyConjunction(operand)) return [];
    if (hasCompletePairs && operand.kind === 'comparison') {
      if (values.includes(operand)) return [];
      const pairIndex = references.indexOf(operand);
      if (pairIndex >= 0) {
        return [mapCharacteristicPair(operand, values[pairIndex], characteristicIndex)];
      }
    }
    const condition = mapNode(operand, characteristicIndex);
    return condition.type === 'and' ? condition.operands : [condition];
  });
  return combineConditions('and', mergeBoundaries(conditions));
}

function mapNode(predicate: HomeKitPredicate, characteristicIndex: CharacteristicIndex): Condition {
  return mapOrDefault<Condition>(() => {
    switch (predicate.kind) {
      case 'comparison':
        return mapComparison(predicate);
      case 'and':
        return mapConjunction(predicate.operands, characteristicIndex);
      case 'or': {
        const operands = predicate.operands.map((operand) => mapNode(operand, characteristicIndex));
        return combineConditions('or', operands);
      }
      case 'not':
        return { type: 'not', operand: mapConjunction(predicate.operands, characteristicIndex) };
      default:
        return OTHER_CONDITION;
    }
  }, OTHER_CONDITION);
}

/**
 * Returns undefined if predicate is absent or empty. An unknown or malformed node maps to the
 * condition type `other`, and the rest of the tree is kept.
 */
export function mapPredicate(
  predicate: HomeKitPredicate | undefined,
  characteristicIndex: CharacteristicIndex,
): Condition | undefined {
  if (!predicate || mapOrDefault(() => isEmptyConjunction(predicate), false)) return undefined;
  return mapNode(predicate, characteristicIndex);
}
