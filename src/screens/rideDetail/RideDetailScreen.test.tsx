import { fireEvent, screen } from '@testing-library/react-native';
import { buildHrSamples, buildRide } from '../../../test/builders';
import { openPath, pressControl, renderApp } from '../../../test/renderApp';
import { createConfiguredDevice } from '../../../test/testDevice';
import type { Ride } from '../../domain/ride';

const RIDE_ID = 'ride-1';

/** Opens a ride of 280 s: 104 bpm, a pause from 100 s to 140 s, no signal, and 125 bpm from 200 s. */
async function openRide(overrides: Partial<Ride> = {}, profile = { healthSaveOn: true }) {
  const device = await createConfiguredDevice({ profile });
  const pauses = [{ startSec: 100, endSec: 140 }];
  const hrSamples = [
    ...buildHrSamples({ durationSec: 100, bpm: 104 }),
    ...buildHrSamples({ startSec: 200, durationSec: 81, bpm: 125 }),
  ];
  const ride = buildRide({ id: RIDE_ID, movingSec: 280, pauses, ...overrides });
  device.rideRepository.insertRide(ride, { hrSamples, locationSamples: [] });
  await renderApp(device);
  await openPath(`/rides/${RIDE_ID}`);
  return device;
}

describe('chart', () => {
  /** Without a layout event the plot is 280 wide, so `x` equals the second of the ride. */
  function fireTouchEvent(eventName: string, x: number) {
    const nativeEvent = { locationX: x, pageX: x + 38 };
    fireEvent(screen.getByTestId('chart-scrubber'), eventName, { nativeEvent });
  }

  test('has a text summary', async () => {
    await openRide({ secInTarget: 95, secLow: 0, secHigh: 75 });

    const expectedSummary =
      'Heart rate from 104 to 125 bpm, 1 minute in your zone, 0 minutes below, 1 minute above, 1 pause';
    expect(screen.getByLabelText(expectedSummary)).toBeVisible();
  });

  test.each([
    [50, '104 bpm'],
    [120, 'Paused'],
    [170, 'No signal'],
    [250, '125 bpm'],
  ])('a touch at %i s shows "%s"', async (rideSec, expectedText) => {
    await openRide();

    fireTouchEvent('responderGrant', rideSec);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('stops at the end of the ride when a drag leaves the plot', async () => {
    await openRide();
    fireTouchEvent('responderGrant', 50);

    fireTouchEvent('responderMove', 400);

    expect(screen.getByText('After 4:40')).toBeVisible();
  });

  test('closes the readout when the touch turns into a scroll', async () => {
    await openRide();
    fireTouchEvent('responderGrant', 50);

    fireTouchEvent('responderTerminate', 50);

    expect(screen.getByLabelText('Avg bpm, 108')).toBeVisible();
  });

  test('is replaced by a message for a ride without samples', async () => {
    const ride = buildRide({ avgHr: null, maxHr: null });
    await renderApp(await createConfiguredDevice({ rides: [ride] }));

    await openPath(`/rides/${ride.id}`);

    expect(screen.getByText('No heart rate to chart')).toBeVisible();
  });
});

describe('health store', () => {
  test.each([
    ['off', 'Send now'],
    ['saved', 'Send again'],
    ['failed', 'Try again'],
  ] as const)(
    'writes a ride whose state is %p after pressing %p',
    async (healthSyncState, label) => {
      const device = await openRide({ healthSyncState });

      await pressControl(label);

      expect(screen.getByText(/^Saved to /)).toBeVisible();
      expect(device.healthStore.savedWorkouts).toMatchObject([{ rideId: RIDE_ID }]);
    },
  );

  test('offers no sending while healthSaveOn is false', async () => {
    await openRide({}, { healthSaveOn: false });

    expect(screen.queryByRole('button', { name: 'Send now' })).toBeNull();
  });

  test("opens the store's settings after a denial", async () => {
    const device = await openRide({ healthSyncState: 'failed', healthSyncError: 'denied' });

    await pressControl(`Open ${device.healthStore.displayName}`);

    expect(device.systemSettings.openedPages).toEqual(['health']);
  });

  test('shows a re-send that a full disk prevented', async () => {
    const device = await openRide();
    device.setDiskFull(true);

    await pressControl('Send now');

    expect(screen.getByText(/couldn’t send this ride/)).toBeVisible();
  });
});

describe('sharing', () => {
  test('shares a TCX file', async () => {
    const device = await openRide();

    await pressControl('Share this ride');

    expect(device.fileSharing.sharedFiles).toMatchObject([
      { name: 'ride-20270513-080000.tcx', format: 'tcx' },
    ]);
  });

  test('says that the file contains the route', async () => {
    await openRide();

    expect(screen.getByText(/contains your route/)).toBeVisible();
  });

  test('shows a failed write', async () => {
    const device = await openRide();
    device.fileSharing.isFailing = true;

    await pressControl('Share this ride');

    expect(screen.getByText(/couldn’t share this ride/)).toBeVisible();
  });
});

describe('deletion', () => {
  test('says that the health store keeps its copy', async () => {
    await openRide({ healthSyncState: 'saved' });

    await pressControl('Delete ride');

    expect(screen.getByText(/that copy stays there/)).toBeVisible();
  });

  test('keeps the ride on cancel', async () => {
    const device = await openRide();
    await pressControl('Delete ride');

    await pressControl('Keep ride');

    expect(device.rideRepository.countSavedRides()).toBe(1);
  });

  test('removes the sample rows', async () => {
    const device = await openRide();
    await pressControl('Delete ride');

    await pressControl('Delete');

    expect(device.client.exec('SELECT * FROM hr_samples')).toEqual([]);
  });

  test('shows a failure', async () => {
    const device = await openRide();
    device.setDiskFull(true);
    await pressControl('Delete ride');

    await pressControl('Delete');

    expect(screen.getByText(/couldn’t delete this ride/)).toBeVisible();
  });
});

test('navigates to History from an unknown rideId', async () => {
  await renderApp(await createConfiguredDevice());
  await openPath('/rides/unknown');

  await pressControl('Go to History');

  expect(screen.getByRole('heading', { name: 'History' })).toBeVisible();
});
