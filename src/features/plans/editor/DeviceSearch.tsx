import { Column } from '@/components/ui/Column';
import { SearchField } from '@/components/ui/SearchField';
import { isPlaceable } from '@/domain/plans/listPlaceableDevices';
import { useSnapshot } from '@/state/hooks';
import { t } from '@/translations';

import type { MarkerEditor } from './useMarkerEditor';

const MIN_SEARCHABLE_COUNT = 10;

export function DeviceSearch({ editor }: { editor: MarkerEditor }) {
  const { endpoints } = useSnapshot();
  if (endpoints.filter(isPlaceable).length < MIN_SEARCHABLE_COUNT) return null;
  return (
    <Column>
      <SearchField
        value={editor.query}
        onChangeText={editor.setQuery}
        placeholder={t('plans.editor.search')}
      />
    </Column>
  );
}
