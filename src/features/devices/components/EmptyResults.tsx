import { OpenHomeAppButton } from '@/components/OpenHomeAppButton';
import { Button } from '@/components/ui/Button';
import { DuskIllustration } from '@/components/ui/DuskIllustration';
import { EmptyIcon, EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import type { DeviceFilter } from '@/domain/devices/deviceFilters';
import { useSnapshot } from '@/state/hooks';
import { t } from '@/translations';

import type { DeviceResults } from '../useDeviceResults';

const FILTER_ICONS: Record<DeviceFilter, IconName> = {
  all: 'lightbulb-group-outline',
  light: 'lightbulb-outline',
  plug: 'power-plug-outline',
  button: 'gesture-tap-button',
  scene: 'creation-outline',
  sensor: 'motion-sensor',
  lock: 'lock-outline',
  thermostat: 'home-thermometer-outline',
  problems: 'check',
};

type Props = {
  results: DeviceResults;
  query: string;
  filter: DeviceFilter;
  onSelectFilter(filter: DeviceFilter): void;
};

export function EmptyResults({ results, query, filter, onSelectFilter }: Props) {
  const homeName = useSnapshot().home.name;
  if (query === '') {
    return (
      <EmptyState
        illustration={
          <DuskIllustration
            scene={filter === 'problems' ? 'evening' : 'night'}
            badgeIcon={FILTER_ICONS[filter]}
          />
        }
        title={t(`devices.empty.title.${filter}`)}
        message={t(filter === 'problems' ? 'devices.empty.noProblems' : 'devices.empty.message', {
          homeName,
        })}
      >
        {filter !== 'problems' && <OpenHomeAppButton variant="soft" size="small" />}
      </EmptyState>
    );
  }

  const otherMatchCount = results.all.length;
  return (
    <EmptyState
      illustration={<EmptyIcon icon="magnify" />}
      title={t('devices.noMatch.title', { query })}
      message={
        otherMatchCount > 0
          ? t('devices.noMatch.inFilter', { homeName, filter: t(`devices.filter.${filter}`) })
          : t('devices.noMatch.inHome', { homeName })
      }
    >
      {otherMatchCount > 0 && (
        <Button
          label={t('devices.noMatch.showAll', { count: otherMatchCount })}
          size="small"
          onPress={() => onSelectFilter('all')}
        />
      )}
    </EmptyState>
  );
}
