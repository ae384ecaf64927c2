import type { Endpoint } from '@/domain/home/types';

import { LockControls } from './LockControls';
import { PowerControls } from './PowerControls';

export function EndpointControls({ endpoint }: { endpoint: Endpoint }) {
  if (endpoint.kind === 'lock') return <LockControls endpoint={endpoint} />;
  return endpoint.characteristics.power?.isWritable ? <PowerControls endpoint={endpoint} /> : null;
}
