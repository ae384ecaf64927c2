import { compact } from 'es-toolkit';

import { IconWell } from '@/components/ui/IconWell';
import { Row, RowText } from '@/components/ui/Row';
import { RowCard } from '@/components/ui/RowCard';
import type { EndpointKind } from '@/domain/home/endpointKinds';
import type { Accessory } from '@/domain/home/types';
import { t } from '@/translations';

export function AboutCard({
  accessory,
  kind = 'other',
}: {
  accessory: Accessory;
  kind?: EndpointKind;
}) {
  return (
    <RowCard title={t('deviceDetail.about')}>
      <Row leading={<IconWell icon="information-outline" />}>
        <RowText
          title={t(`home.kind.${kind}`)}
          detail={compact([accessory.manufacturer, accessory.model]).join(' · ')}
        />
      </Row>
    </RowCard>
  );
}
