import { View } from 'react-native';

import { getOptionName, getOptionValue } from '@/domain/home/characteristics';
import type { Endpoint } from '@/domain/home/types';
import { t } from '@/translations';

import { useControl } from './useControl';
import { Button } from '../ui/Button';

const COMMANDS = [
  { name: 'lock', resultingState: 'locked', icon: 'lock-outline' },
  { name: 'unlock', resultingState: 'unlocked', icon: 'lock-open-variant-outline' },
] as const;

/** Offers both commands while the lock is jammed or its state is unknown. */
export function LockControls({ endpoint }: { endpoint: Endpoint }) {
  const target = useControl(endpoint, 'lock');
  const state = getOptionName('lockState', useControl(endpoint, 'lockState').value);
  return (
    <View className="flex-row gap-3">
      {COMMANDS.filter(({ resultingState }) => resultingState !== state).map(({ name, icon }) => (
        <Button
          key={name}
          label={t(`deviceDetail.${name}`)}
          accessibilityLabel={`${t(`deviceDetail.${name}`)} ${endpoint.name}`}
          icon={icon}
          variant={name === 'lock' ? 'primary' : 'card'}
          isPending={target.isPending && getOptionName('lock', target.value) === name}
          onPress={() => target.setValue(getOptionValue('lock', name))}
          className="flex-1"
        />
      ))}
    </View>
  );
}
