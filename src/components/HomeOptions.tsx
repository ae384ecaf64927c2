import { compact } from 'es-toolkit';

import { useHomeState, useSettings } from '@/state/hooks';
import { t } from '@/translations';

import { IconWell } from './ui/IconWell';
import { Row, RowText } from './ui/Row';
import { RowCard } from './ui/RowCard';

type Props = { selectedHomeId: string | undefined; onSelect(homeId: string): void };

export function HomeOptions({ selectedHomeId, onSelect }: Props) {
  const homes = useHomeState((state) => state.homes);
  const locationsByHomeId = useSettings((settings) => settings.locationsByHomeId);
  return (
    <RowCard>
      {homes.map(({ id, name, isPrimary }) => {
        const isSelected = id === selectedHomeId;
        return (
          <Row
            key={id}
            role="radio"
            aria-checked={isSelected}
            leading={<IconWell icon="home-outline" tone={isSelected ? 'accent' : 'neutral'} />}
            indicator={isSelected ? 'check' : undefined}
            onPress={() => onSelect(id)}
          >
            <RowText
              title={name}
              detail={compact([
                isPrimary && t('common.primaryHome'),
                locationsByHomeId[id]?.label,
              ]).join(' · ')}
            />
          </Row>
        );
      })}
    </RowCard>
  );
}
