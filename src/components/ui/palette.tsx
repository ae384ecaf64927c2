import { zipObject } from 'es-toolkit';
import { createContext, type PropsWithChildren, use } from 'react';
import { useCSSVariable } from 'uniwind';

const COLOR_NAMES = [
  'background',
  'glow-left',
  'glow-right',
  'card',
  'raised',
  'sheet',
  'separator',
  'fill',
  'track',
  'glass',
  'glass-edge',
  'selection',
  'tab-selected',
  'ink',
  'muted',
  'accent-soft',
  'accent-strong',
  'on-soft',
  'on',
  'error-soft',
  'error',
  'info-soft',
  'info',
  'warning-soft',
  'warning',
  'accent',
  'accent-ink',
  'switch',
  'danger',
  'white',
  'scrim',
  'lamp',
  'lamp-light',
  'lamp-ink',
  'cool',
  'warm',
  'sky-top',
  'sky-middle',
  'sky-horizon',
  'sky-ground',
  'sky-window',
  'marker-off',
  'marker-soon',
  'marker-removed',
] as const;

const OPACITY_NAMES = ['glow-left-opacity', 'glow-right-opacity'] as const;

const TOKEN_NAMES = [...COLOR_NAMES, ...OPACITY_NAMES];
const VARIABLE_NAMES = [
  ...COLOR_NAMES.map((name) => `--color-${name}`),
  ...OPACITY_NAMES.map((name) => `--${name}`),
];

export type ColorName = (typeof COLOR_NAMES)[number];
type Palette = Record<(typeof TOKEN_NAMES)[number], string>;

const PaletteContext = createContext({} as Palette);

export function PaletteProvider({ children }: PropsWithChildren) {
  const values = useCSSVariable(VARIABLE_NAMES);
  const palette = zipObject(TOKEN_NAMES, values.map(String));
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

/** Returns the colours of `global.css` for props that take no class name, such as SVG fills. */
export function usePalette(): Palette {
  return use(PaletteContext);
}
