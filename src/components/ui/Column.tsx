import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { cx } from 'tailwind-variants/lite';

/** Applies the screen margin, and centres the content in a column on wide screens. */
export function Column({ className, children }: PropsWithChildren<{ className?: string }>) {
  return <View className={cx('w-full max-w-column self-center px-4', className)}>{children}</View>;
}
