import { ActivityIndicator, Pressable } from 'react-native';

import { Disc } from './Disc';
import { Icon, type IconName } from './Icon';
import { usePalette } from './palette';
import { TONES } from './tones';

const VARIANTS = {
  glass: { background: 'glass', foreground: 'ink' },
  primary: { background: 'accent', foreground: 'accent-ink' },
  raised: { background: 'raised', foreground: 'ink' },
  fill: { background: 'fill', foreground: 'ink' },
  soft: TONES.accent,
  neutral: TONES.neutral,
} as const;

type Props = {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: number;
  /** Makes the button a switch for VoiceOver. */
  isChecked?: boolean;
  isPending?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'glass',
  size = 44,
  isChecked,
  isPending = false,
  isDisabled = false,
}: Props) {
  const palette = usePalette();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
      style={isDisabled && { opacity: 0.4 }}
    >
      <Disc size={size} color={background} subjectId={accessibilityLabel}>
        {isPending ? (
          <ActivityIndicator color={palette[foreground]} />
        ) : (
          <Icon name={icon} size={Math.round(size * 0.53)} color={foreground} />
        )}
      </Disc>
    </Pressable>
  );
}
