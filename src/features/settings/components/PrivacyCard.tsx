import { View } from 'react-native';

import { IconWell } from '@/components/ui/IconWell';
import { Row, RowText } from '@/components/ui/Row';
import { RowCard } from '@/components/ui/RowCard';
import { Text } from '@/components/ui/Text';
import { t } from '@/translations';

export function PrivacyCard() {
  return (
    <RowCard title={t('settings.privacy.heading')}>
      <View>
        <Row leading={<IconWell icon="shield-check-outline" tone="accent" />}>
          <RowText title={t('settings.privacy.title')} />
        </Row>
        <View className="gap-2 pr-3.5 pb-3.5 pl-[66px]">
          <Text size="detail" color="muted">
            {t('settings.privacy.home')}
          </Text>
          <Text size="detail" color="muted">
            {t('settings.privacy.plans')}
          </Text>
        </View>
      </View>
    </RowCard>
  );
}
