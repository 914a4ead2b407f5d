import { expect } from '@playwright/test';
import { buildRide } from '../../test/builders';
import { test } from '../appDriver';

test('empties the list and the weekly chart when the only ride is deleted', async ({
  app,
  page,
}) => {
  await app.launchConfigured({ rides: [{ ride: buildRide() }] });
  await app.pressControl('History', 'tab');
  await expect(page.getByRole('img', { name: /0, 0, 0, 0, 0, 0, 0, 20$/ })).toBeVisible();

  await app.pressControl(/30 min · 9\.0 km/);
  await app.pressControl('Delete ride');
  await app.pressControl('Delete');

  await app.expectText('No rides yet — start your first ride');
  await expect(page.getByRole('img', { name: /0, 0, 0, 0, 0, 0, 0, 0$/ })).toBeVisible();
});
