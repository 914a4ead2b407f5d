import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { pressControl, type RenderedApp } from '../renderApp';
import { endRide, listCueKinds, renderRide } from '../rideActions';

async function sendWatchBpm(app: RenderedApp, bpm: number | null, durationSec: number) {
  app.device.watch.source.setBpm(bpm);
  await app.advanceTime(durationSec);
}

/** Goes from "Start ride" without a sensor to the watch's first message. */
async function completeWatchSetup() {
  const app = await renderRide({ platform: 'ios', sensor: null });
  await pressControl(/^Watch/);
  app.device.watch.connection.isWorkoutRunning = true;
  await sendWatchBpm(app, 112, 1);
  return app;
}

/** Passes the permission screen, as a first ride does. */
async function startFirstRide(app: RenderedApp) {
  app.device.locationSource.access = 'undetermined';
  await pressControl('Start ride');
  await pressControl('Continue');
}

test('shows the live check on the first message', async () => {
  await completeWatchSetup();

  expect(screen.getByText('Receiving 112 bpm')).toBeVisible();
});

test('records a ride from Watch setup to Summary', async () => {
  const app = await completeWatchSetup();
  await startFirstRide(app);

  // In zone from second 5.
  await sendWatchBpm(app, 112, 125);
  await endRide();

  expect(screen.getByLabelText('2:00 in your zone')).toBeVisible();
  expect(app.device.rideRepository.findUnsavedRide()).toMatchObject({
    sensorKind: 'watch',
    avgHr: 112,
  });
});

test('does not stop the workout between Watch setup and the ride', async () => {
  const app = await completeWatchSetup();
  const stopWorkout = jest.spyOn(app.device.watch.connection, 'stopWorkout');

  await startFirstRide(app);

  expect(stopWorkout).not.toHaveBeenCalled();
});

test('leaves no screen under a ride that started from Watch setup', async () => {
  await startFirstRide(await completeWatchSetup());

  expect(router.canGoBack()).toBe(false);
});

test('sends the watch the status that the Ride screen shows', async () => {
  const app = await completeWatchSetup();
  await startFirstRide(app);

  await sendWatchBpm(app, 130, 6);

  expect(screen.getByText('High')).toBeVisible();
  expect(app.device.watch.connection.sentStatuses.at(-1)).toEqual({ state: 'high', title: 'High' });
});

test('plays signalLost 10 s after the last message', async () => {
  const app = await completeWatchSetup();
  await startFirstRide(app);
  await sendWatchBpm(app, 112, 10);

  await sendWatchBpm(app, null, 10);

  expect(listCueKinds(app)).toEqual(['signalLost']);
});
