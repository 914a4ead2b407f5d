import { expect } from '@playwright/test';
import { test } from '../appDriver';

test('calculates maxHr and the zones for age 60', async ({ app, page }) => {
  await app.launchNewInstall();
  await app.pressControl('I understand');
  await app.fillField('Birth year', '1967');
  await app.pressControl('Continue');
  await app.expectText('Pick your zone');
  await app.pressControl('Continue');
  await app.pressControl('Finish setup');

  await app.pressControl('Settings', 'tab');
  await expect(page.getByRole('button', { name: /^Profile/ })).toContainText('166');
  await expect(page.getByRole('button', { name: /^Target zone/ })).toContainText('2 · 100–116');

  await app.pressControl(/^Target zone/);
  await expect(page.getByRole('radio', { name: /^Zone 1/ })).toContainText('83–100');
});
