import { defineConfig } from '@playwright/test';

import { createWebServers, findChromium, previewUrl } from './support/environment';

const screenshotOptions = {
  deviceScaleFactor: 1.5,
  // No picture is taken in the middle of an animation.
  contextOptions: { reducedMotion: 'reduce' },
} as const;

export default defineConfig({
  outputDir: '../test-results',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  reporter: 'list',
  webServer: process.env.PREVIEW_URL ? [] : createWebServers(),
  use: {
    baseURL: previewUrl,
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Andorra',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    { name: 'screenshots-en', testDir: 'screenshots', fullyParallel: true, use: screenshotOptions },
    ...['ca', 'es'].map(language => ({
      name: `screenshots-${language}`,
      testDir: 'screenshots',
      fullyParallel: true,
      use: {
        ...screenshotOptions,
        locale: `${language}-ES`,
        viewport: { width: 320, height: 640 },
      },
    })),
  ],
});
