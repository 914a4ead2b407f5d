import { expect } from '@playwright/test';
import { test } from '../appDriver';

test('saves a ride with heart rate and a dash for distance', async ({ app, page }) => {
  await app.launchConfigured();
  await app.runInApp(({ ports }) => (ports.locationSource.access = 'denied'));
  await app.startRide();
  await app.sendBpm(108, 120);
  await app.endRide();
  await expect(page.getByLabel(/^Distance/)).toHaveText('Distance—');

  await app.pressControl('Save ride');

  expect(await app.listSavedRides()).toMatchObject([{ avgHr: 108, distanceM: null }]);
});
