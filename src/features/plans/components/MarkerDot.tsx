import { View } from 'react-native';

import { getEndpointIcon } from '@/components/getEndpointIcon';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useEndpointStatus } from '@/components/useEndpointStatus';
import type { Endpoint } from '@/domain/home/types';
import { getMarkerState, type MarkerState } from '@/domain/plans/getMarkerState';
import { HOUR_MS } from '@/domain/time/durations';
import { getEndpointEntries } from '@/domain/timeline/getEndpointEntries';
import { useTimeline } from '@/state/hooks';

export const MARKER_SIZE = 44;

const APPEARANCES = {
  on: { className: 'bg-lamp shadow-marker-glow', iconColor: 'accent-ink' },
  off: { className: 'bg-marker-off', iconColor: 'white' },
  problem: { className: 'bg-danger', iconColor: 'white' },
  unknown: { className: 'bg-marker-removed', iconColor: 'accent-ink' },
} as const;

type Props = { state: MarkerState; icon: IconName; isChangingSoon?: boolean };

export function MarkerDot({ state, icon, isChangingSoon = false }: Props) {
  const { className, iconColor } = APPEARANCES[state];
  return (
    <View
      testID={`marker-${state}`}
      className="items-center justify-center"
      style={{ width: MARKER_SIZE, height: MARKER_SIZE }}
    >
      <View
        className={`size-[34px] items-center justify-center rounded-full border-2 border-white ${className}`}
      >
        <Icon name={state === 'problem' ? 'exclamation-thick' : icon} size={18} color={iconColor} />
      </View>
      {isChangingSoon && (
        <View className="absolute inset-0 rounded-full border-[3px] border-marker-soon" />
      )}
    </View>
  );
}

export function useIsChangingSoon(endpoint: Endpoint | undefined): boolean {
  return useTimeline(({ entries, nowMs }) => {
    const nextEntry = endpoint && getEndpointEntries(entries, endpoint.id)[0];
    return nextEntry !== undefined && nextEntry.timestampMs - nowMs <= HOUR_MS;
  });
}

function LiveMarkerDot({ endpoint }: { endpoint: Endpoint }) {
  const status = useEndpointStatus(endpoint);
  const isChangingSoon = useIsChangingSoon(endpoint);
  return (
    <MarkerDot
      state={getMarkerState(status)}
      icon={getEndpointIcon(endpoint, status)}
      isChangingSoon={isChangingSoon}
    />
  );
}

/** `endpoint` is absent for a marker whose device has not been found. */
export function EndpointMarkerDot({ endpoint }: { endpoint: Endpoint | undefined }) {
  return endpoint ? (
    <LiveMarkerDot endpoint={endpoint} />
  ) : (
    <MarkerDot state="unknown" icon="help" />
  );
}
