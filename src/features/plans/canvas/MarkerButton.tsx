import { compact } from 'es-toolkit';
import { Pressable, type PressableProps, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getEndpointStatus } from '@/domain/home/getEndpointStatus';
import { findEndpoint } from '@/domain/home/getHomeIndex';
import type { Marker } from '@/domain/plans/types';
import { formatMarkerName } from '@/formatting/formatMarkerName';
import { formatStatus } from '@/formatting/formatStatus';
import { useFormatOptions, useLiveState, useSnapshot } from '@/state/hooks';
import { t } from '@/translations';

import { EndpointMarkerDot, useIsChangingSoon } from '../components/MarkerDot';

type Props = PressableProps & { marker: Marker; isSelected?: boolean };

/** A marker carries its name while it is selected or has no device. */
export function MarkerButton({ marker, isSelected = false, ...pressableProps }: Props) {
  const snapshot = useSnapshot();
  const options = useFormatOptions();
  const endpoint = findEndpoint(snapshot, marker.endpointId);
  const name = formatMarkerName(marker, snapshot);
  const status = useLiveState(
    (live) => endpoint && formatStatus(getEndpointStatus(endpoint, live), options),
  );
  const note = useIsChangingSoon(endpoint) && t('plans.legend.soon').toLowerCase();
  return (
    <Pressable
      role="button"
      aria-label={compact([name, status, note]).join(', ')}
      className="items-center active:opacity-70"
      {...pressableProps}
    >
      {isSelected && (
        <View className="absolute -inset-1 rounded-full border-2 border-accent-ink bg-accent" />
      )}
      <EndpointMarkerDot endpoint={endpoint} />
      {(isSelected || !endpoint) && (
        <View pointerEvents="none" className="absolute top-12 w-36 items-center">
          <View className="rounded-lg bg-marker-off px-1.5 py-0.5">
            <Text
              size="caption"
              weight="semibold"
              color="white"
              numberOfLines={2}
              className="text-center"
            >
              {name}
            </Text>
          </View>
        </View>
      )}
    </Pressable>
  );
}
