import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { AUTOMATION_SORTS } from '@/domain/automations/sortAutomations';
import { isValidTimeZone } from '@/domain/time/localTime';
import { createStoredValue } from '@/services/storage/createStoredValue';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

const locationSchema = z.object({
  timeZone: z.string().refine(isValidTimeZone),
  latitude: z.number().min(-90).max(90).optional(),
  longitude: z.number().min(-180).max(180).optional(),
  /** What the user sees for the coordinates: "London" or "Near London". */
  label: z.string().optional(),
});

const settingsSchema = z.object({
  /** Reading the authorization status shows the system prompt, so it waits for this flag. */
  hasRequestedAccess: z.boolean().default(false),
  selectedHomeId: z.string().optional(),
  widgetHomeId: z.string().optional(),
  automationSort: z.enum(AUTOMATION_SORTS).default('nextRun'),
  locationsByHomeId: z.record(z.string(), locationSchema).default({}),
  dismissedLocationHomeIds: z.array(z.string()).default([]),
});

export type Settings = z.infer<typeof settingsSchema>;
export type LocationSetting = z.infer<typeof locationSchema>;
export type SettingsState = ReturnType<typeof createSettingsState>;

export function createSettingsState(storage: KeyValueStorage) {
  const storedSettings = createStoredValue(storage, 'settings', settingsSchema);
  const store = createStore<Settings>(() => storedSettings.readValue() ?? settingsSchema.parse({}));

  function updateSettings(changes: Partial<Settings>) {
    storedSettings.writeValue({ ...store.getState(), ...changes });
    store.setState(changes);
  }

  function setHomeLocation(homeId: string, location: LocationSetting) {
    const { locationsByHomeId } = store.getState();
    updateSettings({ locationsByHomeId: { ...locationsByHomeId, [homeId]: location } });
  }

  function dismissLocationBanner(homeId: string) {
    const { dismissedLocationHomeIds } = store.getState();
    updateSettings({ dismissedLocationHomeIds: [...dismissedLocationHomeIds, homeId] });
  }

  return { store, updateSettings, setHomeLocation, dismissLocationBanner };
}
