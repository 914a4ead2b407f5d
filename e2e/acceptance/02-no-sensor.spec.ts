import { expect } from '@playwright/test';
import { test } from '../appDriver';

test('opens Sensors and not Ride on "Start ride" without a sensor', async ({ app, page }) => {
  await app.launchConfigured({ sensor: null });

  await app.pressControl('Start ride');

  await expect(page.getByRole('heading', { name: 'Sensors' })).toBeVisible();
  await expect(page.getByText('Hold to end')).toHaveCount(0);
});
