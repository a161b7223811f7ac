import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const LARGE_PHONE = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20 } };

function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap((directory) =>
        ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
      )
      .find((candidate) => existsSync(candidate))
  );
}

export default defineConfig({
  globalSetup: './support/browser/startPreview.ts',
  outputDir: '../test-results',
  reporter: 'list',
  workers: 1,
  // The first test also waits for Metro to build the bundle.
  timeout: 400_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: LARGE_PHONE.viewport,
    locale: 'en-GB',
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    ...[LARGE_PHONE, SMALL_PHONE].map((phone) => ({
      name: `phone-${phone.viewport.width}`,
      testDir: 'screenshots',
      use: { ...phone, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    })),
  ],
});
