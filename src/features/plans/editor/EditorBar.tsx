import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { findEndpoint } from '@/domain/home/getHomeIndex';
import { formatMarkerName } from '@/formatting/formatMarkerName';
import { useSnapshot } from '@/state/hooks';
import { t } from '@/translations';

import type { MarkerEditor } from './useMarkerEditor';

/** One height for every state, because a change would move the plan during a drag. */
const BAR_CLASSES = 'h-16 flex-row items-center justify-center gap-2.5 rounded-card px-3.5';
const MAX_FONT_SCALE = 1.3;
const CENTER = { x: 0.5, y: 0.5 };

export function EditorBar({ editor }: { editor: MarkerEditor }) {
  const snapshot = useSnapshot();
  const { selection, selectedMarker, isDragging } = editor;

  if (!selection) {
    return (
      <View className={`${BAR_CLASSES} bg-card`}>
        <Icon name="gesture-tap" color="muted" />
        <Text size="detail" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE} className="flex-1">
          {t('plans.editor.hint')}
        </Text>
      </View>
    );
  }

  if (selectedMarker && isDragging) {
    return (
      <View className={`${BAR_CLASSES} border border-dashed border-error bg-error-soft`}>
        <Icon name="trash-can-outline" color="error" />
        <Text weight="semibold" color="error" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('plans.editor.dropToRemove')}
        </Text>
      </View>
    );
  }

  return (
    <View className={`${BAR_CLASSES} bg-card`}>
      <View accessible className="flex-1">
        <Text weight="semibold" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {selectedMarker
            ? formatMarkerName(selectedMarker, snapshot)
            : findEndpoint(snapshot, selection.endpointId)?.name}
        </Text>
        <Text size="detail" color="muted" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t(selectedMarker ? 'plans.editor.tapToMove' : 'plans.editor.tapToPlace')}
        </Text>
      </View>
      {selectedMarker ? (
        <Button
          label={t('plans.removeMarker.confirm')}
          accessibilityLabel={t('plans.removeMarker.action')}
          variant="danger"
          size="small"
          onPress={() => editor.removeMarker(selectedMarker)}
        />
      ) : (
        <Button
          label={t('plans.editor.center')}
          accessibilityLabel={t('plans.editor.centerLabel')}
          variant="soft"
          size="small"
          onPress={() => editor.placeSelection(CENTER)}
        />
      )}
    </View>
  );
}
