import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** Undefined leaves Playwright to use a browser of its own, or to say how to get one. */
export const chromiumPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) => CHROMIUM_NAMES.map((name) => join(folder, name)))
  .find((path) => existsSync(path));

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: 'ko-KR' };

const GESTURES = 'reels-pager.spec.ts';

export default defineConfig({
  testDir: 'scripts/qa/e2e',
  tsconfig: 'tsconfig.server.json',
  forbidOnly: Boolean(process.env.CI),
  workers: '100%',
  fullyParallel: true,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  projects: [
    { name: 'screens', testIgnore: GESTURES },
    // On a busy processor Chromium drops a flick, so these have the machine to themselves.
    { name: 'gestures', testMatch: GESTURES, workers: 1, dependencies: ['screens'] },
  ],
  use: {
    ...PHONE,
    // Far from Korea, so that a time shown in the device's zone is caught.
    timezoneId: 'America/Los_Angeles',
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath },
  },
});
