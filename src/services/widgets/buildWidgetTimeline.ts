import type { HomeSnapshot } from '@/domain/home/types';
import { buildWidgetSchedule } from '@/domain/widgets/buildWidgetSchedule';

import { createPropsFormatter } from './createPropsFormatter';
import { countBytes } from './utf8';
import type { WidgetTimelineEntry } from './WidgetService';
import type { LocaleSettings } from '../system/SystemService';

/** WidgetKit renders every entry in advance, in an extension with about 30 MB of memory. */
const MAX_STATE_COUNT = 150;
const MAX_TIMELINE_BYTES = 200_000;

/** Returns the widget's entries from nowMs on. The last one asks the user to open the app. */
export function buildWidgetTimeline(
  snapshot: HomeSnapshot,
  nowMs: number,
  locale: LocaleSettings,
  readAtMs = nowMs,
): WidgetTimelineEntry[] {
  const { periods, expiryMs } = buildWidgetSchedule(snapshot, nowMs, MAX_STATE_COUNT - 1);
  const formatter = createPropsFormatter(snapshot, readAtMs, locale);
  const expiredEntry = { timestampMs: expiryMs, props: formatter.formatExpiredProps() };

  const entries: WidgetTimelineEntry[] = [];
  let byteCount = countBytes(JSON.stringify([expiredEntry]));
  for (const period of periods) {
    const entry = { timestampMs: period.startMs, props: formatter.formatPeriodProps(period) };
    byteCount += countBytes(JSON.stringify([entry]));
    if (byteCount >= MAX_TIMELINE_BYTES) {
      return [...entries, { ...expiredEntry, timestampMs: period.startMs }];
    }
    entries.push(entry);
  }
  return [...entries, expiredEntry];
}
