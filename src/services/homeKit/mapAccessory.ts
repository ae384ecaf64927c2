import type { Accessory, Characteristics } from '@/domain/home/types';
import { t } from '@/translations';

import type { HomeKitAccessory } from './homeKitTypes';
import { mapName } from './mapName';
import { type MappedService, mapService } from './mapService';
import { mapValidItems } from './mapValidItems';

const ACCESSORY_CHARACTERISTICS = ['serialNumber', 'batteryLevel', 'lowBattery', 'fault'] as const;

export type MappedAccessory = { accessory: Accessory; services: MappedService[] };

export function mapAccessory(source: HomeKitAccessory): MappedAccessory {
  const services = mapValidItems(source.services, mapService);
  const characteristics: Characteristics = {};
  for (const service of services) {
    for (const name of ACCESSORY_CHARACTERISTICS) {
      characteristics[name] ??= service.characteristics[name];
    }
  }
  const model = mapName(source.model);
  const accessory = {
    id: source.id,
    name: mapName(source.name) ?? model ?? t('home.kind.other'),
    roomId: source.roomId,
    manufacturer: mapName(source.manufacturer),
    model,
    characteristics,
  };
  return { accessory, services };
}
