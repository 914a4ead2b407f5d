import { expect } from '@playwright/test';
import { buildProfile, TEST_STRAP } from '../test/builders';
import { test } from './appDriver';

test.use({ viewport: { width: 1280, height: 900 } });

test('keeps Ride in portrait inside the phone frame of a wide window', async ({ app, page }) => {
  const seed = { profile: buildProfile(), sensor: TEST_STRAP, historyWeekCount: 0, rides: [] };
  await page.addInitScript((devOptions) => (globalThis.devOptions = devOptions), { seed });
  await page.goto('/');
  await app.waitForEnvironment();

  await app.startRide();

  // The frame's width of 390, less two margins of 20.
  await expect(page.getByLabel(/Target zone 2/)).toHaveCSS('width', '350px');
});
