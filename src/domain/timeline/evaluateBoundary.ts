import { applyOperator } from './applyOperator';
import type { ConditionContext } from './types';
import type {
  BoundaryCondition,
  SolarEvent,
  SolarTime,
  WindowCondition,
} from '../home/automationTypes';
import type { HomeLocation } from '../home/types';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/durations';
import { getEpochDay, getUtcOffsetMinutes } from '../time/localTime';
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
  const previousSunsetMs = getSolarTimes(epochDay - 1, location).sunsetMs;
  if (previousSunsetMs === undefined) return epochDay;
  if (getEpochDay(previousSunsetMs, location.timeZone) < epochDay) return epochDay;

  const previousDayEndMs =
    event === 'sunrise'
      ? previousSunsetMs + SOLAR_TOLERANCE_MS
      : (getSolarTimes(epochDay, location).sunriseMs ?? previousSunsetMs) - SOLAR_TOLERANCE_MS;
  return timestampMs <= previousDayEndMs ? epochDay - 1 : epochDay;
}

/** An event that does not occur on epochDay is infinitely far in the past or in the future. */
function getSolarBoundaryMs(
  { event, offsetMinutes }: SolarTime,
  epochDay: number,
  location: HomeLocation,
): number {
  const times = getSolarTimes(epochDay, location);
  const eventMs = getSolarEventMs(times, event);
  if (eventMs !== undefined) return eventMs + offsetMinutes * MINUTE_MS;
  const pastEvent = times.isPolarNight ? 'sunset' : 'sunrise';
  return event === pastEvent ? -Infinity : Infinity;
}

function getBoundaryMs(
  boundary: BoundaryCondition,
  epochDay: number,
  { timestampMs, location }: ConditionContext,
): number {
  if (boundary.type === 'solar' && hasCoordinates(location)) {
    return getSolarBoundaryMs(boundary, epochDay, location);
  }
  const timeOfDayMs =
    boundary.type === 'time'
      ? boundary.secondOfDay * SECOND_MS
      : NOMINAL_SOLAR_TIMES_MS[boundary.event];
  // The offset at timestampMs makes a comparison of instants equal to one of clock times.
  const utcOffsetMs = getUtcOffsetMinutes(timestampMs, location.timeZone) * MINUTE_MS;
  return epochDay * DAY_MS + timeOfDayMs - utcOffsetMs;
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
