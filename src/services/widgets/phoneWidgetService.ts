import { createWidget } from 'expo-widgets';

import { UpcomingChangesWidget } from './UpcomingChangesWidget';
import type { WidgetService } from './WidgetService';

/** The name is the one that app.json declares. */
const widget = createWidget('UpcomingChanges', UpcomingChangesWidget);

export const phoneWidgetService: WidgetService = {
  writeTimeline: (entries) =>
    widget.updateTimeline(
      entries.map(({ timestampMs, props }) => ({ date: new Date(timestampMs), props })),
    ),
};
