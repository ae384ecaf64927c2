import { useHomeState } from '@/state/hooks';

import { IntroScreen } from './components/IntroScreen';
import { LoadingScreen } from './components/LoadingScreen';
import { UnavailableScreen } from './components/UnavailableScreen';

/** Stands in for the tabs until a home has loaded. */
export function PermissionGate() {
  const status = useHomeState((state) => state.status);
  switch (status) {
    case 'unrequested':
    case 'requesting':
      return <IntroScreen isRequesting={status === 'requesting'} />;
    case 'loading':
    case 'ready':
      return <LoadingScreen />;
    default:
      return <UnavailableScreen reason={status} />;
  }
}
