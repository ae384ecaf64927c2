import { OpenHomeAppButton } from '@/components/OpenHomeAppButton';
import { Button } from '@/components/ui/Button';
import { DuskIllustration } from '@/components/ui/DuskIllustration';
import { MessageScreen } from '@/components/ui/MessageScreen';
import { useAppState } from '@/state/hooks';
import { t } from '@/translations';

const REASON_ICONS = {
  denied: 'lock-outline',
  restricted: 'shield-lock-outline',
  noHomes: 'home-plus-outline',
  failed: 'alert-outline',
} as const;

type Props = { reason: keyof typeof REASON_ICONS };

function RecoveryActions({ reason }: Props) {
  const { home, system } = useAppState();
  switch (reason) {
    case 'noHomes':
      return <OpenHomeAppButton />;
    case 'failed':
      return (
        <>
          <Button label={t('common.tryAgain')} onPress={home.loadHome} />
          <OpenHomeAppButton variant="plain" />
        </>
      );
    default:
      return <Button label={t('common.openSettings')} onPress={system.openSettings} />;
  }
}

export function UnavailableScreen({ reason }: Props) {
  return (
    <MessageScreen
      illustration={<DuskIllustration scene="night" badgeIcon={REASON_ICONS[reason]} />}
      title={t(`permission.${reason}.title`)}
      message={t(`permission.${reason}.message`)}
      actions={<RecoveryActions reason={reason} />}
    />
  );
}
