import { expect } from '@playwright/test';
import { test } from '../appDriver';

test.beforeEach(async ({ app }) => {
  await app.launchConfigured();
  await app.startRide();
  await app.sendBpm(108, 127);
  await app.reloadPage();
});

test('saves the partial ride after a reload', async ({ app }) => {
  await app.pressControl('Save ride');

  expect(await app.listSavedRides()).toMatchObject([{ movingSec: 120, avgHr: 108 }]);
});

test('discards the partial ride after a reload', async ({ app }) => {
  await app.pressControl('Discard');
  await app.pressControl('Discard ride');

  await app.expectText('Start ride');
  expect(await app.listSavedRides()).toEqual([]);
});
