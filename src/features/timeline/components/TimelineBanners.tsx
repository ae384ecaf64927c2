import { HubBanner } from '@/components/HubBanner';
import { Banner } from '@/components/ui/Banner';
import { Notice } from '@/components/ui/Notice';
import { getUtcOffsetMinutes } from '@/domain/time/localTime';
import { hasCoordinates } from '@/domain/time/solar';
import { dependsOnSun } from '@/domain/timeline/dependsOnSun';
import { formatDuration } from '@/formatting/formatTime';
import { formatTimeZone } from '@/formatting/formatTimeZone';
import { useAppState, useLocale, useNowMs, useSettings, useSnapshot } from '@/state/hooks';
import { t } from '@/translations';

import { SetLocationButton } from './SetLocationButton';

function LocationBanner() {
  const { settings } = useAppState();
  const { home, automations } = useSnapshot();
  const isDismissed = useSettings((state) => state.dismissedLocationHomeIds.includes(home.id));
  if (isDismissed || hasCoordinates(home)) return null;
  const count = automations.filter(
    (automation) => automation.isEnabled && dependsOnSun(automation),
  ).length;
  return (
    <Banner
      tone="info"
      icon="weather-sunset"
      title={t('timeline.locationBanner.title')}
      message={t('timeline.locationBanner.message', { count })}
      onDismiss={() => settings.dismissLocationBanner(home.id)}
    >
      <SetLocationButton variant="primary" />
    </Banner>
  );
}

function TimeZoneNotice() {
  const { timeZone } = useSnapshot().home;
  const phoneTimeZone = useLocale((locale) => locale.timeZone);
  const nowMs = useNowMs();
  const differenceMinutes =
    getUtcOffsetMinutes(nowMs, timeZone) - getUtcOffsetMinutes(nowMs, phoneTimeZone);
  if (differenceMinutes === 0) return null;
  const text = t(`timeline.timeZoneNotice.${differenceMinutes > 0 ? 'ahead' : 'behind'}`, {
    timeZone: formatTimeZone(timeZone),
    duration: formatDuration(Math.abs(differenceMinutes)),
  });
  return <Notice icon="earth" text={text} />;
}

export function TimelineBanners() {
  return (
    <>
      <HubBanner />
      <LocationBanner />
      <TimeZoneNotice />
    </>
  );
}
