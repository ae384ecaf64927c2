import type { FlashListRef } from '@shopify/flash-list';
import { minBy } from 'es-toolkit';
import type { RefObject } from 'react';

import type { TimelineItem } from './buildTimelineItems';

/** Leaves room for the sticky day header above a card that is scrolled to. */
const STICKY_HEADER_HEIGHT = 36;

/** Returns a function that scrolls the list of items to the card nearest to timestampMs. */
export function useScrollToTime(
  listRef: RefObject<FlashListRef<TimelineItem> | null>,
  items: TimelineItem[],
) {
  return async (timestampMs: number) => {
    const cards = items.filter((item) => item.type === 'cardHeader');
    const nearestCard = minBy(cards, (card) => Math.abs(card.timestampMs - timestampMs));
    if (!nearestCard) return;
    await listRef.current?.scrollToIndex({
      index: items.indexOf(nearestCard),
      viewOffset: -STICKY_HEADER_HEIGHT,
      // An animation misses the card, because the rows that it passes are measured on the way.
      animated: false,
    });
  };
}
