import { useNavigation } from '@react-navigation/native';

import type { Accessory, Endpoint } from '@/domain/home/types';

/** Returns a function that opens Device detail for an endpoint or a whole accessory. */
export function useOpenDevice() {
  const navigation = useNavigation();
  return (device: Endpoint | Accessory) =>
    navigation.navigate(
      'DeviceDetail',
      'accessoryId' in device
        ? { accessoryId: device.accessoryId, endpointId: device.id }
        : { accessoryId: device.id },
    );
}
