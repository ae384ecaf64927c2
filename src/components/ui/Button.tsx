import { ActivityIndicator, Pressable, View } from 'react-native';
import { tv } from 'tailwind-variants/lite';

import { Icon, type IconName } from './Icon';
import { usePalette } from './palette';
import { Text } from './Text';

const LABEL_COLORS = {
  primary: 'accent-ink',
  soft: 'accent-strong',
  neutral: 'ink',
  card: 'ink',
  danger: 'white',
  plain: 'accent-strong',
  disabled: 'muted',
} as const;

const getButtonClasses = tv({
  // The touch target is at least 44 pt even where the visible pill is smaller.
  slots: {
    target: 'min-h-11 min-w-11 justify-center active:opacity-60',
    pill: 'items-center justify-center rounded-full',
  },
  variants: {
    variant: {
      primary: { pill: 'bg-accent' },
      soft: { pill: 'bg-accent-soft' },
      neutral: { pill: 'bg-fill' },
      card: { pill: 'bg-card' },
      danger: { pill: 'bg-danger' },
      plain: {},
      disabled: { pill: 'bg-selection' },
    },
    size: {
      small: { pill: 'min-h-[34px] px-3 py-1' },
      large: { pill: 'min-h-[52px] px-5 py-2' },
    },
  },
});

export type ButtonProps = {
  label: string;
  onPress(): void;
  variant?: Exclude<keyof typeof LABEL_COLORS, 'disabled'>;
  size?: 'small' | 'large';
  icon?: IconName;
  accessibilityLabel?: string;
  isPending?: boolean;
  isDisabled?: boolean;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  accessibilityLabel = label,
  isPending = false,
  isDisabled = false,
  className,
}: ButtonProps) {
  const palette = usePalette();
  const shownVariant = isDisabled ? 'disabled' : variant;
  const classes = getButtonClasses({ variant: shownVariant, size });
  const color = LABEL_COLORS[shownVariant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      className={classes.target({ className })}
    >
      <View className={classes.pill()}>
        <View className="flex-row items-center gap-2" style={isPending && { opacity: 0 }}>
          {icon && <Icon name={icon} size={size === 'small' ? 16 : 20} color={color} />}
          <Text
            size={size === 'small' ? 'detail' : 'row'}
            weight="semibold"
            color={color}
            className="shrink text-center"
          >
            {label}
          </Text>
        </View>
        {isPending && <ActivityIndicator color={palette[color]} className="absolute" />}
      </View>
    </Pressable>
  );
}
