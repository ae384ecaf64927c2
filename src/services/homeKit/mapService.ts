import type { CharacteristicName } from '@/domain/home/characteristics';
import type { EndpointKind } from '@/domain/home/endpointKinds';
import type { Characteristic, Characteristics } from '@/domain/home/types';

import type { HomeKitCharacteristic, HomeKitService } from './homeKitTypes';
import { mapName } from './mapName';
import { mapValidItems } from './mapValidItems';
import { getCharacteristicName, getEndpointKind, getTypeCode } from './typeCodes';

export type MappedService = {
  id: string;
  typeCode: string;
  kind: EndpointKind;
  name?: string;
  hasFactoryName: boolean;
  labelIndex?: number;
  characteristics: Characteristics;
  /** Every characteristic of the service, including those named `other`. */
  sources: { name: CharacteristicName; source: HomeKitCharacteristic }[];
};

/** "Display As" turns a plug or a switch into a light or a fan; on a sensor it only picks an icon. */
function mapKind({ type, associatedType }: HomeKitService): EndpointKind {
  const kind = getEndpointKind(type);
  const displayKind = associatedType ? getEndpointKind(associatedType) : kind;
  const isSwitch = kind === 'plug' || kind === 'switch';
  return isSwitch && ['light', 'fan', 'plug', 'switch'].includes(displayKind) ? displayKind : kind;
}

function mapCharacteristic(source: HomeKitCharacteristic): Characteristic {
  return {
    id: source.id,
    isReadable: source.isReadable,
    isWritable: source.isWritable,
    supportsNotification: source.supportsNotification,
    minValue: source.minValue,
    maxValue: source.maxValue,
    stepValue: source.stepValue,
    validValues: source.validValues,
  };
}

export function mapService(service: HomeKitService): MappedService {
  const sources = mapValidItems(service.characteristics, (source) => ({
    name: getCharacteristicName(source.type),
    source,
  }));
  const characteristics: Characteristics = {};
  for (const { name, source } of sources) {
    if (name !== 'other') characteristics[name] ??= mapCharacteristic(source);
  }
  const factoryName = sources.find(({ name }) => name === 'factoryName')?.source.value;
  const labelIndex = sources.find(({ name }) => name === 'labelIndex')?.source.value;
  const name = mapName(service.name);
  return {
    id: service.id,
    typeCode: getTypeCode(service.type),
    kind: mapKind(service),
    name,
    hasFactoryName: typeof factoryName === 'string' && factoryName.trim() === name,
    labelIndex: typeof labelIndex === 'number' ? labelIndex : undefined,
    characteristics,
    sources,
  };
}
