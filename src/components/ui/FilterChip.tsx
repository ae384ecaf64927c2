import { type LayoutChangeEvent, Pressable, View } from 'react-native';
import { cx } from 'tailwind-variants/lite';

import { Text } from './Text';

type Props = {
  label: string;
  count?: number;
  isSelected: boolean;
  onPress(): void;
  onLayout?(event: LayoutChangeEvent): void;
};

export function FilterChip({ label, count, isSelected, onPress, onLayout }: Props) {
  return (
    <Pressable
      role="radio"
      aria-label={count === undefined ? label : `${label}, ${count}`}
      aria-checked={isSelected}
      onPress={onPress}
      onLayout={onLayout}
      className="min-h-11 justify-center active:opacity-60"
    >
      <View
        className={cx(
          'min-h-9 min-w-14 flex-row items-center justify-center gap-1 rounded-full px-3',
          isSelected ? 'bg-ink' : 'bg-card',
        )}
      >
        <Text weight="medium" color={isSelected ? 'card' : 'ink'}>
          {label}
        </Text>
        {count !== undefined && (
          <Text color={isSelected ? 'track' : 'muted'} hasTabularFigures>
            {count}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
