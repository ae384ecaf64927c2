import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Sheet, useSheetRef } from '@/components/ui/Sheet';
import type { FloorPlan, Marker } from '@/domain/plans/types';

import { MarkerDetails } from './MarkerDetails';

/** Returns the sheet with the details of a marker of plan, and a function that opens it. */
export function useMarkerSheet(plan: FloorPlan, requestRemoval: (marker: Marker) => void) {
  const navigation = useNavigation();
  const sheetRef = useSheetRef();
  const [openMarkerId, setOpenMarkerId] = useState<string>();
  const openMarker = plan.markers.find(({ id }) => id === openMarkerId);

  function openSheet({ id }: Marker) {
    setOpenMarkerId(id);
    sheetRef.current?.present();
  }

  function closeSheet() {
    sheetRef.current?.dismiss();
  }

  function startRelinking({ id }: Marker) {
    closeSheet();
    navigation.navigate('RelinkMarker', { planId: plan.id, markerId: id });
  }

  function startRemoving(marker: Marker) {
    closeSheet();
    requestRemoval(marker);
  }

  const markerSheet = (
    <Sheet ref={sheetRef} onDismiss={() => setOpenMarkerId(undefined)}>
      {openMarker && (
        <MarkerDetails
          marker={openMarker}
          onClose={closeSheet}
          onRelink={() => startRelinking(openMarker)}
          onRemove={() => startRemoving(openMarker)}
        />
      )}
    </Sheet>
  );

  return { openMarker, openSheet, markerSheet };
}
