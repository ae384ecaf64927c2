import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconWell } from '@/components/ui/IconWell';
import { usePalette } from '@/components/ui/palette';
import { Row, RowText } from '@/components/ui/Row';
import { findNearestCity } from '@/domain/location/cities';
import type { LocationSetting } from '@/state/createSettingsState';
import { useAppState } from '@/state/hooks';
import { t } from '@/translations';

export function CurrentPositionCard({ onLocate }: { onLocate(location: LocationSetting): void }) {
  const { system } = useAppState();
  const palette = usePalette();
  const [status, setStatus] = useState<'idle' | 'locating' | 'denied' | 'failed'>('idle');

  async function requestLocation() {
    if (status === 'locating') return;
    setStatus('locating');
    const result = await system.requestCoordinates().catch(() => 'failed' as const);
    if (typeof result === 'string') return setStatus(result);
    setStatus('idle');
    onLocate({
      ...result,
      timeZone: system.getLocaleSettings().timeZone,
      label: t('location.near', { name: findNearestCity(result)?.name }),
    });
  }

  return (
    <>
      <Card>
        <Row
          leading={<IconWell icon="crosshairs-gps" tone="accent" />}
          indicator={status === 'locating' ? undefined : 'chevron-right'}
          trailing={status === 'locating' && <ActivityIndicator color={palette.muted} />}
          onPress={requestLocation}
        >
          <RowText
            title={t('location.here.title')}
            detail={t(status === 'locating' ? 'location.here.locating' : 'location.here.detail')}
          />
        </Row>
      </Card>
      {(status === 'denied' || status === 'failed') && (
        <Banner
          tone="warning"
          icon="map-marker-off-outline"
          title={t(`location.${status}.title`)}
          message={t(`location.${status}.message`)}
        >
          {status === 'denied' && (
            <Button
              label={t('common.openSettings')}
              size="small"
              variant="card"
              onPress={system.openSettings}
            />
          )}
        </Banner>
      )}
    </>
  );
}
