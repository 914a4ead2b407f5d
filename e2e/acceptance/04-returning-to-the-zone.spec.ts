import { expect } from '@playwright/test';
import { test } from '../appDriver';

test.beforeEach(async ({ app }) => {
  await app.launchConfigured({ profile: { targetZone: 1 } });
  await app.startRide();
  await app.sendBpm(120, 6);
  await app.sendBpm(99, 1);
});

test('stays high for the first 4 s at 99 bpm', async ({ app }) => {
  await app.advanceTime(4);

  await app.expectText('0:11');
  await app.expectText('High');
});

test('turns green with one return cue after 5 s at 99 bpm', async ({ app, page }) => {
  await app.advanceTime(5);

  await expect(page.getByTestId('ride-background')).toHaveCSS(
    'background-color',
    'rgb(69, 222, 136)',
  );
  expect(await app.listCueKinds()).toEqual(['high', 'inZone']);
});
