import { defineScreenState } from '../screenState';

defineScreenState('welcome--first-launch', async (app) => {
  await app.launchNewInstall();
  await app.expectText('Before you start');
});

defineScreenState('health-note--from-welcome', async (app) => {
  await app.launchNewInstall();
  await app.pressControl('Read the health note');
  await app.expectText('Chest pain or pressure');
});
