import { useAppState } from '@/state/hooks';
import { t } from '@/translations';

import { Button, type ButtonProps } from './ui/Button';
import { useShowToast } from './ui/ToastProvider';

export function OpenHomeAppButton(props: Pick<ButtonProps, 'variant' | 'size'>) {
  const { system } = useAppState();
  const showToast = useShowToast();

  function reportFailure() {
    showToast({
      kind: 'error',
      title: t('common.homeAppMissing.title'),
      message: t('common.homeAppMissing.message'),
    });
  }

  return (
    <Button
      label={t('common.openHomeApp')}
      onPress={() => system.openHomeApp().catch(reportFailure)}
      {...props}
    />
  );
}
