import { expect } from '@playwright/test';
import type { Profile } from '../../src/domain/profile';
import type { AppDriver } from '../appDriver';
import { defineScreenState } from '../screenState';

async function startRide(app: AppDriver, profile?: Partial<Profile>) {
  await app.launchConfigured({ profile });
  await app.startRide();
}

async function startRideInZone(app: AppDriver, profile?: Partial<Profile>) {
  await startRide(app, profile);
  await app.sendBpm(92, 190);
  await app.sendBpm(108, 866);
}

defineScreenState('ride--permissions', async (app) => {
  await app.launchConfigured();
  await app.runInApp(({ ports }) => (ports.locationSource.access = 'undetermined'));
  await app.pressControl('Start ride');
  await app.expectText('Almost ready to roll');
});

defineScreenState('ride--reading', async (app) => {
  await startRide(app);
  await app.sendBpm(78, 3);
  await app.expectText('Reading');
});

defineScreenState('ride--warming-up', async (app) => {
  await startRide(app);
  await app.sendBpm(81, 40);
  await app.expectText('Warming up');
});

defineScreenState('ride--in-zone', async (app) => {
  await startRideInZone(app);
  await app.expectText('In zone');
});

defineScreenState('ride--high', async (app) => {
  await startRideInZone(app);
  await app.sendBpm(124, 20);
  await app.expectText('High');
});

defineScreenState('ride--low', async (app) => {
  await startRideInZone(app);
  await app.sendBpm(88, 20);
  await app.expectText('Add effort or lower assist');
});

defineScreenState('ride--above-limit', async (app) => {
  await startRideInZone(app, { upperLimitBpm: 135 });
  await app.sendBpm(144, 20);
  await app.expectText('Over limit');
});

defineScreenState('ride--stopped', async (app) => {
  await startRideInZone(app);
  await app.runInApp(({ ports }) => (ports.locationSource.speedMps = 0));
  await app.sendBpm(91, 20);
  await app.expectText('Stopped · still recording');
});

defineScreenState('ride--no-signal', async (app) => {
  await startRideInZone(app);
  await app.runInApp(({ ports }) => {
    ports.strapSource.connectionMode = 'fail';
    ports.strapSource.dropConnection();
  });
  await app.advanceTime(15);
  await app.expectText('No signal');
});

defineScreenState('ride--paused', async (app) => {
  await startRideInZone(app);
  await app.pressControl('Pause');
  await app.sendBpm(94, 20);
  await app.expectText('Paused');
});

defineScreenState('ride--holding-to-end', async (app) => {
  await startRideInZone(app);
  await app.page.getByRole('button', { name: 'Hold to end' }).hover();
  // Stops the hold at 700 ms: its timer never fires, and its animation reads a time that stops.
  await app.page.evaluate(() => {
    const { setTimeout } = globalThis;
    const { now } = Date;
    globalThis.setTimeout = (callback, delayMs) =>
      delayMs > 1000 ? 0 : setTimeout(callback, delayMs);
    const stopAtMs = now() + 700;
    Date.now = () => Math.min(now(), stopAtMs);
  });
  await app.page.mouse.down();
  await app.page.waitForTimeout(700);
  await app.expectText('Hold to end');
});

defineScreenState('ride--no-location', async (app) => {
  await app.launchConfigured();
  await app.runInApp(({ ports }) => (ports.locationSource.access = 'denied'));
  await app.startRide();
  await app.sendBpm(108, 500);
  await app.expectText(/^Allow location/);
});

defineScreenState('ride--muted', async (app) => {
  await startRideInZone(app);
  await app.pressControl('Mute', 'switch');
  await expect(app.page.getByRole('switch', { name: 'Mute' })).toBeChecked();
});

defineScreenState('ride--goal-met', async (app) => {
  await startRideInZone(app, { dailyGoalMin: 10 });
  await app.expectText('Goal reached');
});

defineScreenState('ride--storage-error', async (app) => {
  await startRideInZone(app);
  await app.runInApp((environment) => environment.setDiskFull(true));
  await app.advanceTime(12);
  await app.expectText(/^Can’t save right now/);
});

defineScreenState('ride--ten-hours', async (app) => {
  await startRide(app);
  await app.runInApp(({ ports }) => {
    ports.strapSource.setBpm(108);
    for (let elapsedSec = 0; elapsedSec < 36_500; elapsedSec++) ports.clock.emitTick();
  });
  await app.sendBpm(200, 20);
  await app.expectText('10:08:40');
});

defineScreenState(
  'ride--landscape',
  async (app) => {
    await startRideInZone(app);
    await app.expectText('In zone');
  },
  { isLandscape: true },
);
