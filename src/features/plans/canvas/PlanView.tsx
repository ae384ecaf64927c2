import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { useBottomPadding } from '@/components/ui/layout';
import { Sheet, useSheetRef } from '@/components/ui/Sheet';
import type { Rect } from '@/domain/plans/planGeometry';
import type { FloorPlan, Marker } from '@/domain/plans/types';

import { Legend } from './Legend';
import { MarkerAnchor } from './MarkerAnchor';
import { MarkerButton } from './MarkerButton';
import { MarkerDetails } from './MarkerDetails';
import { PlanCanvas } from './PlanCanvas';
import { PlanHeader } from './PlanHeader';
import { useMarkerRemoval } from './useMarkerRemoval';
import { usePlanLayout } from './usePlanLayout';
import { DeviceSearch } from '../editor/DeviceSearch';
import { DeviceSideList } from '../editor/DeviceSideList';
import { DraggedMarker } from '../editor/DraggedMarker';
import { EditableMarker } from '../editor/EditableMarker';
import { EditorBar } from '../editor/EditorBar';
import { useMarkerEditor } from '../editor/useMarkerEditor';

/** The canvas fills the screen. The header, the side list and the bottom bar float above it. */
export function PlanView({ plan, startsEditing }: { plan: FloorPlan; startsEditing: boolean }) {
  const navigation = useNavigation();
  const paddingBottom = useBottomPadding();
  const sheetRef = useSheetRef();
  const imageRect = useSharedValue<Rect>({ x: 0, y: 0, width: 0, height: 0 });
  const [isEditing, setIsEditing] = useState(startsEditing);
  const [openMarkerId, setOpenMarkerId] = useState<string>();
  const layout = usePlanLayout(isEditing);
  const { requestRemoval, removalDialog } = useMarkerRemoval();
  const editor = useMarkerEditor({ plan, imageRect, layout, requestRemoval });
  const openMarker = plan.markers.find(({ id }) => id === openMarkerId);

  function toggleEditing() {
    editor.setSelection(undefined);
    setIsEditing(!isEditing);
  }

  function openSheet({ id }: Marker) {
    setOpenMarkerId(id);
    sheetRef.current?.present();
  }

  function startRelinking({ id }: Marker) {
    sheetRef.current?.dismiss();
    navigation.navigate('RelinkMarker', { planId: plan.id, markerId: id });
  }

  function startRemoving(marker: Marker) {
    sheetRef.current?.dismiss();
    requestRemoval(marker);
  }

  return (
    <View className="flex-1" onLayout={layout.measureRoot}>
      {layout.frame && (
        <PlanCanvas
          plan={plan}
          imageRect={imageRect}
          frame={layout.frame}
          onTap={editor.placeSelectionAt}
        >
          {plan.markers.map((marker) => (
            <MarkerAnchor key={marker.id} marker={marker} imageRect={imageRect}>
              {isEditing ? (
                <EditableMarker marker={marker} editor={editor} />
              ) : (
                <MarkerButton marker={marker} onPress={() => openSheet(marker)} />
              )}
            </MarkerAnchor>
          ))}
        </PlanCanvas>
      )}
      <PlanHeader plan={plan} isEditing={isEditing} onToggleEditing={toggleEditing} />
      {isEditing && <DeviceSearch editor={editor} />}
      <View
        testID="plan-content-area"
        pointerEvents="box-none"
        className="mx-4 my-2 flex-1 items-end"
        onLayout={layout.measureContentArea}
      >
        {isEditing && <DeviceSideList plan={plan} editor={editor} />}
      </View>
      <View
        pointerEvents="box-none"
        className="w-full max-w-column self-center px-4 pt-1"
        style={{ paddingBottom }}
      >
        {isEditing ? <EditorBar editor={editor} /> : <Legend />}
      </View>
      <DraggedMarker editor={editor} />
      <Sheet ref={sheetRef}>
        {openMarker && (
          <MarkerDetails
            marker={openMarker}
            onRelink={() => startRelinking(openMarker)}
            onRemove={() => startRemoving(openMarker)}
          />
        )}
      </Sheet>
      {removalDialog}
    </View>
  );
}
