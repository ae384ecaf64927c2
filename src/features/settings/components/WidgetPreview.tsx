import { compact } from 'es-toolkit';
import { useMemo } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/Card';
import { GradientFill } from '@/components/ui/GradientFill';
import { Icon } from '@/components/ui/Icon';
import { RowText } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { buildWidgetProps } from '@/services/widgets/buildWidgetProps';
import type { WidgetProps } from '@/services/widgets/WidgetService';
import { useAppState, useLocale, useNowMs } from '@/state/hooks';

const MEDIUM_WIDGET_ROW_COUNT = 4;

function WidgetContent({
  homeName,
  updatedLabel,
  rows = [],
  message,
  warning,
  timeZoneLabel,
  conditionalLabel,
}: WidgetProps) {
  const visibleRows = rows.slice(0, MEDIUM_WIDGET_ROW_COUNT);
  const hasConditionalRow = visibleRows.some(({ isConditional }) => isConditional);
  const footnote = compact([warning, timeZoneLabel, hasConditionalRow && conditionalLabel]).join(
    ' · ',
  );
  return (
    <>
      <View className="flex-row items-center gap-1">
        <Icon name="timeline-clock-outline" size={15} color="accent-strong" />
        <Text
          size="chip"
          weight="semibold"
          color="accent-strong"
          numberOfLines={1}
          className="flex-1"
        >
          {homeName}
        </Text>
        <Text size="caption" color="muted">
          {updatedLabel}
        </Text>
      </View>
      {message && (
        <View className="grow justify-center gap-0.5">
          <RowText title={message.title} detail={message.detail} />
        </View>
      )}
      {visibleRows.map(({ time, name, target, isConditional }, index) => (
        <View key={index} accessible className="flex-row items-center gap-2.5">
          <Text size="detail" weight="bold" hasTabularFigures>
            {time}
          </Text>
          <Text size="detail" numberOfLines={1} className="flex-1">
            {name}
          </Text>
          {isConditional && <Icon name="help-circle-outline" size={14} color="warning" />}
          <Text size="detail" weight="semibold" numberOfLines={1} className="max-w-[45%]">
            → {target}
          </Text>
        </View>
      ))}
      {footnote !== '' && (
        <Text size="caption" color="warning">
          {footnote}
        </Text>
      )}
    </>
  );
}

/** Shows what the medium widget shows now, on a dusk wallpaper. */
export function WidgetPreview() {
  const snapshot = useStore(useAppState().widget.store, (state) => state.snapshot);
  const locale = useLocale((state) => state);
  const nowMs = useNowMs();
  const props = useMemo(
    () => snapshot && buildWidgetProps(snapshot, nowMs, locale),
    [snapshot, nowMs, locale],
  );
  return (
    <View className="items-center overflow-hidden rounded-sheet px-3.5 py-7">
      <GradientFill colors={['sky-top', 'sky-middle']} direction="vertical" />
      <Card className="min-h-[148px] w-full max-w-[340px] gap-2 p-3.5">
        {props ? <WidgetContent {...props} /> : <ActivityIndicator className="grow" />}
      </Card>
    </View>
  );
}
