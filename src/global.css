/* Tailwind without its browser reset, which React Native has no use for. */
@layer theme, utilities;
@import 'tailwindcss/theme.css' layer(theme);
@import 'tailwindcss/utilities.css' layer(utilities);
@import 'uniwind';

@theme static {
  /* On iOS each weight of Inter is its own family, named by its PostScript name. */
  --font-regular: 'Inter-Regular';
  --font-medium: 'Inter-Medium';
  --font-semibold: 'Inter-SemiBold';
  --font-bold: 'Inter-Bold';
  --font-weight-*: initial;

  --radius-card: 20px;
  --radius-sheet: 28px;

  --shadow-marker-glow: 0 0 22px 14px #facc1566;
  --shadow-thumb: 0 2px 4px #00000033;
  --shadow-floating: 0 6px 24px #0000002b;
  --shadow-glow: 0 0 32px 2px #facc1552;

  --color-accent: #a3e635;
  --color-accent-ink: #1b1b1b;
  --color-switch: #84cc16;
  --color-danger: #dc2626;
  --color-white: #ffffff;
  --color-scrim: #00000073;
  --color-lamp: #facc15;
  --color-lamp-light: #fef08a;
  --color-lamp-ink: #713f12;
  --color-cool: #60a5fa;
  --color-warm: #fb923c;
  --color-sky-top: #1b2150;
  --color-sky-middle: #6c5ba8;
  --color-sky-horizon: #f9b27c;
  --color-sky-ground: #12152f;
  --color-sky-window: #383c66;
  --color-marker-off: #3f3f46;
  --color-marker-soon: #3b82f6;
  --color-marker-removed: #a1a1aa;
}

@layer theme {
  :root {
    @variant light {
      --color-background: #f2f4f8;
      --color-glow-left: #a3e635;
      --glow-left-opacity: 0.42;
      --color-glow-right: #7dc8f5;
      --glow-right-opacity: 0.5;
      --color-card: #ffffff;
      --color-raised: #ffffff;
      --color-sheet: #f2f4f8;
      --color-separator: #eceef2;
      --color-fill: #f0f2f5;
      --color-track: #dfe3ea;
      --color-glass: #ffffffcc;
      --color-glass-edge: #ffffff;
      --color-selection: #1b1b1b12;
      --color-tab-selected: #1b1b1b;
      --color-ink: #1b1b1b;
      --color-muted: #5a616d;
      --color-accent-soft: #e9f9cd;
      --color-accent-strong: #365314;
      --color-on-soft: #fef3c7;
      --color-on: #854d0e;
      --color-error-soft: #fee2e2;
      --color-error: #b91c1c;
      --color-info-soft: #dbeafe;
      --color-info: #1d4ed8;
      --color-warning-soft: #ffedd5;
      --color-warning: #9a3412;
    }

    @variant dark {
      --color-background: #09090b;
      --color-glow-left: #a3e635;
      --glow-left-opacity: 0.2;
      --color-glow-right: #506ee6;
      --glow-right-opacity: 0.26;
      --color-card: #1a1a1d;
      --color-raised: #2a2a2e;
      --color-sheet: #111114;
      --color-separator: #29292d;
      --color-fill: #2a2a2e;
      --color-track: #3a3a40;
      --color-glass: #2a2a2ef2;
      --color-glass-edge: #ffffff24;
      --color-selection: #ffffff1f;
      --color-tab-selected: #a3e635;
      --color-ink: #fafafa;
      --color-muted: #a1a1aa;
      --color-accent-soft: #2b3a14;
      --color-accent-strong: #bef264;
      --color-on-soft: #3d3110;
      --color-on: #fde047;
      --color-error-soft: #421a1a;
      --color-error: #fca5a5;
      --color-info-soft: #172a4d;
      --color-info: #93c5fd;
      --color-warning-soft: #40250f;
      --color-warning: #fdba74;
    }
  }
}
