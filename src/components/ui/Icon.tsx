import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { type ColorName, usePalette } from './palette';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control or text beside an icon carries its meaning for VoiceOver. */
export function Icon({ name, size = 22, color = 'ink' }: Props) {
  const palette = usePalette();
  return <MaterialCommunityIcons name={name} size={size} color={palette[color]} aria-hidden />;
}
