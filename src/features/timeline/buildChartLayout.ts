import { clamp, range } from 'es-toolkit';

import type { Coordinates, HomeLocation } from '@/domain/home/types';
import { getDayStartMs, getEpochDay } from '@/domain/time/localTime';
import { getSunAltitudeDegrees, hasCoordinates } from '@/domain/time/solar';
import { TIMELINE_WINDOW_MS } from '@/domain/timeline/buildTimeline';
import type { TimelineEntry } from '@/domain/timeline/types';

export const CHART_HEIGHT = 68;
export const HORIZON_Y = 51;

const HORIZONTAL_PADDING = 10;
const ARC_HEIGHT = 36;
const SUN_SAMPLE_COUNT = 144;
/** A sun that stays lower than this draws a flatter arc. */
const FULL_ARC_ALTITUDE_DEGREES = 14;
/** Changes closer than this share a dot. */
const MIN_DOT_DISTANCE = 10;

type Point = { x: number; y: number };

export type ChartLayout = {
  /** The sun's path, which continues below the horizon. Empty when the location is unknown. */
  sunPoints: Point[];
  noonPoints: Point[];
  dots: { x: number; entryCount: number }[];
  /** The part of each date that lies in the window. */
  days: { startMs: number; startX: number; endX: number }[];
};

function getChartX(windowFraction: number, width: number): number {
  return HORIZONTAL_PADDING + clamp(windowFraction, 0, 1) * (width - 2 * HORIZONTAL_PADDING);
}

export function getTimestampAtX(x: number, width: number, nowMs: number): number {
  return nowMs + ((x - HORIZONTAL_PADDING) / (width - 2 * HORIZONTAL_PADDING)) * TIMELINE_WINDOW_MS;
}

function sampleSunPath(coordinates: Coordinates, nowMs: number, width: number): Point[] {
  const samples = range(SUN_SAMPLE_COUNT + 1).map((index) => {
    const x = (index / SUN_SAMPLE_COUNT) * width;
    return { x, altitude: getSunAltitudeDegrees(getTimestampAtX(x, width, nowMs), coordinates) };
  });
  const maxAltitude = Math.max(
    FULL_ARC_ALTITUDE_DEGREES,
    ...samples.map(({ altitude }) => altitude),
  );
  return samples.map(({ x, altitude }) => ({
    x,
    y: HORIZON_Y - (altitude / maxAltitude) * ARC_HEIGHT,
  }));
}

function findPeaks(points: Point[]): Point[] {
  return points.filter(({ y }, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    return previous && next && y < HORIZON_Y && y < previous.y && y <= next.y;
  });
}

export function buildChartLayout(
  entries: TimelineEntry[],
  location: HomeLocation,
  nowMs: number,
  width: number,
): ChartLayout {
  const getX = (timestampMs: number) =>
    getChartX((timestampMs - nowMs) / TIMELINE_WINDOW_MS, width);

  const dots: ChartLayout['dots'] = [];
  for (const { timestampMs } of entries) {
    const x = getX(timestampMs);
    const lastDot = dots.at(-1);
    if (lastDot && x - lastDot.x < MIN_DOT_DISTANCE) lastDot.entryCount += 1;
    else dots.push({ x, entryCount: 1 });
  }

  const { timeZone } = location;
  const lastEpochDay = getEpochDay(nowMs + TIMELINE_WINDOW_MS, timeZone);
  const days = range(getEpochDay(nowMs, timeZone), lastEpochDay + 1).map((epochDay) => {
    const startMs = getDayStartMs(epochDay, timeZone);
    return { startMs, startX: getX(startMs), endX: getX(getDayStartMs(epochDay + 1, timeZone)) };
  });

  const sunPoints = hasCoordinates(location) ? sampleSunPath(location, nowMs, width) : [];
  return { sunPoints, noonPoints: findPeaks(sunPoints), dots, days };
}
