import { expect } from '@playwright/test';
import remove from 'lodash/remove';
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

defineScreenState('launch--unexpected-error', async (app) => {
  await app.launchConfigured();
  await app.expectText('Today');
  await app.runInApp(({ getServices }) => {
    getServices().dateFormatter.formatWeekdayDate = () => {
      throw new Error('Simulated render failure');
    };
    getServices().rideHistory.invalidateQueries();
  });
  await app.expectText('Something went wrong');
  // The dev server reports the error in the console and in an overlay.
  remove(app.pageErrors, (message) => message.includes('Simulated render failure'));
  await app.page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
});
