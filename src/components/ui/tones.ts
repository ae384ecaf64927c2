import type { ColorName } from './palette';

/** Pairs of a soft background and the colour that is legible on it. */
export const TONES = {
  neutral: { background: 'fill', foreground: 'muted' },
  accent: { background: 'accent-soft', foreground: 'accent-strong' },
  on: { background: 'on-soft', foreground: 'on' },
  error: { background: 'error-soft', foreground: 'error' },
  info: { background: 'info-soft', foreground: 'info' },
  warning: { background: 'warning-soft', foreground: 'warning' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;
