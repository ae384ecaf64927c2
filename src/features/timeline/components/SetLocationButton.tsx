import { useNavigation } from '@react-navigation/native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useSnapshot } from '@/state/hooks';
import { t } from '@/translations';

export function SetLocationButton({ variant }: Pick<ButtonProps, 'variant'>) {
  const navigation = useNavigation();
  const { home } = useSnapshot();
  return (
    <Button
      label={t('location.set')}
      size="small"
      variant={variant}
      onPress={() => navigation.navigate('HomeLocation', { homeId: home.id })}
    />
  );
}
