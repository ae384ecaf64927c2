import type { HomeSnapshot } from '@/domain/home/types';
import { buildWidgetSchedule } from '@/domain/widgets/buildWidgetSchedule';

import { createPropsFormatter } from './createPropsFormatter';
import type { WidgetProps } from './WidgetService';
import type { LocaleSettings } from '../system/SystemService';

/** Returns what a widget that is updated at nowMs shows at that moment. */
export function buildWidgetProps(
  snapshot: HomeSnapshot,
  nowMs: number,
  locale: LocaleSettings,
): WidgetProps {
  const entries = buildWidgetSchedule(snapshot, nowMs, 1).periods[0]?.entries ?? [];
  const { formatPeriodProps } = createPropsFormatter(snapshot, nowMs, locale);
  return formatPeriodProps({ startMs: nowMs, entries });
}
