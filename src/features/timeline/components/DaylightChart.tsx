import { delay } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui/Text';
import { formatWeekday } from '@/formatting/formatTime';
import { useFormatOptions, useSnapshot, useTimeline } from '@/state/hooks';
import { t } from '@/translations';

import { buildChartLayout, CHART_HEIGHT, getTimestampAtX } from '../buildChartLayout';
import { ChartSky } from './ChartSky';

const NOW_LABEL_WIDTH = 34;
const MIN_LONG_LABEL_WIDTH = 80;
const MIN_SHORT_LABEL_WIDTH = 34;
const LABEL_PROPS = {
  size: 'caption',
  weight: 'medium',
  color: 'muted',
  maxFontSizeMultiplier: 1.2,
} as const;

export type DaylightChartProps = { onSelectTime(timestampMs: number): Promise<void> };

export function DaylightChart({ onSelectTime }: DaylightChartProps) {
  const { home } = useSnapshot();
  const { entries, nowMs } = useTimeline((state) => state);
  const options = useFormatOptions();
  const [width, setWidth] = useState(0);
  const [cursorX, setCursorX] = useState<number>();
  const layout = useMemo(
    () => (width > 0 ? buildChartLayout(entries, home, nowMs, width) : undefined),
    [entries, home, nowMs, width],
  );
  const days = layout?.days ?? [];

  async function selectTimeAt(x: number) {
    setCursorX(x);
    // Yielding lets the cursor show before the list renders the rows that it scrolls to.
    await delay(0);
    await onSelectTime(getTimestampAtX(x, width, nowMs));
    setCursorX(undefined);
  }

  const tap = Gesture.Tap()
    .withTestId('chart-tap')
    .runOnJS(true)
    .onEnd(({ x }) => void selectTimeAt(x));

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={t('timeline.chart.label')}
        accessibilityActions={days.map(({ startMs }) => ({
          name: String(startMs),
          label: t('timeline.chart.goTo', { day: formatWeekday(startMs, options, 'long') }),
        }))}
        onAccessibilityAction={({ nativeEvent }) => onSelectTime(Number(nativeEvent.actionName))}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View
          className="overflow-hidden rounded-[14px] bg-sky-top"
          style={{ height: CHART_HEIGHT }}
        >
          {layout && <ChartSky layout={layout} width={width} />}
          {cursorX !== undefined && (
            <View
              testID="chart-cursor"
              className="absolute inset-y-0 -ml-px w-0.5 bg-accent"
              style={{ left: cursorX }}
            />
          )}
        </View>
        <View className="mt-1.5">
          <Text {...LABEL_PROPS} className="pl-0.5">
            {t('timeline.chart.now')}
          </Text>
          {days.map(({ startMs, startX, endX }) => {
            const left = Math.max(startX, NOW_LABEL_WIDTH);
            const labelWidth = endX - left;
            if (labelWidth < MIN_SHORT_LABEL_WIDTH) return null;
            return (
              <Text
                key={startMs}
                {...LABEL_PROPS}
                className="absolute text-center"
                style={{ left, width: labelWidth }}
              >
                {formatWeekday(
                  startMs,
                  options,
                  labelWidth < MIN_LONG_LABEL_WIDTH ? 'short' : 'long',
                )}
              </Text>
            );
          })}
        </View>
      </View>
    </GestureDetector>
  );
}
