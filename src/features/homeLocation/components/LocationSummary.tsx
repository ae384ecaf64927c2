import { DuskIllustration } from '@/components/ui/DuskIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { formatTimeZone } from '@/formatting/formatTimeZone';
import { useSettings } from '@/state/hooks';
import { t } from '@/translations';

export function LocationSummary({ homeId }: { homeId: string }) {
  const location = useSettings((settings) => settings.locationsByHomeId[homeId]);
  return (
    <EmptyState
      illustration={<DuskIllustration scene="evening" badgeIcon="map-marker-outline" />}
      title={
        location?.label
          ? `${location.label} · ${formatTimeZone(location.timeZone)}`
          : t('location.question')
      }
      message={t('location.explanation')}
    />
  );
}
