import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { getEpochDay } from '@/domain/time/localTime';
import { getSolarEventMs, getSolarTimes } from '@/domain/time/solar';
import { formatDate, formatDayName, formatTime } from '@/formatting/formatTime';
import { useFormatOptions, useNowMs, useSnapshot } from '@/state/hooks';
import { t } from '@/translations';

const SOLAR_EVENTS = [
  { event: 'sunrise', icon: 'weather-sunset-up' },
  { event: 'sunset', icon: 'weather-sunset-down' },
] as const;

/** Names the date of timestampMs, with its sunrise and sunset while they are still ahead. */
export function DayHeader({ timestampMs }: { timestampMs: number }) {
  const { home } = useSnapshot();
  const options = useFormatOptions();
  const nowMs = useNowMs();
  const solarTimes = getSolarTimes(getEpochDay(timestampMs, home.timeZone), home);
  return (
    <SectionHeader
      title={formatDayName(timestampMs, nowMs, options)}
      subtitle={formatDate(timestampMs, options)}
    >
      <View className="flex-row gap-2.5">
        {SOLAR_EVENTS.map(({ event, icon }) => {
          const eventMs = getSolarEventMs(solarTimes, event);
          if (eventMs === undefined || eventMs <= nowMs) return null;
          const time = formatTime(eventMs, options);
          return (
            <View
              key={event}
              accessible
              aria-label={t(`timeline.${event}`, { time })}
              className="flex-row items-center gap-1"
            >
              <Icon name={icon} size={16} color="muted" />
              <Text size="detail" color="muted">
                {time}
              </Text>
            </View>
          );
        })}
      </View>
    </SectionHeader>
  );
}
