import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../test/renderApp';
import type { TestDevice } from '../../../test/testDevice';
import { startTestRide, type TestRide } from '../../../test/testRide';

function startRideAt(isoTime: string, utcOffsetMin: number) {
  return startTestRide({ epochMs: Date.parse(isoTime), utcOffsetMin });
}

/** Rides for 130 s, of which 2 whole minutes count as in the zone. */
async function completeRide(ride: TestRide) {
  await ride.sendBpm(108, 130);
  ride.recorder.endRide();
  ride.recorder.saveRide('');
}

async function relaunchIntoHistory(device: TestDevice) {
  const app = await renderApp(await device.killProcess());
  await pressControl('History', 'tab');
  return app;
}

test('assigns a ride across midnight to the date of its start', async () => {
  const ride = await startRideAt('2027-05-12T23:59:00-07:00', -420);
  await completeRide(ride);

  await relaunchIntoHistory(ride.device);

  expect(screen.getByLabelText(/^Wednesday,? 12 May: 1 ride, 2 minutes in zone 2$/)).toBeVisible();
});

test('starts a new week at midnight between Sunday and Monday', async () => {
  const ride = await startRideAt('2027-05-16T23:57:45Z', 0);
  await completeRide(ride);
  const app = await relaunchIntoHistory(ride.device);

  await app.advanceTime(5);

  expect(screen.getByLabelText(/oldest first: 0, 0, 0, 0, 0, 0, 2, 0$/)).toBeVisible();
});

test('keeps the week from Monday across New Year', async () => {
  const ride = await startRideAt('2026-12-31T23:59:00Z', 0);
  await completeRide(ride);

  await relaunchIntoHistory(ride.device);

  expect(screen.getByLabelText(/by day, 28 Dec – 3 Jan 2027: 1 ride/)).toBeVisible();
});

test('keeps the start time and duration when daylight saving begins during a ride', async () => {
  const ride = await startRideAt('2027-03-28T01:59:59+01:00', 60);
  ride.device.clock.setUtcOffsetMin(120);
  await completeRide(ride);

  await relaunchIntoHistory(ride.device);

  expect(screen.getByText(/^0?1:59 · 2 min/)).toBeVisible();
});

test('keeps the date and start time of a ride after a change of time zone', async () => {
  const ride = await startRideAt('2027-05-12T22:30:00-07:00', -420);
  await completeRide(ride);
  ride.device.clock.setUtcOffsetMin(540);

  await relaunchIntoHistory(ride.device);

  expect(screen.getByRole('button', { name: /^22:30 · / })).toHaveTextContent(
    /^Wednesday,? 12 May/,
  );
});

test('keeps the minutes in zone after the target zone and the goal change', async () => {
  const ride = await startTestRide();
  await completeRide(ride);
  ride.services.riderProfile.updateProfile({ targetZone: 4, dailyGoalMin: 60 });

  await relaunchIntoHistory(ride.device);

  expect(screen.getByLabelText('10 May – 16 May: 2 minutes in your zone')).toBeVisible();
});

test('keeps the target band of a ride after the zones change', async () => {
  const ride = await startTestRide();
  await completeRide(ride);
  ride.services.riderProfile.updateProfile({ maxHrOverride: 200 });
  await relaunchIntoHistory(ride.device);

  await pressControl(/9:00 · 2 min/);

  expect(screen.getByText('Your zone, 100–116')).toBeVisible();
});
