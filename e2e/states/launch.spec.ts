import { expect } from '@playwright/test';
import { defineScreenState } from '../screenState';

defineScreenState('launch--splash', async (app) => {
  await app.launchNewInstall({ databaseMode: 'pending' });
  await expect(app.page.getByLabel('Loading')).toBeVisible();
});

defineScreenState('launch--database-error', async (app) => {
  await app.launchNewInstall({ databaseMode: 'failOnce' });
  await app.expectText('We can’t open your rides');
});

defineScreenState('launch--unknown-route', async (app) => {
  await app.launchConfigured({ path: '/no-such-page' });
  await app.expectText('Wrong turn');
});
