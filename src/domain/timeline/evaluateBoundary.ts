import { applyOperator } from './applyOperator';
import type { ConditionContext } from './types';
import type { BoundaryCondition, SolarEvent, WindowCondition } from '../home/automationTypes';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/durations';
import { getDayStartMs, getEpochDay, getUtcOffsetMinutes } from '../time/localTime';
import { getSolarEventMs, getSolarTimes, hasCoordinates } from '../time/solar';

/** The home hub computes solar times from its own coordinates, so they can differ by this much. */
const SOLAR_TOLERANCE_MS = 3 * MINUTE_MS;

/** Without coordinates, these times of day order a window's boundaries. They decide no condition. */
const NOMINAL_SOLAR_TIMES_MS = { sunrise: 6 * HOUR_MS, sunset: 18 * HOUR_MS };

/**
 * Returns the date whose solar event applies at timestampMs. That is the local date, except that a
 * sunset after midnight ends the previous date's daylight.
 */
function getSolarDay(event: SolarEvent, { timestampMs, location }: ConditionContext): number {
  const epochDay = getEpochDay(timestampMs, location.timeZone);
  const previousSunsetMs = getSolarTimes(epochDay - 1, location).sunsetMs ?? -Infinity;
  if (previousSunsetMs < getDayStartMs(epochDay, location.timeZone)) return epochDay;

  const previousDayEndMs =
    event === 'sunrise'
      ? previousSunsetMs + SOLAR_TOLERANCE_MS
      : (getSolarTimes(epochDay, location).sunriseMs ?? previousSunsetMs) - SOLAR_TOLERANCE_MS;
  return timestampMs <= previousDayEndMs ? epochDay - 1 : epochDay;
}

/** Returns the instant of boundary on epochDay, or an infinity if the solar event does not occur. */
function getBoundaryMs(
  boundary: BoundaryCondition,
  epochDay: number,
  { timestampMs, location }: ConditionContext,
): number {
  // The offset at timestampMs makes a comparison of instants equal to one of clock times.
  const midnightMs =
    epochDay * DAY_MS - getUtcOffsetMinutes(timestampMs, location.timeZone) * MINUTE_MS;
  if (boundary.type === 'time') return midnightMs + boundary.secondOfDay * SECOND_MS;
  if (!hasCoordinates(location)) return midnightMs + NOMINAL_SOLAR_TIMES_MS[boundary.event];

  const times = getSolarTimes(epochDay, location);
  const eventMs = getSolarEventMs(times, boundary.event);
  if (eventMs !== undefined) return eventMs + boundary.offsetMinutes * MINUTE_MS;
  const pastEvent = times.isPolarNight ? 'sunset' : 'sunrise';
  return boundary.event === pastEvent ? -Infinity : Infinity;
}

export function evaluateBoundary(
  boundary: BoundaryCondition,
  context: ConditionContext,
): boolean | 'unknown' {
  const { timestampMs, location, triggerEvent } = context;
  if (boundary.type === 'time') {
    const epochDay = getEpochDay(timestampMs, location.timeZone);
    return applyOperator(
      timestampMs,
      boundary.operator,
      getBoundaryMs(boundary, epochDay, context),
    );
  }
  if (!hasCoordinates(location)) return 'unknown';

  const boundaryMs = getBoundaryMs(boundary, getSolarDay(boundary.event, context), context);
  // A trigger on the same event shares the hub's error. Only "strictly after" then remains open,
  // because it depends on the hub's latency.
  const isUndecidable =
    boundary.event === triggerEvent
      ? timestampMs === boundaryMs && boundary.operator === '>'
      : Math.abs(timestampMs - boundaryMs) <= SOLAR_TOLERANCE_MS;
  return isUndecidable ? 'unknown' : applyOperator(timestampMs, boundary.operator, boundaryMs);
}

/**
 * True when the result depends on whether the hub continues a window past midnight, which is
 * undocumented: start is later than end, or the previous date's window has not ended.
 */
export function isAmbiguousWindow(
  { start, end }: WindowCondition,
  context: ConditionContext,
): boolean {
  const epochDay = getEpochDay(context.timestampMs, context.location.timeZone);
  const durationMs =
    getBoundaryMs(end, epochDay, context) - getBoundaryMs(start, epochDay, context);
  if (Number.isFinite(durationMs) && durationMs < 0) return true;

  const previousEndMs = getBoundaryMs(end, epochDay - 1, context);
  return (
    Number.isFinite(previousEndMs) &&
    applyOperator(context.timestampMs, end.operator, previousEndMs) &&
    evaluateBoundary(start, context) === false
  );
}
