import Constants from 'expo-constants';

import { AccountChangeBanner } from '@/components/AccountChangeBanner';
import { StackHeader } from '@/components/StackHeader';
import { IconWell } from '@/components/ui/IconWell';
import { Row, RowText } from '@/components/ui/Row';
import { RowCard } from '@/components/ui/RowCard';
import { Screen } from '@/components/ui/Screen';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { Text } from '@/components/ui/Text';
import { formatTimeZone } from '@/formatting/formatTimeZone';
import type { StackScreenProps } from '@/routes';
import { findHome } from '@/state/createHomeState';
import { useHomeState, useSettings } from '@/state/hooks';
import { t } from '@/translations';

import { PrivacyCard } from './components/PrivacyCard';
import { SyncCard } from './components/SyncCard';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>) {
  const homes = useHomeState((state) => state.homes);
  const { widgetHomeId, locationsByHomeId } = useSettings((settings) => settings);

  function formatLocation(homeId: string) {
    const location = locationsByHomeId[homeId];
    return (
      location &&
      `${location.label ?? t('settings.locationNotSet')} · ${formatTimeZone(location.timeZone)}`
    );
  }

  return (
    <Screen>
      <StackHeader title={t('common.settings')} />
      <ScrollColumn>
        <SyncCard />
        <AccountChangeBanner />
        <RowCard title={t('settings.widgets')}>
          <Row
            leading={<IconWell icon="widgets-outline" tone="accent" />}
            indicator="chevron-right"
            onPress={() => navigation.navigate('WidgetHome')}
          >
            <RowText
              title={t('settings.widgetHome')}
              detail={findHome(homes, widgetHomeId)?.name}
            />
          </Row>
        </RowCard>
        <RowCard title={t('settings.locations')}>
          {homes.map(({ id, name }) => (
            <Row
              key={id}
              leading={<IconWell icon="map-marker-outline" tone="warning" />}
              indicator="chevron-right"
              onPress={() => navigation.navigate('HomeLocation', { homeId: id })}
            >
              <RowText title={name} detail={formatLocation(id)} />
            </Row>
          ))}
        </RowCard>
        <PrivacyCard />
        <Text size="detail" color="muted" className="pt-2 text-center">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollColumn>
    </Screen>
  );
}
