import type {
  WidgetProps,
  WidgetService,
  WidgetTimelineEntry,
} from '@/services/widgets/WidgetService';

export function createFakeWidgets() {
  let storedEntries: WidgetTimelineEntry[] = [];

  const service: WidgetService = {
    writeTimeline(entries) {
      storedEntries = entries;
    },
  };

  /** WidgetKit shows the latest entry that has started, and the placeholder if there is none. */
  function getVisibleProps(nowMs: number): WidgetProps {
    return storedEntries.findLast(({ timestampMs }) => timestampMs <= nowMs)?.props ?? {};
  }

  return { service, getVisibleProps };
}
