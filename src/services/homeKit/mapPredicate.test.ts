import * as fc from 'fast-check';

import { evaluateCondition } from '@/domain/timeline/evaluateCondition';

import { createLight, getCharacteristicId } from '../../../dev/fixtures/accessories';
import {
  compareKeyPath,
  createClockPredicate,
  createSolarPredicate,
  createValuePredicate,
  NOW_EXPRESSION,
  SOMEONE_HOME_PREDICATE,
} from '../../../dev/fixtures/predicates';
import { createSolarEvent } from '../../../dev/fixtures/triggers';
import {
  CLIMATE_SENSOR,
  combinePredicates,
  createLampTimeTrigger,
  createOffsetExpression,
  FLORIDA,
  FRIDAY_NOON,
  LAMP,
  mapTestHome,
} from '../../../test/scheduleFixtures';

const AFTER_20_00 = { type: 'time', operator: '>', secondOfDay: 72_000 };

function mapCondition(predicate) {
  return mapTestHome(createLampTimeTrigger('12:00', { predicate })).automations[0].condition;
}

function swapOperands({ left, operator, right }) {
  const swappedOperator = { '<': '>', '<=': '>=', '>': '<', '>=': '<=' }[operator] ?? operator;
  return { kind: 'comparison', left: right, operator: swappedOperator, right: left };
}

describe('mapPredicate', () => {
  it('subtracts the components that are added to now from the solar time', () => {
    expect(mapCondition(compareKeyPath('sunrise', '>', createOffsetExpression(-120)))).toEqual({
      type: 'solar',
      operator: '<',
      event: 'sunrise',
      offsetMinutes: 120,
    });
  });

  it('keeps the sign of the offset of an event constant', () => {
    const right = { kind: 'event', event: createSolarEvent('sunset', -30) };
    expect(
      mapCondition({ kind: 'comparison', left: NOW_EXPRESSION, operator: '>', right }),
    ).toEqual({
      type: 'solar',
      operator: '>',
      event: 'sunset',
      offsetMinutes: -30,
    });
  });

  it('pairs each characteristic of a flat AND with its value', () => {
    const predicate = combinePredicates(
      'and',
      ...createValuePredicate(LAMP, 'power', 1).operands,
      createClockPredicate('>', '20:00'),
      ...createValuePredicate(CLIMATE_SENSOR, 'temperature', 18, '<').operands,
    );
    expect(mapCondition(predicate).operands).toMatchObject([
      { characteristic: 'power', operator: '==', value: true },
      AFTER_20_00,
      { characteristic: 'temperature', operator: '<', value: 18 },
    ]);
  });

  it('maps an empty AND to no condition', () => {
    expect(mapCondition(combinePredicates('and'))).toBeUndefined();
  });

  it.each([
    ['a null node', null],
    ['a comparison without operands', { kind: 'comparison' }],
    ['an unknown operator', { ...createClockPredicate('>', '08:00'), operator: 'between' }],
    ['an impossible clock time', createClockPredicate('>', '25:00')],
    [
      'an unknown function',
      compareKeyPath('sunset', '>', { ...createOffsetExpression(5), name: 'from:subtract:' }),
    ],
    ['a removed accessory', createValuePredicate(createLight('Removed'), 'power', true)],
    ['a value without a characteristic', createValuePredicate(LAMP, 'power', true).operands[1]],
  ])('maps %s to "other" and keeps its sibling', (_name, operand) => {
    const predicate = combinePredicates('or', operand, createClockPredicate('>', '20:00'));
    expect(mapCondition(predicate)).toEqual({
      type: 'or',
      operands: [{ type: 'other' }, AFTER_20_00],
    });
  });
});

describe('mapPredicate properties', () => {
  const parameters = { seed: 16, numRuns: 500 };
  const context = {
    timestampMs: Date.parse(FRIDAY_NOON),
    location: FLORIDA,
    values: new Map([[getCharacteristicId(LAMP, 'brightness'), 12]]),
  };

  // A sample pairs a predicate with its truth value at noon: 0 (false), 0.5 (unknown) or 1 (true).
  const comparisonArbitrary = fc
    .tuple(fc.constantFrom('<', '<=', '>', '>=', '==', '!='), fc.integer({ min: 10, max: 14 }))
    .map(([operator, value]) => {
      const results = {
        '<': 12 < value,
        '<=': 12 <= value,
        '>': 12 > value,
        '>=': 12 >= value,
        '==': value === 12,
        '!=': value !== 12,
      };
      return { operator, value, truth: Number(results[operator]) };
    });
  const leafArbitrary = comparisonArbitrary.chain(({ operator, value, truth }) => {
    const clockPredicate = createClockPredicate(operator, `${value}:00`);
    return fc.constantFrom(
      { predicate: clockPredicate, truth },
      { predicate: swapOperands(clockPredicate), truth },
      { predicate: createValuePredicate(LAMP, 'brightness', value, operator), truth },
      { predicate: createSolarPredicate('after', 'sunrise'), truth: 1 },
      { predicate: swapOperands(createSolarPredicate('after', 'sunset')), truth: 0 },
      { predicate: SOMEONE_HOME_PREDICATE, truth: 0.5 },
      { predicate: { kind: 'unknown' }, truth: 0.5 },
    );
  });

  function negateSample({ predicate, truth }) {
    return { predicate: combinePredicates('not', predicate), truth: 1 - truth };
  }

  function combineSamples([kind, samples]) {
    const combineTruths = kind === 'and' ? Math.min : Math.max;
    return {
      predicate: combinePredicates(kind, ...samples.map(({ predicate }) => predicate)),
      truth: combineTruths(...samples.map(({ truth }) => truth)),
    };
  }

  function createTreeArbitrary(leaves) {
    return fc.letrec((tie) => ({
      tree: fc.oneof(
        { maxDepth: 4, depthSize: 'max' },
        leaves,
        tie('tree').map(negateSample),
        fc
          .tuple(
            fc.constantFrom('and', 'or'),
            fc.array(tie('tree'), { minLength: 1, maxLength: 4 }),
          )
          .map(combineSamples),
      ),
    })).tree;
  }

  function evaluateTruth(predicate) {
    const result = evaluateCondition(mapCondition(predicate), context);
    return result === 'unknown' ? 0.5 : Number(result);
  }

  it('agrees with three-valued logic where no two leaves form a window', () => {
    const isolatedLeaves = leafArbitrary.map(negateSample);
    fc.assert(
      fc.property(createTreeArbitrary(isolatedLeaves), ({ predicate, truth }) => {
        expect(evaluateTruth(predicate)).toBe(truth);
      }),
      parameters,
    );
  });

  it('never contradicts the literal value of a predicate', () => {
    fc.assert(
      fc.property(createTreeArbitrary(leafArbitrary), ({ predicate, truth }) => {
        expect([truth, 0.5]).toContain(evaluateTruth(predicate));
      }),
      parameters,
    );
  });

  it('maps an operand of any shape to unknown', () => {
    fc.assert(
      fc.property(fc.constantFrom('and', 'or', 'not'), fc.jsonValue(), (kind, operand) => {
        expect(evaluateTruth(combinePredicates(kind, operand))).toBe(0.5);
      }),
      parameters,
    );
  });
});
