import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { cx } from 'tailwind-variants/lite';

export function Card({ className, children }: PropsWithChildren<{ className?: string }>) {
  return <View className={cx('overflow-hidden rounded-card bg-card', className)}>{children}</View>;
}

export type SegmentPosition = { isFirst: boolean; isLast: boolean };

type SegmentProps = Partial<SegmentPosition> & { hasSeparator?: boolean; className?: string };

/** One row of a card in a virtualized list, where the rows have no common parent to round. */
export function CardSegment({
  isFirst,
  isLast,
  hasSeparator = !isFirst,
  className,
  children,
}: PropsWithChildren<SegmentProps>) {
  return (
    <View
      className={cx(
        'bg-card',
        // FlashList tolerates a height error of one pixel, so a row overlaps the one above by that much.
        isFirst ? 'rounded-t-card' : '-mt-px pt-px',
        isLast && 'mb-3 rounded-b-card',
        className,
      )}
    >
      {hasSeparator && <Separator />}
      {children}
    </View>
  );
}

/** A hairline between rows, inset to the text that follows an icon well. */
export function Separator() {
  return <View className="ml-[66px] h-px bg-separator" />;
}
