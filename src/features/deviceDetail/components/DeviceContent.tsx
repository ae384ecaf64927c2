import { partition } from 'es-toolkit';

import { EndpointControls } from '@/components/controls/EndpointControls';
import { ProblemBanner } from '@/components/ProblemBanner';
import { UpcomingEntries } from '@/components/UpcomingEntries';
import { getCategory } from '@/domain/home/endpointKinds';
import { getAccessoryEndpoints } from '@/domain/home/getHomeIndex';
import { isNotResponding } from '@/domain/home/liveValues';
import type { Accessory, Endpoint } from '@/domain/home/types';
import { useLiveState, useSnapshot } from '@/state/hooks';

import { AboutCard } from './AboutCard';
import { BatteryLine } from './BatteryLine';
import { ButtonPresses } from './ButtonPresses';
import { BridgeHero, EndpointHero } from './EndpointHero';
import { OtherEndpoints } from './OtherEndpoints';
import { ThermostatControls } from './ThermostatControls';

/** `endpoint` is the one in focus. A bridge or a hub has none. */
type Props = { accessory: Accessory; endpoint: Endpoint | undefined };

function DeviceHero({ accessory, endpoint }: Props) {
  const isUnresponsive = useLiveState((live) => isNotResponding(accessory.id, live));
  if (!endpoint) return <BridgeHero isUnresponsive={isUnresponsive} />;
  const hasDial = getCategory(endpoint.kind) === 'thermostat' && !isUnresponsive;
  return hasDial ? (
    <ThermostatControls endpoint={endpoint} />
  ) : (
    <EndpointHero endpoint={endpoint} />
  );
}

export function DeviceContent({ accessory, endpoint }: Props) {
  const [buttons, otherEndpoints] = partition(
    getAccessoryEndpoints(useSnapshot(), accessory.id),
    ({ kind }) => getCategory(kind) === 'button',
  );
  const canBeScheduled = endpoint && !['button', 'sensor'].includes(getCategory(endpoint.kind));
  return (
    <>
      <DeviceHero accessory={accessory} endpoint={endpoint} />
      <BatteryLine accessory={accessory} />
      <ProblemBanner accessoryId={accessory.id} endpoint={endpoint} />
      {endpoint && <EndpointControls endpoint={endpoint} />}
      {canBeScheduled && <UpcomingEntries endpoint={endpoint} />}
      {buttons.map((button) => (
        <ButtonPresses key={button.id} button={button} showsName={buttons.length > 1} />
      ))}
      <OtherEndpoints
        endpoints={otherEndpoints.filter((other) => other !== endpoint && other.kind !== 'other')}
      />
      <AboutCard accessory={accessory} kind={endpoint?.kind} />
    </>
  );
}
