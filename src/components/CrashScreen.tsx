import type { FallbackProps } from 'react-error-boundary';

import { t } from '@/translations';

import { Button } from './ui/Button';
import { DuskIllustration } from './ui/DuskIllustration';
import { MessageScreen } from './ui/MessageScreen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <MessageScreen
      illustration={<DuskIllustration scene="night" badgeIcon="alert-outline" />}
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      actions={<Button label={t('common.tryAgain')} onPress={resetErrorBoundary} />}
    />
  );
}
