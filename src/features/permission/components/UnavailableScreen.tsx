import { HomeOptions } from '@/components/HomeOptions';
import { OpenHomeAppButton } from '@/components/OpenHomeAppButton';
import { Button } from '@/components/ui/Button';
import { DuskIllustration } from '@/components/ui/DuskIllustration';
import { MessageScreen } from '@/components/ui/MessageScreen';
import { useAppState, useHomeState } from '@/state/hooks';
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
  const { home } = useAppState();
  const homeCount = useHomeState(({ homes }) => homes.length);
  return (
    <MessageScreen
      illustration={<DuskIllustration scene="night" badgeIcon={REASON_ICONS[reason]} />}
      title={t(`permission.${reason}.title`)}
      message={t(`permission.${reason}.message`)}
      actions={<RecoveryActions reason={reason} />}
    >
      {homeCount > 1 && <HomeOptions selectedHomeId={undefined} onSelect={home.selectHome} />}
    </MessageScreen>
  );
}
