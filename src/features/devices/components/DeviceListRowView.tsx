import { CardSegment } from '@/components/ui/Card';

import type { DeviceListRow } from '../buildDeviceRows';
import { DeviceRow } from './DeviceRow';
import { ListSectionHeader } from './ListSectionHeader';
import { ProblemRow } from './ProblemRow';
import { SceneRow } from './SceneRow';
import { SocketRow, StripRow } from './StripRow';

type Props = {
  row: DeviceListRow;
  query: string;
  onSetExpanded(stripId: string, isExpanded: boolean): void;
};

function renderContent({ row, query, onSetExpanded }: Props) {
  switch (row.type) {
    case 'header':
      return <ListSectionHeader title={row.title} items={query === '' ? row.items : []} />;
    case 'device':
      return <DeviceRow item={row.item} query={query} />;
    case 'strip':
      return (
        <StripRow
          item={row.item}
          query={query}
          hasSocketRows={row.isExpanded}
          onSetExpanded={(isExpanded) => onSetExpanded(row.item.id, isExpanded)}
        />
      );
    case 'socket':
      return <SocketRow item={row.item} query={query} endpoint={row.endpoint} />;
    case 'scene':
      return <SceneRow item={row.item} query={query} />;
    case 'problem':
      return <ProblemRow item={row.item} query={query} />;
  }
}

export function DeviceListRowView(props: Props) {
  const { row } = props;
  const content = renderContent(props);
  if (row.type === 'header') return content;
  return (
    <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
      {content}
    </CardSegment>
  );
}
