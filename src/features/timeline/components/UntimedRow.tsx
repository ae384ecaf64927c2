import { getTriggerAppearance } from '@/components/getTriggerAppearance';
import { IconWell } from '@/components/ui/IconWell';
import { Row, RowText } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { UntimedAutomation } from '@/domain/timeline/types';
import { formatTriggerSummary } from '@/formatting/formatTrigger';
import { useFormatOptions, useSnapshot } from '@/state/hooks';
import { t } from '@/translations';

import { SetLocationButton } from './SetLocationButton';

export function UntimedRow({ automation }: { automation: UntimedAutomation }) {
  const snapshot = useSnapshot();
  const options = useFormatOptions();
  const { name, reason } = automation;
  const summary = formatTriggerSummary(automation, snapshot, options);
  const isSolar = reason !== 'untimedTrigger';
  return (
    <Row
      leading={
        <IconWell
          icon={getTriggerAppearance(automation).icon}
          tone={isSolar ? 'warning' : 'neutral'}
        />
      }
      trailing={reason === 'locationUnknown' && <SetLocationButton variant="soft" />}
    >
      <RowText title={name ?? summary} detail={name && summary} />
      {isSolar && (
        <Text size="detail" weight="medium" color="warning">
          {t(`timeline.untimed.${reason}`)}
        </Text>
      )}
    </Row>
  );
}
