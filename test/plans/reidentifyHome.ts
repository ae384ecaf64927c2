import { createHash } from 'node:crypto';

import type { HomeKitHome } from '@/services/homeKit/homeKitTypes';

/** Returns the opaque identifier that the device named deviceName has for id. */
export function mapIdentifier(id: string, deviceName: string): string {
  return createHash('sha256').update(`${deviceName}/${id}`).digest('hex').slice(0, 36);
}

/** Returns home as the device named deviceName sees it: equal, except for every identifier. */
export function reidentifyHome(home: HomeKitHome, deviceName: string): HomeKitHome {
  return JSON.parse(JSON.stringify(home), (key, value) =>
    key === 'id' || key.endsWith('Id') ? mapIdentifier(value, deviceName) : value,
  );
}
