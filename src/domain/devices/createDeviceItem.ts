import { memoize, uniq, without } from 'es-toolkit';

import { t } from '@/translations';

import type { DeviceItem } from './types';
import { type EndpointKind, getCategory } from '../home/endpointKinds';
import { getRoomName } from '../home/getHomeIndex';
import type { Accessory, Endpoint, HomeSnapshot } from '../home/types';
import { createSearchText } from '../search/searchIndex';

const getKeywords = memoize((kind: EndpointKind) =>
  t(`devices.keywords.${getCategory(kind)}`, { kind: t(`home.kind.${kind}`) }),
);

/** Returns the row for endpoints of accessory. It has the endpoint's name if there is only one. */
export function createDeviceItem(
  snapshot: HomeSnapshot,
  accessory: Accessory,
  endpoints: Endpoint[],
): DeviceItem {
  const [firstEndpoint] = endpoints;
  const name = firstEndpoint && endpoints.length === 1 ? firstEndpoint.name : accessory.name;
  const roomName = getRoomName(snapshot, accessory.roomId);
  const allNames = [...endpoints.map(({ shortName }) => shortName), accessory.name];
  return {
    type: 'device',
    id: firstEndpoint?.id ?? accessory.id,
    name,
    roomName,
    accessory,
    endpoints,
    searchText: createSearchText([
      name,
      without(allNames, name).join(' '),
      roomName ?? '',
      uniq(endpoints.map(({ kind }) => getKeywords(kind))).join(' '),
    ]),
  };
}
