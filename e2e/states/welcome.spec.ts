import { defineScreenState } from '../screenState';

defineScreenState('welcome--first-launch', async (app) => {
  await app.launchNewInstall();
  await app.expectText('Before you start');
});

defineScreenState('health-note--from-welcome', async (app) => {
  await app.launchNewInstall();
  await app.pressControl('Full health note');
  await app.expectText('Chest pain or pressure');
});

defineScreenState('health-note--from-settings', async (app) => {
  await app.launchConfigured({ path: '/settings' });
  await app.pressControl(/^Health note/);
  await app.page.getByText('Your privacy').scrollIntoViewIfNeeded();
  await app.expectText('Your privacy');
});
