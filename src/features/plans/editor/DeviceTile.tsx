import { invariant } from 'es-toolkit';
import { createContext, use } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { cx } from 'tailwind-variants/lite';

import { EndpointIcon } from '@/components/EndpointIcon';
import { Text } from '@/components/ui/Text';
import type { Endpoint } from '@/domain/home/types';
import { t } from '@/translations';

import type { MarkerEditor } from './useMarkerEditor';

/** A drag starts sideways, so that a vertical one scrolls the list. */
const DRAG_ACTIVATION_OFFSET = -6;

/** Reaches the tiles without a render of their list, which would measure every tile again. */
export const TileEditorContext = createContext<MarkerEditor | undefined>(undefined);

export function DeviceTile({ endpoint }: { endpoint: Endpoint }) {
  const editor = use(TileEditorContext);
  invariant(editor, 'DeviceTile requires a TileEditorContext provider');
  const { selection, selectTarget, createDragGesture } = editor;
  const target = { endpointId: endpoint.id };
  const drag = createDragGesture(target).activeOffsetX(DRAG_ACTIVATION_OFFSET);
  const isSelected = selection?.endpointId === endpoint.id;

  function selectDevice() {
    Keyboard.dismiss();
    selectTarget(target);
  }

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View collapsable={false}>
        <Pressable
          role="button"
          aria-label={t('plans.editor.place', { name: endpoint.name })}
          aria-selected={isSelected}
          onPress={selectDevice}
          className={cx(
            'mx-1 items-center gap-1 rounded-2xl px-0.5 py-2 active:opacity-60',
            isSelected && 'bg-accent-soft',
          )}
        >
          <EndpointIcon endpoint={endpoint} />
          <Text
            size="chip"
            weight="medium"
            numberOfLines={3}
            maxFontSizeMultiplier={1.2}
            className="text-center"
          >
            {endpoint.name}
          </Text>
        </Pressable>
      </View>
    </GestureDetector>
  );
}
