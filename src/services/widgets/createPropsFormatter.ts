import { memoize } from 'es-toolkit';

import { getHubProblem } from '@/domain/home/getHubProblem';
import type { HomeSnapshot } from '@/domain/home/types';
import { getEpochDay, getUtcOffsetMinutes } from '@/domain/time/localTime';
import { hasCoordinates } from '@/domain/time/solar';
import { hasSolarTrigger } from '@/domain/timeline/dependsOnSun';
import type { WidgetPeriod } from '@/domain/widgets/buildWidgetSchedule';
import { formatTimeZone } from '@/formatting/formatTimeZone';
import { formatWidgetDate, formatWidgetTime } from '@/formatting/formatWidgetTime';
import { t } from '@/translations';

import { createRowFormatter, MAX_NAME_BYTES } from './createRowFormatter';
import { createTimelineUrl } from './timelineUrl';
import { truncateToBytes } from './utf8';
import type { WidgetMessage, WidgetProps } from './WidgetService';
import type { LocaleSettings } from '../system/SystemService';

export function formatMessage(kind: WidgetMessage['kind']): WidgetMessage {
  return {
    kind,
    title: t(`widgets.message.${kind}.title`),
    detail: t(`widgets.message.${kind}.detail`),
  };
}

/** A solar condition omits no entry: without coordinates, it makes the entry conditional. */
function omitsSolarEntries({ home, automations }: HomeSnapshot): boolean {
  return (
    !hasCoordinates(home) &&
    automations.some((automation) => automation.isEnabled && hasSolarTrigger(automation))
  );
}

function formatWarning(snapshot: HomeSnapshot): string | undefined {
  const hubProblem = getHubProblem(snapshot.home);
  if (hubProblem) return t(`widgets.warning.${hubProblem}`);
  return omitsSolarEntries(snapshot) ? t('widgets.warning.locationUnknown') : undefined;
}

/** Formats the props of one home. readAtMs is when snapshot was read from HomeKit. */
export function createPropsFormatter(
  snapshot: HomeSnapshot,
  readAtMs: number,
  locale: LocaleSettings,
) {
  const { id, name, timeZone } = snapshot.home;
  const options = { ...locale, timeZone };
  const url = createTimelineUrl(id);
  const homeName = truncateToBytes(name, MAX_NAME_BYTES);
  const warning = formatWarning(snapshot);
  const timeZoneLabel = formatTimeZone(timeZone);
  const conditionalLabel = t('widgets.mayNotRun');
  const formatRows = createRowFormatter(snapshot, options);
  const formatUpdatedLabel = memoize((epochDay: number) =>
    t('widgets.updated', { time: formatWidgetTime(readAtMs, epochDay, options) }),
  );

  function formatPeriodProps(period: WidgetPeriod): WidgetProps {
    const { startMs, entries } = period;
    const updatedLabel = formatUpdatedLabel(getEpochDay(startMs, timeZone));
    if (entries.length === 0) {
      const message = formatMessage(omitsSolarEntries(snapshot) ? 'locationUnknown' : 'empty');
      return { url, homeName, updatedLabel, message };
    }
    const props: WidgetProps = { url, homeName, updatedLabel, rows: formatRows(period) };
    if (warning) props.warning = warning;
    if (entries.some((entry) => entry.isConditional)) props.conditionalLabel = conditionalLabel;
    if (getUtcOffsetMinutes(startMs, timeZone) !== getUtcOffsetMinutes(startMs, locale.timeZone)) {
      props.timeZoneLabel = timeZoneLabel;
    }
    return props;
  }

  /** These props stay on screen indefinitely, so they give a date instead of a weekday. */
  function formatExpiredProps(): WidgetProps {
    const updatedLabel = t('widgets.updated', { time: formatWidgetDate(readAtMs, options) });
    return { url, homeName, updatedLabel, message: formatMessage('expired') };
  }

  return { formatPeriodProps, formatExpiredProps };
}
