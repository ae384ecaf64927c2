import { groupBy } from 'es-toolkit';

import { t } from '@/translations';

import { createDeviceItem } from './createDeviceItem';
import type { DeviceItem, DeviceListItem, SceneItem } from './types';
import { getCategory, isControlKind, isSwitchable } from '../home/endpointKinds';
import { getAccessoryEndpoints } from '../home/getHomeIndex';
import type { Accessory, Endpoint, HomeSnapshot, Scene } from '../home/types';
import { createSearchText } from '../search/searchIndex';
import { sortByName } from '../search/sortByName';

/** Endpoints with one key share a row: all sensors, all buttons, or switches of one service type. */
function getRowKey({ id, kind, serviceKey }: Endpoint): string {
  if (!isControlKind(kind)) return getCategory(kind);
  return isSwitchable(kind) ? serviceKey.replace(/\d+$/, '') : id;
}

function buildAccessoryItems(snapshot: HomeSnapshot, accessory: Accessory): DeviceItem[] {
  const endpoints = getAccessoryEndpoints(snapshot, accessory.id).filter(
    ({ kind }) => kind !== 'other',
  );
  return Object.values(groupBy(endpoints, getRowKey)).map((group) => {
    const item = createDeviceItem(snapshot, accessory, group);
    const isStrip = group.length > 1 && group.every(({ kind }) => isSwitchable(kind));
    return isStrip ? { ...item, type: 'strip' } : item;
  });
}

function createSceneItem(scene: Scene): SceneItem {
  const searchText = createSearchText([scene.name, '', '', t('devices.filter.scene')]);
  return { type: 'scene', id: scene.id, name: scene.name, scene, searchText };
}

/** Returns the devices, then the scenes, each by name. Bridges and hubs have no row. */
export function buildDeviceList(snapshot: HomeSnapshot): DeviceListItem[] {
  const devices = snapshot.accessories.flatMap((accessory) =>
    buildAccessoryItems(snapshot, accessory),
  );
  return [...sortByName(devices), ...sortByName(snapshot.scenes.map(createSceneItem))];
}
