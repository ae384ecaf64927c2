export type WidgetRow = {
  /** "22:30", "Sat 07:00", "15 Jan 07:00" or "Every 5 min". */
  time: string;
  name: string;
  target: string;
  /** The change may not run. */
  isConditional?: true;
  /** The system may redact the row while the phone is locked. */
  isPrivate?: true;
};

export type WidgetMessage = {
  kind: 'empty' | 'locationUnknown' | 'expired' | 'noAccess' | 'noHomes';
  title: string;
  detail: string;
};

/**
 * `{}` stands for no data yet. Props are stored in a property list, which has no null, so an absent
 * value is an absent key and never `undefined`.
 */
export type WidgetProps = {
  url?: string;
  homeName?: string;
  updatedLabel?: string;
  /** One to eight rows. Absent when there is a `message`. */
  rows?: WidgetRow[];
  message?: WidgetMessage;
  /** Why the rows will not run or are incomplete. */
  warning?: string;
  /** Present when the home's UTC offset differs from the phone's. */
  timeZoneLabel?: string;
  /** Explains the mark on conditional rows. Present when there is such a row. */
  conditionalLabel?: string;
};

/** The widget shows `props` from `timestampMs` until the next entry, and the last one indefinitely. */
export type WidgetTimelineEntry = { timestampMs: number; props: WidgetProps };

export type WidgetService = {
  /** Replaces the stored timeline with entries, in ascending order, and reloads the widgets. */
  writeTimeline(entries: WidgetTimelineEntry[]): void;
};
