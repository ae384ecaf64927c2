import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';

import { type ColorName, usePalette } from './palette';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control or text beside an icon carries its meaning for VoiceOver. */
export const Icon = memo(function Icon({ name, size = 22, color = 'ink' }: Props) {
  const palette = usePalette();
  return <MaterialCommunityIcons name={name} size={size} color={palette[color]} aria-hidden />;
});
