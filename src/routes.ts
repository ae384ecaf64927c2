import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DeviceFilter } from './domain/devices/deviceFilters';
import type { PickedFile } from './services/planImages/PlanImageService';

export type TabParamList = {
  Timeline: undefined;
  Devices: { filter: DeviceFilter } | undefined;
  Automations: undefined;
  Plans: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Without `endpointId` the screen shows the accessory's first endpoint. */
  DeviceDetail: { accessoryId: string; endpointId?: string };
  NewPlan: { source: 'sampleHouse' | 'sampleFlat' } | PickedFile;
  RenamePlan: { planId: string };
  Plan: { planId: string; startsEditing?: boolean };
  RelinkMarker: { planId: string; markerId: string };
  Settings: undefined;
  WidgetHome: undefined;
  HomeLocation: { homeId: string };
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;
