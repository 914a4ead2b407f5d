import { expect } from '@playwright/test';
import { test } from '../appDriver';

test('keeps the ride and offers a retry when the health permission is revoked', async ({
  app,
  page,
}) => {
  await app.launchConfigured({ profile: { healthSaveOn: true } });
  await app.runInApp(({ ports }) => (ports.healthStore.result = 'denied'));
  await app.pressControl('Start ride');
  await app.sendBpm(108, 120);
  await app.endRide();

  await app.pressControl('Save ride');
  await app.pressControl(/9:00 · 2 min/);

  await app.expectText('Not saved to Apple Health');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeInViewport();
});
