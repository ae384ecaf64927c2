import type { FlashListRef } from '@shopify/flash-list';
import { minBy } from 'es-toolkit';
import { type RefObject, useRef } from 'react';

import type { TimelineItem } from './buildTimelineItems';

/** Leaves room for the sticky day header above a card that is scrolled to. */
const STICKY_HEADER_HEIGHT = 36;

/** Returns a function that scrolls the list of items to the card nearest to timestampMs. */
export function useScrollToTime(
  listRef: RefObject<FlashListRef<TimelineItem> | null>,
  items: TimelineItem[],
) {
  const targetIndex = useRef(0);

  const scrollToTarget = () =>
    listRef.current?.scrollToIndex({
      index: targetIndex.current,
      animated: true,
      viewOffset: -STICKY_HEADER_HEIGHT,
    });

  return async (timestampMs: number) => {
    const cards = items.filter((item) => item.type === 'cardHeader');
    const nearestCard = minBy(cards, (card) => Math.abs(card.timestampMs - timestampMs));
    if (!nearestCard) return;
    targetIndex.current = items.indexOf(nearestCard);
    // The first scroll uses estimated row heights and measures the rows. The second corrects it.
    await scrollToTarget();
    await scrollToTarget();
  };
}
