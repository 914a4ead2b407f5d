import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './scripts/chromium';

const port = Number(process.env.E2E_PORT ?? 8090);

export default defineConfig({
  fullyParallel: true,
  workers: '75%',
  // The first page load waits for Metro to build the bundle.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    {
      name: 'screenshots',
      testDir: 'e2e/states',
      use: { deviceScaleFactor: 2 },
      teardown: 'readme-picture',
    },
    { name: 'readme-picture', testDir: 'e2e', testMatch: 'readmePicture.teardown.ts' },
  ],
  webServer: {
    command: `npm run dev -- --port ${port}`,
    port,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
