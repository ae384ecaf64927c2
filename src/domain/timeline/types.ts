import type { Action, Automation } from '../home/automationTypes';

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
  /** Present when the entry stands for all runs of an interval shorter than one hour. */
  repeatIntervalMinutes?: number;
};

export type UntimedAutomation = Automation & {
  reason: 'untimedTrigger' | 'locationUnknown' | 'noSolarEvent';
};

export type Timeline = { entries: TimelineEntry[]; untimedAutomations: UntimedAutomation[] };
