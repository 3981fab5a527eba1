import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  // One more than a small machine's cores, since tests also wait for transitions and timers.
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    launchOptions,
  },
  projects: [
    // A *.screens.ts file visits screens: `e2e` checks each with axe, and `screenshots` also captures it.
    { name: 'e2e', testMatch: /\.(spec|screens)\.ts$/ },
    // A *.capture.ts file visits further states, which only `screenshots` checks and captures.
    { name: 'screenshots', testMatch: /\.(screens|capture)\.ts$/, timeout: 600_000 },
  ],
});
