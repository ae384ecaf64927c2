import { memoize, once } from 'es-toolkit';

import { createHashLookup, hashIdentity, type Identity } from './identityHashes';
import type { MarkerRecord } from './planRecords';
import { getHomeIndex, getRoomName } from '../home/getHomeIndex';
import { getValue } from '../home/liveValues';
import type { Accessory, CharacteristicValues, Endpoint, HomeSnapshot } from '../home/types';

export type EndpointMatcher = ReturnType<typeof createEndpointMatcher>;

function getNameText(snapshot: HomeSnapshot, endpoint: Endpoint): string {
  const roomName = getRoomName(snapshot, endpoint.roomId);
  // The services of one accessory, such as a fan and its light, often share its name.
  const serviceType = endpoint.serviceKey.slice(0, endpoint.serviceKey.indexOf(':'));
  return [roomName, endpoint.name, serviceType].join('\n');
}

function listSerialIdentities(
  snapshot: HomeSnapshot,
  accessories: Accessory[],
  values: CharacteristicValues,
): Identity[] {
  const { endpointsByAccessoryId } = getHomeIndex(snapshot);
  return accessories.flatMap((accessory) => {
    const serialNumber = getValue(accessory, 'serialNumber', values);
    if (!serialNumber) return [];
    return (endpointsByAccessoryId.get(accessory.id) ?? []).map(({ id, serviceKey }) => ({
      id,
      text: [accessory.manufacturer, accessory.model, serialNumber, serviceKey].join('\n'),
    }));
  });
}

/** A shared serial number is left out: it would match the other accessory once this one is removed. */
function findSerialText(snapshot: HomeSnapshot, endpoint: Endpoint, values: CharacteristicValues) {
  const accessory = getHomeIndex(snapshot).accessories.get(endpoint.accessoryId);
  const serialNumber = accessory && getValue(accessory, 'serialNumber', values);
  const identities = listSerialIdentities(
    snapshot,
    snapshot.accessories.filter(
      (other) => getValue(other, 'serialNumber', values) === serialNumber,
    ),
    values,
  );
  const serialText = identities.find(({ id }) => id === endpoint.id)?.text;
  return identities.filter(({ text }) => text === serialText).length === 1 ? serialText : undefined;
}

/** Returns the hashes by which another device finds endpoint. */
export function hashEndpoint(
  planId: string,
  endpoint: Endpoint,
  snapshot: HomeSnapshot,
  values: CharacteristicValues,
): Pick<MarkerRecord, 'serialHash' | 'nameHash' | 'isNameShared'> {
  const serialText = findSerialText(snapshot, endpoint, values);
  const nameText = getNameText(snapshot, endpoint);
  const sameNameEndpoints = snapshot.endpoints.filter(
    (other) => other.name === endpoint.name && getNameText(snapshot, other) === nameText,
  );
  return {
    serialHash: serialText && hashIdentity(planId, serialText),
    nameHash: hashIdentity(planId, nameText),
    isNameShared: sameNameEndpoints.length > 1,
  };
}

/** Matches markers to the endpoints of snapshot by hash. Each index is built on first use. */
export function createEndpointMatcher(snapshot: HomeSnapshot, values: CharacteristicValues) {
  const getSerialIdentities = once(() =>
    listSerialIdentities(snapshot, snapshot.accessories, values),
  );
  const getNameIdentities = once(() =>
    snapshot.endpoints.map((endpoint) => ({
      id: endpoint.id,
      text: getNameText(snapshot, endpoint),
    })),
  );
  const getSerialLookup = memoize((planId: string) =>
    createHashLookup(planId, getSerialIdentities()),
  );
  const getNameLookup = memoize((planId: string) => createHashLookup(planId, getNameIdentities()));
  const unreadAccessories = snapshot.accessories.filter(
    (accessory) => getValue(accessory, 'serialNumber', values) === undefined,
  );

  return {
    snapshot,

    findEndpointId({ planId, serialHash, nameHash, isNameShared }: MarkerRecord) {
      const endpointId = serialHash && getSerialLookup(planId)(serialHash);
      if (endpointId) return endpointId;
      return isNameShared ? undefined : getNameLookup(planId)(nameHash);
    },

    hasNewSerialNumber: (newValues: CharacteristicValues) =>
      unreadAccessories.some(
        (accessory) => getValue(accessory, 'serialNumber', newValues) !== undefined,
      ),
  };
}
