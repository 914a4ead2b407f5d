import { expect } from '@playwright/test';
import { test } from './appDriver';

/** Runs the dev entry as `npm run dev` serves it: real time, the default scenario and the dev panel. */
test('goes from first launch to a saved ride that survives a reload', async ({ app, page }) => {
  await page.goto('/');
  await app.waitForEnvironment();

  // One typed value and nine taps lead to live coaching.
  await app.pressControl('I understand');
  await app.fillField('Birth year', String(new Date().getFullYear() - 60));
  await app.pressControl('Continue');
  await app.expectText('Pick your zone');
  await app.pressControl('Continue');
  await app.pressControl('Finish setup');
  await app.pressControl('Start ride');
  await app.pressControl('Find my strap');
  await app.pressControl(/Polar H10/);
  await app.pressControl('Start ride');
  await app.pressControl('Continue');
  await app.expectText('Warming up');

  await app.pressControl('Dev panel');
  await app.pressControl('10 min');
  await app.pressControl('Dev panel');
  await expect(page.getByLabel(/^Ride time, 10:/)).toBeVisible();
  await app.endRide();
  await app.fillField('Note', 'First ride');
  await app.pressControl('Save ride');
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();

  await app.reloadPage();
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  expect(await app.listSavedRides()).toMatchObject([{ note: 'First ride' }]);
});
