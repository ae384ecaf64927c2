import { compact } from 'es-toolkit';

import { MissingContentScreen } from '@/components/MissingContentScreen';
import { StackHeader } from '@/components/StackHeader';
import { Screen } from '@/components/ui/Screen';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { getCategory } from '@/domain/home/endpointKinds';
import {
  findEndpoint,
  getAccessoryEndpoints,
  getHomeIndex,
  getRoomName,
} from '@/domain/home/getHomeIndex';
import type { StackScreenProps } from '@/routes';
import { useSnapshot } from '@/state/hooks';
import { t } from '@/translations';

import { DeviceContent } from './components/DeviceContent';

export function DeviceDetailScreen({ route }: StackScreenProps<'DeviceDetail'>) {
  const { accessoryId, endpointId } = route.params;
  const snapshot = useSnapshot();
  const accessory = getHomeIndex(snapshot).accessories.get(accessoryId);
  const endpoints = getAccessoryEndpoints(snapshot, accessoryId);
  const endpoint = endpointId === undefined ? endpoints[0] : findEndpoint(snapshot, endpointId);

  if (!accessory || (endpointId !== undefined && !endpoint)) {
    return (
      <MissingContentScreen
        header={t('deviceDetail.removed.header')}
        icon="link-variant-off"
        title={t('deviceDetail.removed.title')}
        message={t('deviceDetail.removed.message')}
      />
    );
  }

  // A remote shows all of its buttons at once, so it goes by the accessory's name.
  const buttons = endpoints.filter(({ kind }) => getCategory(kind) === 'button');
  const isRemote = buttons.length > 1 && buttons.some((button) => button === endpoint);
  const title = endpoint && !isRemote ? endpoint.name : accessory.name;
  const namesAccessory = endpoints.length > 1 && !title.includes(accessory.name);
  const subtitle = compact([
    getRoomName(snapshot, accessory.roomId),
    namesAccessory && accessory.name,
  ]).join(' · ');
  return (
    <Screen>
      <StackHeader title={title} subtitle={subtitle} />
      <ScrollColumn key={endpoint?.id}>
        <DeviceContent accessory={accessory} endpoint={endpoint} />
      </ScrollColumn>
    </Screen>
  );
}
