import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../test/renderApp';
import { createConfiguredDevice } from '../../../test/testDevice';

async function openBroadcastSteps(platform: 'ios' | 'android') {
  const device = await createConfiguredDevice({ platform, sensor: null });
  device.strapScanner.setAccess('undetermined');
  device.strapScanner.nearbyStraps = [{ id: 'fenix', name: 'fenix 7', rssiDbm: -50 }];
  const app = await renderApp(device);
  await pressControl('Start ride');
  await pressControl(/^Watch/);
  if (platform === 'ios') await pressControl('Other watches');
  return app;
}

test("shows a brand's steps when its row is pressed", async () => {
  await openBroadcastSteps('android');

  await pressControl(/^Garmin/);

  expect(screen.getByText('Choose Wrist Heart Rate, then Broadcast Heart Rate.')).toBeVisible();
});

test.each([
  ['android', 1],
  ['ios', 0],
] as const)('on %s lists Apple Watch as unsupported %i times', async (platform, expectedCount) => {
  await openBroadcastSteps(platform);

  expect(screen.queryAllByText('It only works with an iPhone.')).toHaveLength(expectedCount);
});

test.each(['android', 'ios'] as const)(
  'leads through the scan to "Start ride" on %s',
  async (platform) => {
    const app = await openBroadcastSteps(platform);

    await pressControl('Find my watch');
    await app.advanceTime(1);
    await pressControl(/^fenix 7/);
    await app.advanceTime(1);

    expect(screen.getByRole('button', { name: 'Start ride' })).toBeVisible();
  },
);
