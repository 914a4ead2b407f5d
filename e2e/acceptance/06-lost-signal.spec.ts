import { expect } from '@playwright/test';
import { test } from '../appDriver';

test.beforeEach(async ({ app }) => {
  await app.launchConfigured();
  await app.startRide();
  // In zone from second 6 to second 61.
  await app.sendBpm(108, 61);
});

test('turns grey and plays signalLost after 10 s without a sample', async ({ app, page }) => {
  await app.sendBpm(null, 10);

  await expect(page.getByTestId('ride-background')).toHaveCSS(
    'background-color',
    'rgb(69, 75, 80)',
  );
  expect(await app.listCueKinds()).toEqual(['signalLost']);
});

test('adds only the 5 s interval cap to time in zone across a lost signal', async ({
  app,
  page,
}) => {
  await app.sendBpm(null, 120);
  await app.sendBpm(108, 1);

  await expect(page.getByLabel('Time in zone, 1:00')).toBeVisible();
});
