import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect } from 'react';
import { LayoutAnimation } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/components/ui/motion';
import { useAppState } from '@/state/hooks';

import type { TimelineItem } from './buildTimelineItems';

/** Makes the list close the gap smoothly when entries expire. */
export function useExpiryAnimation(listRef: RefObject<FlashListRef<TimelineItem> | null>) {
  const { timeline } = useAppState();
  const prefersReducedMotion = useReducedMotion();

  useEffect(
    () =>
      timeline.store.subscribe(({ nowMs }, { entries: [previousFirstEntry] }) => {
        const hasExpired = previousFirstEntry && previousFirstEntry.timestampMs <= nowMs;
        if (!hasExpired || prefersReducedMotion) return;
        listRef.current?.prepareForLayoutAnimationRender();
        LayoutAnimation.configureNext(
          LayoutAnimation.create(MOTION_DURATION_MS, 'easeOut', 'opacity'),
        );
      }),
    [listRef, prefersReducedMotion, timeline],
  );
}
