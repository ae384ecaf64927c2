import { compact } from 'es-toolkit';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconWell } from '@/components/ui/IconWell';
import { Row, RowText } from '@/components/ui/Row';
import { RowCard } from '@/components/ui/RowCard';
import { findConflicts } from '@/domain/buttons/findConflicts';
import { findPressAutomations, getSupportedPresses } from '@/domain/buttons/findPressAutomations';
import type { PressType } from '@/domain/home/automationTypes';
import type { Endpoint } from '@/domain/home/types';
import { formatConflict } from '@/formatting/formatConflict';
import { formatPressAutomation } from '@/formatting/formatPressAutomation';
import { useFormatOptions, useSnapshot } from '@/state/hooks';
import { t } from '@/translations';

import { useSimulatePress } from '../useSimulatePress';

const PRESS_ICONS = {
  single: 'gesture-tap',
  double: 'gesture-double-tap',
  long: 'gesture-tap-hold',
} as const;

function PressRow({
  button,
  press,
  hasConflict,
}: {
  button: Endpoint;
  press: PressType;
  hasConflict: boolean;
}) {
  const snapshot = useSnapshot();
  const options = useFormatOptions();
  const { simulatePress, isRunning } = useSimulatePress(button, press);
  const names = findPressAutomations(snapshot, button.id, press).map((automation) =>
    formatPressAutomation(automation, snapshot, options),
  );
  const title = t(`deviceDetail.press.${press}`);
  return (
    <Row
      leading={<IconWell icon={PRESS_ICONS[press]} tone={hasConflict ? 'warning' : 'neutral'} />}
      trailing={
        <Button
          label={t('deviceDetail.simulate')}
          accessibilityLabel={t('deviceDetail.simulateLabel', {
            press: title.toLowerCase(),
            name: button.shortName,
          })}
          variant="soft"
          size="small"
          isDisabled={names.length === 0}
          isPending={isRunning}
          onPress={simulatePress}
        />
      }
    >
      <RowText title={title} detail={names.join(', ') || t('deviceDetail.nothingSetUp')} />
    </Row>
  );
}

export function ButtonPresses({ button, showsName }: { button: Endpoint; showsName: boolean }) {
  const snapshot = useSnapshot();
  const options = useFormatOptions();
  const conflicts = findConflicts(snapshot, button);
  return (
    <>
      {conflicts.map((conflict, index) => (
        <Banner
          key={index}
          tone={conflict.isConditional ? 'info' : 'warning'}
          icon={conflict.isConditional ? 'information-outline' : 'alert-outline'}
          title={compact([
            showsName && button.shortName,
            t(
              conflict.isConditional
                ? 'deviceDetail.conflict.conditionalTitle'
                : 'deviceDetail.conflict.title',
            ),
          ]).join(': ')}
          message={formatConflict(conflict, snapshot, options)}
        />
      ))}
      <RowCard title={showsName ? button.shortName : t('deviceDetail.presses')}>
        {getSupportedPresses(button).map((press) => (
          <PressRow
            key={press}
            button={button}
            press={press}
            hasConflict={conflicts.some(
              (conflict) => conflict.press === press && !conflict.isConditional,
            )}
          />
        ))}
      </RowCard>
    </>
  );
}
