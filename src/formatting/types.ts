import type { TemperatureUnit } from '@/domain/home/temperature';

/** The phone's display preferences. */
export type DisplayPreferences = { uses24HourClock: boolean; temperatureUnit: TemperatureUnit };

/** `timeZone` is the home's, which can differ from the phone's. */
export type FormatOptions = DisplayPreferences & { timeZone: string };
