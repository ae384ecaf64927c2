import { Column } from '@/components/ui/Column';
import { SearchField } from '@/components/ui/SearchField';
import { isPlaceable } from '@/domain/plans/listPlaceableDevices';
import { useSnapshot } from '@/state/hooks';
import { t } from '@/translations';

const MIN_SEARCHABLE_COUNT = 10;

type Props = { query: string; onChangeQuery(query: string): void };

export function DeviceSearch({ query, onChangeQuery }: Props) {
  const { endpoints } = useSnapshot();
  if (endpoints.filter(isPlaceable).length < MIN_SEARCHABLE_COUNT) return null;
  return (
    <Column>
      <SearchField
        value={query}
        onChangeText={onChangeQuery}
        placeholder={t('plans.editor.search')}
      />
    </Column>
  );
}
