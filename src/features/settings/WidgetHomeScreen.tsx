import { HomeOptions } from '@/components/HomeOptions';
import { StackHeader } from '@/components/StackHeader';
import { IconWell } from '@/components/ui/IconWell';
import { Row, RowText } from '@/components/ui/Row';
import { RowCard } from '@/components/ui/RowCard';
import { Screen } from '@/components/ui/Screen';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { findHome } from '@/state/createHomeState';
import { useAppState, useHomeState, useSettings } from '@/state/hooks';
import { t } from '@/translations';

import { WidgetPreview } from './components/WidgetPreview';

const HELP_TOPICS = [
  { name: 'homeScreen', icon: 'apps' },
  { name: 'lockScreen', icon: 'cellphone-lock' },
  { name: 'updates', icon: 'update' },
] as const;

export function WidgetHomeScreen() {
  const { settings } = useAppState();
  const homes = useHomeState((state) => state.homes);
  const widgetHomeId = useSettings((state) => state.widgetHomeId);
  return (
    <Screen>
      <StackHeader title={t('settings.widgetHome')} />
      <ScrollColumn>
        <WidgetPreview />
        <HomeOptions
          selectedHomeId={findHome(homes, widgetHomeId)?.id}
          onSelect={(homeId) => settings.updateSettings({ widgetHomeId: homeId })}
        />
        <RowCard title={t('settings.help.heading')}>
          {HELP_TOPICS.map(({ name, icon }) => (
            <Row key={name} leading={<IconWell icon={icon} tone="info" />}>
              <RowText
                title={t(`settings.help.${name}.title`)}
                detail={t(`settings.help.${name}.detail`)}
              />
            </Row>
          ))}
        </RowCard>
      </ScrollColumn>
    </Screen>
  );
}
