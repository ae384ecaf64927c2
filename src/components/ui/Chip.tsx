import { usePalette } from './palette';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

export function Chip({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const palette = usePalette();
  const { background, foreground } = TONES[tone];
  return (
    <Text
      size="chip"
      weight="semibold"
      color={foreground}
      className="max-w-full rounded-[10px] px-2 py-px"
      style={{ backgroundColor: palette[background] }}
    >
      {label}
    </Text>
  );
}
