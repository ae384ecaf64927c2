import { sortBy, uniq } from 'es-toolkit';

import { isControlKind } from '@/domain/home/endpointKinds';
import type { Accessory, Endpoint } from '@/domain/home/types';
import { t } from '@/translations';

import type { MappedService } from './mapService';

/** Returns the service that stands for the whole accessory: its only control, or its only service. */
function findSoleService(services: MappedService[]): MappedService | undefined {
  const controls = services.filter(({ kind }) => isControlKind(kind));
  const candidates =
    controls.length > 0 ? controls : services.filter(({ kind }) => kind !== 'other');
  return candidates.length === 1 ? candidates[0] : undefined;
}

function hasDistinctLabelIndexes(services: MappedService[]): boolean {
  const labelIndexes = services.flatMap(({ labelIndex }) => labelIndex ?? []);
  return uniq(labelIndexes).length === services.length;
}

/** Returns "Socket 2", or the service's own name and the number if a sibling already has that name. */
function createNumberedName(
  { kind, name }: MappedService,
  number: number | undefined,
  siblings: MappedService[],
) {
  const kindName = kind === 'plug' ? t('home.socket') : t(`home.kind.${kind}`);
  const numberedName = t('home.numberedEndpoint', { kind: kindName, number });
  const isTaken = siblings.some((sibling) => sibling.name === numberedName);
  return isTaken
    ? t('home.numberedEndpoint', { kind: name ?? t('home.kind.other'), number })
    : numberedName;
}

/** Names the services of accessory, and orders those of one type by their label index. */
export function mapEndpoints(accessory: Accessory, services: MappedService[]): Endpoint[] {
  const soleService = findSoleService(services);

  function getServiceName(service: MappedService): string {
    const usesAccessoryName =
      service.kind === 'other' || (service === soleService && service.hasFactoryName);
    return usesAccessoryName ? accessory.name : (service.name ?? accessory.name);
  }

  return uniq(services.map(({ typeCode }) => typeCode)).flatMap((typeCode) => {
    const siblings = services.filter((service) => service.typeCode === typeCode);
    const usesLabelIndex = siblings.length > 1 && hasDistinctLabelIndexes(siblings);
    const orderedSiblings = usesLabelIndex ? sortBy(siblings, ['labelIndex']) : siblings;

    return orderedSiblings.map((service, index) => {
      const serviceName = getServiceName(service);
      const isNameShared = siblings.some(
        (sibling) => sibling !== service && getServiceName(sibling) === serviceName,
      );
      const number = usesLabelIndex ? service.labelIndex : index + 1;
      const shortName = isNameShared ? createNumberedName(service, number, siblings) : serviceName;
      return {
        id: service.id,
        accessoryId: accessory.id,
        roomId: accessory.roomId,
        name: isNameShared ? `${accessory.name} · ${shortName}` : serviceName,
        shortName,
        kind: service.kind,
        serviceKey: `${typeCode}:${index}`,
        characteristics: service.characteristics,
      };
    });
  });
}
