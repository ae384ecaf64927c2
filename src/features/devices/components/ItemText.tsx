import { HighlightedText } from '@/components/HighlightedText';
import type { DeviceListItem } from '@/domain/devices/types';

type Props = { item: DeviceListItem; query: string };

export function ItemName({ item, query }: Props) {
  return (
    <HighlightedText
      text={item.name}
      query={query}
      searchText={item.searchText}
      weight="semibold"
      numberOfLines={2}
    />
  );
}

/** A room or accessory name under the name of item. */
export function ItemDetail({ item, query, text }: Props & { text: string | undefined }) {
  if (!text) return null;
  return (
    <HighlightedText
      text={text}
      query={query}
      searchText={item.searchText}
      size="detail"
      color="muted"
      numberOfLines={1}
      className="shrink"
    />
  );
}
