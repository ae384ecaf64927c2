import { getPosition, getTimes } from 'suncalc';

import { DAY_MS, MINUTE_MS } from './durations';
import { resolveWallClock } from './localTime';
import type { SolarEvent } from '../home/automationTypes';
import type { Coordinates, HomeLocation } from '../home/types';

/** A time is absent on a date on which the event does not occur. */
export type SolarTimes = { sunriseMs?: number; sunsetMs?: number; isPolarNight?: boolean };

const solarTimesCache = new WeakMap<HomeLocation, Map<number, SolarTimes>>();

export function hasCoordinates<Location extends Partial<Coordinates>>(
  location: Location,
): location is Location & Coordinates {
  return Number.isFinite(location.latitude) && Number.isFinite(location.longitude);
}

function roundToMinuteMs(date: Date | null): number | undefined {
  return date ? Math.round(date.getTime() / MINUTE_MS) * MINUTE_MS : undefined;
}

function computeSolarTimes(epochDay: number, location: HomeLocation & Coordinates): SolarTimes {
  const noon = resolveWallClock((epochDay + 0.5) * DAY_MS, location.timeZone);
  const times = getTimes(new Date(noon.timestampMs), location.latitude, location.longitude);
  return {
    sunriseMs: roundToMinuteMs(times.sunrise),
    sunsetMs: roundToMinuteMs(times.sunset),
    isPolarNight: times.alwaysDown,
  };
}

/**
 * Returns the sunrise before and the sunset after the noon of epochDay, rounded to the minute. At a
 * high latitude the sunset can fall after midnight.
 */
export function getSolarTimes(epochDay: number, location: HomeLocation): SolarTimes {
  if (!hasCoordinates(location)) return {};
  const timesByDay = solarTimesCache.get(location) ?? new Map<number, SolarTimes>();
  let times = timesByDay.get(epochDay);
  if (!times) {
    times = computeSolarTimes(epochDay, location);
    solarTimesCache.set(location, timesByDay.set(epochDay, times));
  }
  return times;
}

export function getSolarEventMs(times: SolarTimes, event: SolarEvent): number | undefined {
  return event === 'sunrise' ? times.sunriseMs : times.sunsetMs;
}

/** Returns the sun's apparent altitude, which is negative below the horizon. */
export function getSunAltitudeDegrees(timestampMs: number, coordinates: Coordinates): number {
  return getPosition(new Date(timestampMs), coordinates.latitude, coordinates.longitude).altitude;
}
