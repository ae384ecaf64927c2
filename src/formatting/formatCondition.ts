import { compact, uniq } from 'es-toolkit';

import type {
  BoundaryCondition,
  CompoundCondition,
  Condition,
} from '@/domain/home/automationTypes';
import type { HomeSnapshot } from '@/domain/home/types';
import { SECOND_MS } from '@/domain/time/durations';
import type { TimelineEntry } from '@/domain/timeline/types';
import { t } from '@/translations';

import { formatDeviceState } from './formatDeviceState';
import { formatSolarTime } from './formatSolarTime';
import { formatClockTime } from './formatTime';
import { formatWeekdays } from './formatWeekdays';
import type { FormatOptions } from './types';

type PhraseContext = {
  snapshot: HomeSnapshot;
  options: FormatOptions;
  /** True under an odd number of `not` nodes. Each leaf then states its own opposite. */
  isNegated: boolean;
  parentConjunction?: CompoundCondition['type'];
};

const NEGATED_OPERATORS = {
  '<': '>=',
  '<=': '>',
  '>': '<=',
  '>=': '<',
  '==': '!=',
  '!=': '==',
} as const;
const NEGATED_CONJUNCTIONS = { and: 'or', or: 'and' } as const;
const BOUNDARY_KEYS = {
  '<': 'before',
  '<=': 'before',
  '>': 'after',
  '>=': 'after',
  '==': 'at',
  '!=': 'notAt',
} as const;

/** "from 15 min before sunset" reads better than "after 15 min before sunset". */
const OFFSET_BOUNDARY_KEYS = { before: 'until', after: 'from', at: 'at', notAt: 'notAt' } as const;

function formatBoundaryTime(boundary: BoundaryCondition, options: FormatOptions): string {
  return boundary.type === 'solar'
    ? formatSolarTime(boundary)
    : formatClockTime(boundary.secondOfDay * SECOND_MS, options);
}

function formatBoundary(
  boundary: BoundaryCondition,
  { options, isNegated }: PhraseContext,
): string {
  const key = BOUNDARY_KEYS[isNegated ? NEGATED_OPERATORS[boundary.operator] : boundary.operator];
  const hasOffset = boundary.type === 'solar' && boundary.offsetMinutes !== 0;
  return t(`schedule.boundary.${hasOffset ? OFFSET_BOUNDARY_KEYS[key] : key}`, {
    time: formatBoundaryTime(boundary, options),
  });
}

function formatCompound({ type, operands }: CompoundCondition, context: PhraseContext): string {
  const conjunction = context.isNegated ? NEGATED_CONJUNCTIONS[type] : type;
  const operandContext = { ...context, parentConjunction: conjunction };
  const phrases = uniq(operands.map((operand) => formatPhrase(operand, operandContext)));
  const text = phrases.join(t(`schedule.separator.${conjunction}`));
  const needsParentheses =
    phrases.length > 1 && (context.parentConjunction ?? conjunction) !== conjunction;
  return needsParentheses ? `(${text})` : text;
}

function formatPhrase(condition: Condition, context: PhraseContext): string {
  const { snapshot, options, isNegated } = context;
  switch (condition.type) {
    case 'and':
    case 'or':
      return formatCompound(condition, context);
    case 'not':
      return formatPhrase(condition.operand, { ...context, isNegated: !isNegated });
    case 'time':
    case 'solar':
      return formatBoundary(condition, context);
    case 'window':
      return t(isNegated ? 'schedule.condition.outsideWindow' : 'schedule.condition.window', {
        start: formatBoundaryTime(condition.start, options),
        end: formatBoundaryTime(condition.end, options),
      });
    case 'weekday':
      return t(isNegated ? 'schedule.condition.exceptWeekday' : 'schedule.condition.weekday', {
        weekday: formatWeekdays([condition.weekday]),
      });
    case 'characteristic': {
      const operator = isNegated ? NEGATED_OPERATORS[condition.operator] : condition.operator;
      const state = formatDeviceState({ ...condition, operator }, snapshot, options);
      return t('schedule.when', { state });
    }
    case 'presence': {
      const presence = condition.isHome === isNegated ? 'away' : 'home';
      return t(`schedule.condition.presence.${condition.users}.${presence}`);
    }
    case 'other':
      return t('schedule.condition.unreadable');
  }
}

/** "Only when someone is home" or "Only between 16:00 and 22:00 and when Lamp is off". */
export function formatCondition(
  condition: Condition,
  snapshot: HomeSnapshot,
  options: FormatOptions,
): string {
  const phrase = formatPhrase(condition, { snapshot, options, isNegated: false });
  return t('schedule.condition.only', { phrase });
}

/** Returns why entry may not run, or undefined if it is certain to run. */
export function formatEntryUncertainty(
  { undecidedCondition, isInDstGap }: Pick<TimelineEntry, 'undecidedCondition' | 'isInDstGap'>,
  snapshot: HomeSnapshot,
  options: FormatOptions,
): string | undefined {
  const reasons = compact([
    isInDstGap && t('schedule.dstGap'),
    undecidedCondition && formatCondition(undecidedCondition, snapshot, options),
  ]);
  return reasons.length > 0 ? reasons.join('. ') : undefined;
}
