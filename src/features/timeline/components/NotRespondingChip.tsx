import { useNavigation } from '@react-navigation/native';
import { Pressable } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { findUnresponsiveAccessories } from '@/domain/devices/problems';
import { useLiveState, useSnapshot } from '@/state/hooks';
import { t } from '@/translations';

export function NotRespondingChip() {
  const navigation = useNavigation();
  const snapshot = useSnapshot();
  const count = useLiveState((live) => findUnresponsiveAccessories(snapshot, live).length);
  if (count === 0) return null;
  return (
    <Pressable
      role="button"
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Devices', params: { filter: 'problems' } })
      }
      className="-my-2 min-h-11 justify-center active:opacity-60"
    >
      <Chip tone="error" label={t('timeline.notResponding', { count })} />
    </Pressable>
  );
}
