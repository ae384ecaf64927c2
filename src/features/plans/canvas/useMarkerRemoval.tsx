import { useState } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import type { Marker } from '@/domain/plans/types';
import { useAppState } from '@/state/hooks';
import { t } from '@/translations';

import { useReportFailure } from '../useReportFailure';

/** Asks before removing a marker without a device, since it may work on the user's other devices. */
export function useMarkerRemoval() {
  const { plans } = useAppState();
  const reportFailure = useReportFailure();
  const [unconfirmedMarker, setUnconfirmedMarker] = useState<Marker>();

  function removeMarker({ id }: Marker) {
    setUnconfirmedMarker(undefined);
    reportFailure(plans.removeMarker(id));
  }

  function requestRemoval(marker: Marker) {
    if (marker.status === 'resolved') removeMarker(marker);
    else setUnconfirmedMarker(marker);
  }

  const removalDialog = unconfirmedMarker && (
    <Dialog
      icon="trash-can-outline"
      title={t('plans.removeMarker.title')}
      message={t('plans.removeMarker.message')}
      confirmLabel={t('plans.removeMarker.confirm')}
      onConfirm={() => removeMarker(unconfirmedMarker)}
      onCancel={() => setUnconfirmedMarker(undefined)}
    />
  );

  return { requestRemoval, removalDialog };
}
