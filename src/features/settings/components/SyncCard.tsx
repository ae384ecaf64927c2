import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconWell } from '@/components/ui/IconWell';
import { Row, RowLine } from '@/components/ui/Row';
import { RowCard } from '@/components/ui/RowCard';
import { Text } from '@/components/ui/Text';
import { useAppState, usePlanState } from '@/state/hooks';
import { t } from '@/translations';

const APPEARANCES = {
  syncing: { icon: 'cloud-sync-outline', tone: 'accent' },
  waiting: { icon: 'cloud-clock-outline', tone: 'info' },
  full: { icon: 'cloud-alert-outline', tone: 'error' },
  accountChanged: { icon: 'cloud-question-outline', tone: 'warning' },
  notSyncing: { icon: 'cloud-off-outline', tone: 'warning' },
} as const;

export function SyncCard() {
  const { plans } = useAppState();
  const syncState = usePlanState((state) => state.syncState);
  const planCount = usePlanState((state) => state.plans.length);
  const { icon, tone } = APPEARANCES[syncState.status];
  const reason = syncState.status === 'notSyncing' ? syncState.reason : syncState.status;
  const changeCount = syncState.status === 'waiting' ? syncState.changeCount : 0;
  return (
    <RowCard title={t('common.tab.Plans')}>
      <View>
        <Row leading={<IconWell icon={icon} tone="info" />}>
          <RowLine>
            <Text weight="semibold" className="grow">
              {t('settings.sync.title')}
            </Text>
            <Chip
              tone={tone}
              label={t(`settings.sync.status.${syncState.status}`, { count: changeCount })}
            />
          </RowLine>
          <Text size="detail" color="muted">
            {t(`settings.sync.detail.${reason}`, { count: planCount })}
          </Text>
        </Row>
        {reason === 'keptLocal' && (
          <Button
            label={t('settings.sync.upload')}
            variant="soft"
            size="small"
            onPress={plans.uploadPlans}
            className="mb-2 ml-[66px] self-start"
          />
        )}
      </View>
    </RowCard>
  );
}
