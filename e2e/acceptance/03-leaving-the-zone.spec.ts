import { expect } from '@playwright/test';
import { test } from '../appDriver';

test('shows and plays high after 5 s at 120 bpm with a target of 83–100', async ({ app, page }) => {
  await app.launchConfigured({ profile: { targetZone: 1 } });
  await app.startRide();
  await app.sendBpm(120, 1);

  await app.advanceTime(5);

  await expect(page.getByTestId('ride-background')).toHaveCSS(
    'background-color',
    'rgb(176, 22, 15)',
  );
  await app.expectText('High');
  await app.expectText('+20 bpm');
  expect(await app.listCueKinds()).toEqual(['high']);
});
