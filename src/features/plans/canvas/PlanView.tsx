import { useState } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Column } from '@/components/ui/Column';
import { useBottomPadding } from '@/components/ui/layout';
import { useIsAfterFirstFrame } from '@/components/ui/useIsAfterFirstFrame';
import type { Rect } from '@/domain/plans/planGeometry';
import type { FloorPlan } from '@/domain/plans/types';

import { FixedMarker } from './FixedMarker';
import { Legend } from './Legend';
import { PlanCanvas } from './PlanCanvas';
import { PlanHeader } from './PlanHeader';
import { useMarkerRemoval } from './useMarkerRemoval';
import { useMarkerSheet } from './useMarkerSheet';
import { usePlanLayout } from './usePlanLayout';
import { DeviceSearch } from '../editor/DeviceSearch';
import { DeviceSideList } from '../editor/DeviceSideList';
import { DraggedMarker } from '../editor/DraggedMarker';
import { EditableMarker } from '../editor/EditableMarker';
import { EditorBar } from '../editor/EditorBar';
import { useMarkerEditor } from '../editor/useMarkerEditor';

/** The canvas fills the screen. The header, the side list and the bottom bar float above it. */
export function PlanView({ plan, startsEditing }: { plan: FloorPlan; startsEditing: boolean }) {
  const paddingBottom = useBottomPadding();
  const isAfterFirstFrame = useIsAfterFirstFrame();
  const imageRect = useSharedValue<Rect>({ x: 0, y: 0, width: 0, height: 0 });
  const [isEditing, setIsEditing] = useState(startsEditing);
  const [query, setQuery] = useState('');
  const layout = usePlanLayout(isEditing);
  const { requestRemoval, removalDialog } = useMarkerRemoval();
  const editor = useMarkerEditor({ plan, imageRect, layout, requestRemoval });
  const { openMarker, openSheet, markerSheet } = useMarkerSheet(plan, requestRemoval);
  const { clearSelection } = editor;

  function setEditing(newValue: boolean) {
    clearSelection();
    setIsEditing(newValue);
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
          {plan.markers.map((marker) =>
            isEditing ? (
              <EditableMarker key={marker.id} marker={marker} editor={editor} />
            ) : (
              <FixedMarker
                key={marker.id}
                marker={marker}
                imageRect={imageRect}
                isOpen={marker === openMarker}
                onOpen={openSheet}
              />
            ),
          )}
        </PlanCanvas>
      )}
      <PlanHeader plan={plan} showsEditor={isEditing} onSetEditing={setEditing} />
      {isAfterFirstFrame && (
        <>
          {isEditing && <DeviceSearch query={query} onChangeQuery={setQuery} />}
          <View
            testID="plan-content-area"
            pointerEvents="box-none"
            className="mx-4 my-2 flex-1 items-end"
            onLayout={layout.measureContentArea}
          >
            {isEditing && <DeviceSideList plan={plan} query={query} editor={editor} />}
          </View>
          <Column pointerEvents="box-none" className="pt-1" style={{ paddingBottom }}>
            {isEditing ? <EditorBar editor={editor} /> : <Legend />}
          </Column>
          {isEditing && <DraggedMarker editor={editor} />}
          {markerSheet}
          {removalDialog}
        </>
      )}
    </View>
  );
}
