import { screen } from '@testing-library/react-native';
import { openPath, pressControl, renderApp } from '../../../test/renderApp';
import { createConfiguredDevice } from '../../../test/testDevice';
import type { WatchStatus } from '../../domain/sensor';

async function openWatchSetup(status: Partial<WatchStatus> = {}) {
  const app = await renderApp(await createConfiguredDevice({ platform: 'ios' }));
  app.device.watch.connection.setStatus(status);
  app.device.watch.source.setBpm(112);
  await openPath('/sensors');
  await pressControl(/^Watch/);
  return app;
}

async function completeWatchSetup() {
  const app = await openWatchSetup();
  await pressControl('Open the watch app');
  await app.advanceTime(1);
  return app;
}

function countDoneSteps() {
  return screen.queryAllByLabelText(/^Step \d, done/).length;
}

test.each([
  [0, { isAppInstalled: false }],
  [1, { isReachable: false }],
  [2, { isReachable: true }],
])('marks %i steps done for %j', async (expectedCount, status) => {
  await openWatchSetup(status);

  expect(countDoneSteps()).toBe(expectedCount);
});

test('directs the rider to the watch after "Open the watch app"', async () => {
  await openWatchSetup();

  await pressControl('Open the watch app');

  expect(screen.getByText('Now look at your watch')).toBeVisible();
});

test('marks all 4 steps done on the first reading', async () => {
  await completeWatchSetup();

  expect(countDoneSteps()).toBe(4);
});

test('shows the cause when no watch is paired', async () => {
  await openWatchSetup({ isPaired: false });

  expect(screen.getByText(/^No Apple Watch is paired/)).toBeVisible();
});

test('shows help for the current step after 30 s', async () => {
  const app = await openWatchSetup({ isAppInstalled: false });

  await app.advanceTime(30);

  expect(screen.getByText(/scroll down to Available Apps/)).toBeVisible();
});

test('keeps the watch as the preferred sensor after a relaunch', async () => {
  const app = await completeWatchSetup();

  await app.killAndRelaunch();

  expect(screen.getByRole('button', { name: /^Apple Watch, / })).toBeVisible();
});

test('stops the workout on "Done"', async () => {
  const app = await completeWatchSetup();

  await pressControl('Done');

  expect(app.device.watch.connection.isWorkoutRunning).toBe(false);
});

test('redirects to the broadcast steps on Android', async () => {
  await renderApp(await createConfiguredDevice({ platform: 'android' }));

  await openPath('/watch-setup');

  expect(screen.getByRole('heading', { name: 'Use your watch' })).toBeVisible();
});
