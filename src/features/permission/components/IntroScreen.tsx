import { Button } from '@/components/ui/Button';
import { DuskIllustration } from '@/components/ui/DuskIllustration';
import { IconWell } from '@/components/ui/IconWell';
import { MessageScreen } from '@/components/ui/MessageScreen';
import { Row, RowText } from '@/components/ui/Row';
import { RowCard } from '@/components/ui/RowCard';
import { Text } from '@/components/ui/Text';
import { useAppState } from '@/state/hooks';
import { t } from '@/translations';

const BENEFITS = [
  { name: 'timeline', icon: 'timeline-clock-outline' },
  { name: 'runNow', icon: 'play-outline' },
  { name: 'privacy', icon: 'shield-check-outline' },
] as const;

export function IntroScreen({ isRequesting }: { isRequesting: boolean }) {
  const { home } = useAppState();
  return (
    <MessageScreen
      illustration={<DuskIllustration scene="evening" />}
      title={t('permission.intro.title')}
      message={t('permission.intro.message')}
      actions={
        <>
          <Text size="chip" color="muted" className="pb-1.5 text-center">
            {t('permission.intro.hint')}
          </Text>
          <Button
            label={t('permission.intro.continue')}
            isPending={isRequesting}
            onPress={home.requestAccess}
          />
        </>
      }
    >
      <RowCard>
        {BENEFITS.map(({ name, icon }) => (
          <Row key={name} leading={<IconWell icon={icon} tone="accent" />}>
            <RowText
              title={t(`permission.benefit.${name}.title`)}
              detail={t(`permission.benefit.${name}.detail`)}
            />
          </Row>
        ))}
      </RowCard>
    </MessageScreen>
  );
}
