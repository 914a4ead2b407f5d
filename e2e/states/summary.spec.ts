import type { AppDriver } from '../appDriver';
import { defineScreenState } from '../screenState';

async function recordRide(app: AppDriver, secInZone: number) {
  await app.startRide();
  await app.sendBpm(92, 372);
  await app.sendBpm(109, secInZone);
  await app.sendBpm(118, 175);
  await app.sendBpm(126, 313);
  await app.sendBpm(138, 107);
}

async function openSummary(app: AppDriver, secInZone = 500) {
  await app.launchConfigured();
  await recordRide(app, secInZone);
  await app.endRide();
}

defineScreenState('summary--goal-met', async (app) => {
  await openSummary(app, 1390);
  await app.expectText('Goal reached');
});

defineScreenState('summary--goal-not-met', async (app) => {
  await openSummary(app);
  await app.expectText('Ride done');
});

defineScreenState('summary--short-ride', async (app) => {
  await app.launchConfigured();
  await app.startRide();
  await app.sendBpm(80, 25);
  await app.endRide();
  await app.expectText('Discard this short ride?');
});

defineScreenState('summary--no-distance', async (app) => {
  await app.launchConfigured();
  await app.runInApp(({ ports }) => (ports.locationSource.access = 'denied'));
  await recordRide(app, 4000);
  await app.endRide();
  await app.expectText('—');
});

defineScreenState('summary--no-heart-rate', async (app) => {
  await app.launchConfigured();
  await app.startRide();
  await app.advanceTime(700);
  await app.endRide();
  await app.expectText(/^No heart rate/);
});

defineScreenState('summary--discard-confirmation', async (app) => {
  await openSummary(app);
  await app.pressControl('Discard');
  await app.expectText('Discard this ride?');
});

defineScreenState('summary--save-failure', async (app) => {
  await openSummary(app);
  await app.runInApp((environment) => environment.setDiskFull(true));
  await app.pressControl('Save ride');
  await app.expectText(/^We couldn’t save your ride/);
});

defineScreenState('launch--interrupted-ride', async (app) => {
  await app.launchConfigured();
  await recordRide(app, 500);
  await app.reloadPage();
  await app.expectText('Your ride is still here');
});
