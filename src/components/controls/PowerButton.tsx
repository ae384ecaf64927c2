import type { Endpoint } from '@/domain/home/types';

import { useControl } from './useControl';
import { IconButton } from '../ui/IconButton';

export function PowerButton({ endpoint }: { endpoint: Endpoint }) {
  const { value, isPending, setValue } = useControl(endpoint, 'power');
  const isOn = value === true;
  return (
    <IconButton
      icon="power"
      size={40}
      variant={isOn ? 'primary' : 'neutral'}
      accessibilityLabel={endpoint.name}
      isChecked={isOn}
      isPending={isPending}
      onPress={() => setValue(!isOn)}
    />
  );
}
