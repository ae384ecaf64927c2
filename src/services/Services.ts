import type { ComponentType, PropsWithChildren } from 'react';

import type { HomeGateway } from './homeKit/HomeGateway';
import type { PlanStore } from './iCloud/PlanStore';
import type { PlanImageService } from './planImages/PlanImageService';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import type { SystemService } from './system/SystemService';
import type { WidgetService } from './widgets/WidgetService';

/** Everything that touches the device. An entry point passes it to `createApp`. */
export type Services = {
  homeGateway: HomeGateway;
  planStore: PlanStore;
  planImages: PlanImageService;
  storage: KeyValueStorage;
  system: SystemService;
  widgets: WidgetService;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
};
