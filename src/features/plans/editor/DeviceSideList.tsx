import { FlashList } from '@shopify/flash-list';
import { Keyboard, Pressable, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { cx } from 'tailwind-variants/lite';

import { EndpointIcon } from '@/components/EndpointIcon';
import { LIST_DRAW_DISTANCE } from '@/components/ui/layout';
import { KEYBOARD_SCROLL_PROPS } from '@/components/ui/ScrollColumn';
import { Text } from '@/components/ui/Text';
import type { Endpoint } from '@/domain/home/types';
import type { FloorPlan } from '@/domain/plans/types';
import { t } from '@/translations';

import { SIDE_LIST_WIDTH } from '../canvas/usePlanLayout';
import { useUnplacedDevices } from '../useUnplacedDevices';
import type { MarkerEditor } from './useMarkerEditor';

/** A drag starts sideways, so that a vertical one scrolls the list. */
const DRAG_ACTIVATION_OFFSET = -6;

function DeviceTile({ endpoint, editor }: { endpoint: Endpoint; editor: MarkerEditor }) {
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

type Props = { plan: FloorPlan; query: string; editor: MarkerEditor };

export function DeviceSideList({ plan, query, editor }: Props) {
  const devices = useUnplacedDevices(plan.markers, query);
  return (
    <View
      className="flex-1 overflow-hidden rounded-card bg-card"
      style={{ width: SIDE_LIST_WIDTH }}
    >
      <FlashList
        data={devices}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { endpoint, roomName }, index }) => (
          <>
            {roomName !== devices[index - 1]?.roomName && (
              <View className={cx('mx-2 pt-2.5', index > 0 && 'mt-1 border-t border-separator')}>
                <Text
                  role="heading"
                  size="caption"
                  weight="semibold"
                  color="muted"
                  numberOfLines={2}
                  maxFontSizeMultiplier={1.2}
                  className="text-center"
                >
                  {roomName}
                </Text>
              </View>
            )}
            <DeviceTile endpoint={endpoint} editor={editor} />
          </>
        )}
        ListEmptyComponent={
          <Text size="chip" color="muted" className="px-2 py-4 text-center">
            {t(query ? 'plans.editor.noMatch' : 'plans.editor.nothingToPlace')}
          </Text>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        drawDistance={LIST_DRAW_DISTANCE}
        showsVerticalScrollIndicator={false}
        {...KEYBOARD_SCROLL_PROPS}
      />
    </View>
  );
}
