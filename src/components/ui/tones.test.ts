import { readFileSync } from 'node:fs';

import { TONES } from './tones';

const MIN_CONTRAST_RATIO = 4.5;

const TEXT_ON_BACKGROUND = [
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ...['background', 'card', 'raised', 'sheet', 'glass'].map((background) => ['muted', background]),
  ...['accent-strong', 'error', 'warning'].map((text) => [text, 'card']),
  ['accent-ink', 'accent'],
  ['accent-ink', 'lamp'],
  ['white', 'danger'],
  ['track', 'ink'],
];

const [sharedCss, lightCss, darkCss] = readFileSync('src/global.css', 'utf8').split('@variant');

/** Returns the WCAG relative luminance of the token with name, over a white floor plan. */
function getLuminance(css, name) {
  const channels = css
    .match(`--color-${name}: #(\\w+);`)[1]
    .match(/../g)
    .map((hexPair) => parseInt(hexPair, 16) / 255);
  const alpha = channels[3] ?? 1;
  const [red, green, blue] = channels
    .slice(0, 3)
    .map((value) => value * alpha + 1 - alpha)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', lightCss],
  ['dark', darkCss],
])('in the %s theme', (_, themeCss) => {
  test.each(TEXT_ON_BACKGROUND)('%s is legible on %s', (...names) => {
    const luminances = names.map((name) => getLuminance(sharedCss + themeCss, name) + 0.05);

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThan(MIN_CONTRAST_RATIO);
  });
});
