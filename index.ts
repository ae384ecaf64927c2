import { registerRootComponent } from 'expo';
import { createMMKV } from 'react-native-mmkv';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createApp } from '@/createApp';
import { createHomeKitGateway } from '@/services/homeKit/createHomeKitGateway';
import { phoneSystemService } from '@/services/system/phoneSystemService';
import { phoneWidgetService } from '@/services/widgets/phoneWidgetService';

import { homeKitModule } from './modules/home-kit';

registerRootComponent(
  createApp({
    homeGateway: createHomeKitGateway(homeKitModule),
    storage: createMMKV(),
    system: phoneSystemService,
    widgets: phoneWidgetService,
    SafeAreaProvider,
  }),
);
