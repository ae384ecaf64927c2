import type { Action, Automation, Condition, SolarEvent } from '../home/automationTypes';
import type { CharacteristicValues, HomeLocation } from '../home/types';

/** The half-open range (startMs, endMs]. */
export type TimeRange = { startMs: number; endMs: number };

/** One run of an automation. */
export type Occurrence = Pick<
  TimelineEntry,
  'timestampMs' | 'isConditional' | 'undecidedCondition' | 'isInDstGap' | 'repeatIntervalMinutes'
>;

export type ConditionContext = {
  timestampMs: number;
  location: HomeLocation;
  /** Without current values, conditions on a device's state are unknown. */
  values?: CharacteristicValues;
  /** The solar event from which timestampMs was computed, if any. */
  triggerEvent?: SolarEvent;
};

export type TimelineEntry = {
  /** Stable across rebuilds of the timeline. */
  id: string;
  /**
   * `change` sets `actions` on the endpoint, `restore` ends a "turn off after" duration, and
   * `shortcut` and `unreadable` stand for actions whose contents HomeKit does not expose.
   */
  kind: 'change' | 'restore' | 'shortcut' | 'unreadable';
  timestampMs: number;
  automationId: string;
  /** Absent for the kinds `shortcut` and `unreadable`. */
  endpointId?: string;
  /** Empty unless the kind is `change`. */
  actions: Action[];
  /** True when the entry may not run. */
  isConditional: boolean;
  /** The parts of the automation's condition that cannot be decided in advance. */
  undecidedCondition?: Condition;
  /** True when a DST transition skips the scheduled clock time. */
  isInDstGap?: boolean;
  /** Present when the entry stands for all runs of an interval shorter than one hour. */
  repeatIntervalMinutes?: number;
};

/** `triggers` holds only the triggers that cannot be placed in time. */
export type UntimedAutomation = Automation & {
  reason: 'untimedTrigger' | 'locationUnknown' | 'noSolarEvent';
};

export type Timeline = { entries: TimelineEntry[]; untimedAutomations: UntimedAutomation[] };
