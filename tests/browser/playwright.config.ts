import { defineConfig } from '@playwright/test';

import { findChromium } from '../support/findChromium';
import { BASE_PORT, CHROMIUM_ARGUMENTS } from './support/settings';

export default defineConfig({
  tsconfig: './tsconfig.json',
  globalSetup: './support/startStack.ts',
  outputDir: '../../test-results',
  // The dev clock is shared by all organizations.
  workers: 1,
  timeout: 300_000,
  expect: { timeout: 60_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${BASE_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: CHROMIUM_ARGUMENTS,
    },
  },
  projects: [
    { name: 'journeys', testDir: 'journeys' },
    {
      name: 'screenshots',
      testDir: 'screenshots',
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
