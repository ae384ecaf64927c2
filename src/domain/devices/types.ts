import type { Accessory, Endpoint, Scene } from '../home/types';
import type { Searchable } from '../search/searchIndex';

export type DeviceItem = Searchable & {
  /** A `strip` expands to one row per endpoint. */
  type: 'device' | 'strip';
  id: string;
  name: string;
  roomName?: string;
  accessory: Accessory;
  /** The endpoints of accessory that this row stands for. */
  endpoints: Endpoint[];
};

export type SceneItem = Searchable & { type: 'scene'; id: string; name: string; scene: Scene };

export type DeviceListItem = DeviceItem | SceneItem;
