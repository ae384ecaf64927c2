import { upperFirst } from 'es-toolkit';
import type { PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';

import { useControl } from '@/components/controls/useControl';
import { getEndpointIcon } from '@/components/getEndpointIcon';
import { getStatusTone } from '@/components/getStatusTone';
import { Text } from '@/components/ui/Text';
import { useEndpointStatus } from '@/components/useEndpointStatus';
import { useNextChangeText } from '@/components/useNextChangeText';
import { isSwitchable } from '@/domain/home/endpointKinds';
import type { EndpointStatus } from '@/domain/home/getEndpointStatus';
import type { Endpoint } from '@/domain/home/types';
import { formatDueChange } from '@/formatting/formatNextChange';
import { formatStatus } from '@/formatting/formatStatus';
import { useFormatOptions } from '@/state/hooks';
import { t } from '@/translations';

import { HeroDisc } from './HeroDisc';

function HeroLayout({
  title,
  detail,
  children,
}: PropsWithChildren<{ title: string; detail?: string }>) {
  return (
    <View className="items-center pt-7">
      {children}
      <Text size="title" weight="bold" className="mt-2.5 text-center">
        {upperFirst(title)}
      </Text>
      {detail !== undefined && (
        <Text color="muted" className="mt-1 text-center">
          {detail}
        </Text>
      )}
    </View>
  );
}

/** Shows the state of endpoint. Where the endpoint switches, the disc is its power button. */
export function EndpointHero({ endpoint }: { endpoint: Endpoint }) {
  const options = useFormatOptions();
  const liveStatus = useEndpointStatus(endpoint);
  const power = useControl(endpoint, 'power');
  const dueChange = useNextChangeText([endpoint], formatDueChange);
  const isOn = power.value === true;
  const status: EndpointStatus = power.isPending ? { type: 'power', isOn } : liveStatus;
  const title =
    status.type === 'power'
      ? t(`deviceDetail.${power.isPending ? 'pending' : 'state'}.${isOn ? 'on' : 'off'}`)
      : formatStatus(status, options);
  const disc = <HeroDisc icon={getEndpointIcon(endpoint, status)} tone={getStatusTone(status)} />;

  return (
    <HeroLayout title={title} detail={dueChange}>
      {isSwitchable(endpoint.kind) ? (
        <Pressable
          role="switch"
          aria-label={endpoint.name}
          aria-checked={isOn}
          onPress={() => power.setValue(!isOn)}
          className="active:opacity-80"
        >
          {disc}
        </Pressable>
      ) : (
        disc
      )}
    </HeroLayout>
  );
}

export function BridgeHero({ isUnresponsive }: { isUnresponsive: boolean }) {
  return (
    <HeroLayout title={t(isUnresponsive ? 'home.status.notResponding' : 'home.status.ready')}>
      <HeroDisc icon="hub-outline" tone={isUnresponsive ? 'error' : 'neutral'} />
    </HeroLayout>
  );
}
