import { buildRide } from '../../../test/builders';
import { startTestRide } from '../../../test/testRide';

/** Time in zone accrues from second 6, so the goal of 20 minutes is met at second 16. */
function startRideNearGoal(earlierRide = {}) {
  return startTestRide({ rides: [buildRide({ secInTarget: 1190, ...earlierRide })] });
}

test("counts the date's earlier rides toward secToGoal", async () => {
  const ride = await startRideNearGoal();

  await ride.sendBpm(108, 15);

  expect(ride.getSnapshot().secToGoal).toBe(1);
});

test('does not count a ride of the previous date', async () => {
  const ride = await startRideNearGoal({ localDate: '2027-05-12' });

  expect(ride.getSnapshot().secToGoal).toBe(1200);
});

test.each([
  [0, 15],
  [1, 16],
  [1, 60],
])('has shown %i notifications after %i s', async (expectedCount, durationSec) => {
  const { device, sendBpm } = await startRideNearGoal();

  await sendBpm(108, durationSec);

  expect(device.notifier.shownNotifications).toHaveLength(expectedCount);
});

test("plays 'goalMet' in the second in which the goal is met", async () => {
  const ride = await startRideNearGoal();

  await ride.sendBpm(108, 30);

  expect(ride.listCues()).toEqual([[16, 'goalMet']]);
});

test('announces nothing when an earlier ride met the goal', async () => {
  const ride = await startRideNearGoal({ secInTarget: 1200 });

  await ride.sendBpm(108, 30);

  expect([...ride.listCues(), ...ride.device.notifier.shownNotifications]).toEqual([]);
});

test('shows no second notification when a kill makes the ride meet the goal again', async () => {
  const ride = await startRideNearGoal();
  await ride.sendBpm(108, 19);
  const relaunched = await ride.relaunchProcess();

  relaunched.recorder.continueRide();
  await relaunched.sendBpm(108, 30);

  expect(relaunched.device.notifier.shownNotifications).toEqual([]);
});

test('shows the notification on a full disk', async () => {
  const { device, sendBpm } = await startRideNearGoal();
  device.setDiskFull(true);

  await sendBpm(108, 30);

  expect(device.notifier.shownNotifications).toEqual([
    { title: 'Daily goal reached', body: '20 minutes in your zone today. Well done.' },
  ]);
});
