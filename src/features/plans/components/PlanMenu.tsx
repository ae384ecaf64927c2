import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { IconWell } from '@/components/ui/IconWell';
import { Row, RowText } from '@/components/ui/Row';
import { RowCard } from '@/components/ui/RowCard';
import { Sheet, useSheetRef } from '@/components/ui/Sheet';
import type { FloorPlan } from '@/domain/plans/types';
import { useAppState } from '@/state/hooks';
import { t } from '@/translations';

import { useReportFailure } from '../useReportFailure';

export function PlanMenu({ plan: { id, name } }: { plan: FloorPlan }) {
  const navigation = useNavigation();
  const { plans } = useAppState();
  const reportFailure = useReportFailure();
  const sheetRef = useSheetRef();
  const [isConfirming, setIsConfirming] = useState(false);

  function startRenaming() {
    sheetRef.current?.dismiss();
    navigation.navigate('RenamePlan', { planId: id });
  }

  function requestDeletion() {
    sheetRef.current?.dismiss();
    setIsConfirming(true);
  }

  function deletePlan() {
    setIsConfirming(false);
    reportFailure(plans.deletePlan(id));
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        variant="neutral"
        size={40}
        accessibilityLabel={t('plans.menu', { name })}
        onPress={() => sheetRef.current?.present()}
      />
      <Sheet ref={sheetRef} title={name}>
        <RowCard>
          <Row leading={<IconWell icon="pencil-outline" tone="accent" />} onPress={startRenaming}>
            <RowText title={t('plans.rename')} />
          </Row>
          <Row
            leading={<IconWell icon="trash-can-outline" tone="error" />}
            onPress={requestDeletion}
          >
            <RowText title={t('plans.delete.action')} />
          </Row>
        </RowCard>
      </Sheet>
      {isConfirming && (
        <Dialog
          icon="trash-can-outline"
          title={t('plans.delete.title', { name })}
          message={t('plans.delete.message')}
          confirmLabel={t('plans.delete.confirm')}
          onConfirm={deletePlan}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
