import type { Automation } from '@/domain/home/automationTypes';
import type { HomeLocation, HomeSnapshot, HomeSummary, Scene } from '@/domain/home/types';
import { t } from '@/translations';

import type { CharacteristicIndex } from './CharacteristicIndex';
import type { HomeKitHome, HomeKitHomeSummary } from './homeKitTypes';
import { mapAccessory, type MappedAccessory } from './mapAccessory';
import { mapActions } from './mapActions';
import { mapEndpoints } from './mapEndpoints';
import { mapName } from './mapName';
import { mapTrigger } from './mapTrigger';
import { mapValidItems } from './mapValidItems';

function indexCharacteristics(accessories: MappedAccessory[]): CharacteristicIndex {
  return new Map(
    accessories
      .flatMap(({ services }) => services)
      .flatMap((service) =>
        service.sources.map(({ name, source: { id, minValue, maxValue } }) => [
          id,
          {
            endpointId: service.id,
            characteristicId: id,
            characteristic: name,
            minValue,
            maxValue,
          },
        ]),
      ),
  );
}

/** Omits the action sets that belong to one trigger, and HomeKit's built-in empty ones. */
function mapScenes(source: HomeKitHome, characteristicIndex: CharacteristicIndex): Scene[] {
  return mapValidItems(source.actionSets, (actionSet) =>
    actionSet.isTriggerOwned || actionSet.actions.length === 0
      ? []
      : {
          id: actionSet.id,
          name: mapName(actionSet.name) ?? t('home.unnamedScene'),
          ...mapActions([actionSet], characteristicIndex),
        },
  ).flat();
}

function findReferencedEndpointIds(scenes: Scene[], automations: Automation[]): Set<string> {
  const actions = [...scenes, ...automations].flatMap((owner) => owner.actions);
  const triggers = automations
    .flatMap((automation) => automation.triggers)
    .filter((trigger) => 'endpointId' in trigger);
  return new Set([...actions, ...triggers].map(({ endpointId }) => endpointId));
}

export function mapHomeSummary({ id, name, isPrimary }: HomeKitHomeSummary): HomeSummary {
  return { id, name: mapName(name) ?? t('home.unnamedHome'), isPrimary };
}

export function mapHome(source: HomeKitHome, location: HomeLocation): HomeSnapshot {
  const accessories = mapValidItems(source.accessories, mapAccessory);
  const characteristicIndex = indexCharacteristics(accessories);
  const scenes = mapScenes(source, characteristicIndex);
  const automations = mapValidItems(source.triggers, (trigger) =>
    mapTrigger(trigger, characteristicIndex),
  );
  const referencedEndpointIds = findReferencedEndpointIds(scenes, automations);

  return {
    home: {
      ...mapHomeSummary(source),
      isAdministrator: source.isAdministrator,
      hubState: source.hubState,
      timeZone: location.timeZone,
      latitude: location.latitude,
      longitude: location.longitude,
    },
    rooms: mapValidItems(source.rooms, ({ id, name }) => ({
      id,
      name: mapName(name) ?? t('home.unnamedRoom'),
    })),
    accessories: accessories.map(({ accessory }) => accessory),
    endpoints: accessories.flatMap(({ accessory, services }) =>
      mapEndpoints(
        accessory,
        services.filter(({ id, kind }) => kind !== 'other' || referencedEndpointIds.has(id)),
      ),
    ),
    scenes,
    automations,
  };
}
