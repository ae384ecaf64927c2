import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium.mjs';

const PORT = 8173;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 393, height: 852 },
    hasTouch: true,
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'tests', testMatch: '*.test.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
    { name: 'benchmark', testMatch: 'interface.benchmark.ts', timeout: 600_000 },
  ],
  webServer: {
    command: `npm run build:preview && sirv dev/build --port ${PORT} --quiet`,
    port: PORT,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
  },
});
