import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import type { DeviceListItem } from '@/domain/devices/types';
import { t } from '@/translations';

import { useOnCount } from '../useOnCount';

function OnCount({ items }: { items: DeviceListItem[] }) {
  const count = useOnCount(items.flatMap((item) => (item.type === 'scene' ? [] : item.endpoints)));
  if (count === 0) return null;
  return (
    <Text size="detail" color="muted">
      {t('devices.onCount', { count })}
    </Text>
  );
}

export function ListSectionHeader({ title, items }: { title: string; items: DeviceListItem[] }) {
  return (
    <SectionHeader title={title}>
      <OnCount items={items} />
    </SectionHeader>
  );
}
