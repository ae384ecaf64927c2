import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DeviceFilter } from './domain/devices/deviceFilters';

export type TabParamList = {
  Timeline: undefined;
  Devices: { filter: DeviceFilter } | undefined;
  Automations: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Without `endpointId` the screen shows the accessory's first endpoint. */
  DeviceDetail: { accessoryId: string; endpointId?: string };
  Settings: undefined;
  WidgetHome: undefined;
  HomeLocation: { homeId: string };
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;
