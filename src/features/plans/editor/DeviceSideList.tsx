import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { cx } from 'tailwind-variants/lite';

import { LIST_DRAW_DISTANCE } from '@/components/ui/layout';
import { KEYBOARD_SCROLL_PROPS } from '@/components/ui/ScrollColumn';
import { Text } from '@/components/ui/Text';
import type { FloorPlan } from '@/domain/plans/types';
import { t } from '@/translations';

import { DeviceTile, TileEditorContext } from './DeviceTile';
import { SIDE_LIST_WIDTH } from '../canvas/usePlanLayout';
import { useUnplacedDevices } from '../useUnplacedDevices';
import type { MarkerEditor } from './useMarkerEditor';

type Props = { plan: FloorPlan; query: string; editor: MarkerEditor };

export function DeviceSideList({ plan, query, editor }: Props) {
  const devices = useUnplacedDevices(plan.markers, query);
  return (
    <View
      className="flex-1 overflow-hidden rounded-card bg-card"
      style={{ width: SIDE_LIST_WIDTH }}
    >
      <TileEditorContext value={editor}>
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
              <DeviceTile endpoint={endpoint} />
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
      </TileEditorContext>
    </View>
  );
}
