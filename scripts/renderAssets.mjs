/** Renders each assets/<name>.svg to assets/<name>.png. */
import { chromium } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { findChromium } from './findChromium.mjs';

const ASSETS_URL = new URL('../assets/', import.meta.url);
const IMAGE_SIZE_PX = 1024;

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });

for (const sourceName of readdirSync(ASSETS_URL).filter((name) => name.endsWith('.svg'))) {
  const outputName = sourceName.replace(/\.svg$/, '.png');
  await page.goto(new URL(sourceName, ASSETS_URL).href);
  await page.screenshot({
    path: fileURLToPath(new URL(outputName, ASSETS_URL)),
    omitBackground: true,
  });
  console.log(`Rendered assets/${outputName}`);
}

await browser.close();
