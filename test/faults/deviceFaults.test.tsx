import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressControl, renderApp, settleUi } from '../renderApp';
import { endRide, listCueKinds, renderRide } from '../rideActions';
import { createConfiguredDevice, type TestDevice } from '../testDevice';

/** Both presses arrive before the next render. */
async function pressTwice(name: string) {
  const button = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await settleUi();
}

describe.each([
  {
    fault: 'a full disk',
    injectFault: (device: TestDevice) => device.setDiskFull(true),
    expectedMessage: /^Can’t save right now/,
  },
  {
    fault: 'a revoked location permission',
    injectFault: (device: TestDevice) => device.locationSource.revokeAccess(),
    expectedMessage: /^Allow location/,
  },
])('after $fault during a ride', ({ injectFault, expectedMessage }) => {
  async function sendHighBpmAfterFault() {
    const app = await renderRide();
    await app.sendBpm(108, 20);
    injectFault(app.device);
    await app.sendBpm(130, 12);
    return app;
  }

  test('tells the rider', async () => {
    await sendHighBpmAfterFault();

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test('keeps coaching', async () => {
    expect(listCueKinds(await sendHighBpmAfterFault())).toEqual(['high']);
  });
});

test('tells the rider when a cue fails to play', async () => {
  const app = await renderRide();
  app.device.audioOutput.isFailing = true;

  await app.sendBpm(130, 8);

  expect(screen.getByText(/^Cues may not be playing/)).toBeVisible();
});

test('tells the rider when the background session does not start', async () => {
  const app = await renderApp(await createConfiguredDevice());
  app.device.backgroundSession.isFailing = true;

  await pressControl('Start ride');
  await app.advanceTime(1);

  expect(screen.getByText(/^Keep the screen on/)).toBeVisible();
});

test('starts one ride after a double tap on Start', async () => {
  const { device } = await renderApp(await createConfiguredDevice());

  await pressTwice('Start ride');

  expect(device.client.exec('SELECT status FROM rides')[0].values).toEqual([['recording']]);
});

test('saves one ride after a double tap on Save', async () => {
  const app = await renderRide({ profile: { healthSaveOn: true } });
  await app.sendBpm(108, 60);
  await endRide();

  await pressTwice('Save ride');

  expect(app.device.rideRepository.listSavedRides()).toMatchObject([{ healthSyncAttemptCount: 1 }]);
});
