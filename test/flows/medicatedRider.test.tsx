import { screen } from '@testing-library/react-native';
import { createSensorRepository } from '../../src/database/sensorRepository';
import { TEST_EPOCH_MS, TEST_STRAP } from '../builders';
import { fillField, pressControl, renderApp } from '../renderApp';
import { endRide, listCueKinds } from '../rideActions';
import { createTestDevice } from '../testDevice';

/** A new install whose strap and permissions are ready, so that "Start ride" opens Ride. */
async function startMedicatedSetup() {
  const device = await createTestDevice();
  createSensorRepository(device.database).savePreferredSensor(TEST_STRAP, TEST_EPOCH_MS);
  device.strapScanner.setAccess('granted');
  device.locationSource.access = 'granted';
  device.notifier.permission = 'granted';
  const app = await renderApp(device);
  await pressControl('I understand');
  await fillField('Birth year', '1967');
  await pressControl(/^Heart-rate medication/, 'switch');
  return app;
}

async function finishSetupAndStartRide() {
  await pressControl('Continue');
  await pressControl('Finish setup');
  await pressControl('Start ride');
}

describe('with age-based zones of 100–116', () => {
  /** Lasts longer than the warm-up of 5 minutes. */
  async function recordRideAt88Bpm() {
    const app = await startMedicatedSetup();
    await pressControl('Continue');
    await finishSetupAndStartRide();
    await app.sendBpm(88, 320);
    return app;
  }

  test('refers the rider to a doctor in setup', async () => {
    await startMedicatedSetup();

    await pressControl('Continue');

    expect(screen.getByText(/Ask your doctor which range is right for you/)).toBeVisible();
  });

  test('plays no cue under the target', async () => {
    const app = await recordRideAt88Bpm();

    expect(listCueKinds(app)).toEqual([]);
  });

  test('shows no advice to add effort under the target', async () => {
    await recordRideAt88Bpm();

    expect(screen.getByText('88')).toBeVisible();
    expect(screen.queryByText(/effort|assist|harder/i)).toBeNull();
  });

  test("lowers the target to the ride's average after the talk test", async () => {
    await recordRideAt88Bpm();
    await endRide();

    await pressControl('Yes, easily');
    await pressControl('Use this range');
    await pressControl('Save ride');
    await pressControl('Home', 'tab');

    expect(screen.getByText('Zone 2 · Easy · 80–96 bpm')).toBeVisible();
  });
});

describe("with a doctor's range of 80–100 and an upper limit of 110", () => {
  async function startRideWithDoctorRange() {
    const app = await startMedicatedSetup();
    await pressControl(/^A range from my doctor/, 'switch');
    await pressControl('Continue');
    await fillField('Lowest', '80');
    await fillField('Highest', '100');
    await fillField('Upper limit', '110');
    await finishSetupAndStartRide();
    return app;
  }

  test.each([
    [70, ['warmUp']],
    [88, []],
    [106, ['high']],
    [112, ['upperLimit']],
  ])('at %i bpm plays %j', async (bpm, expectedCues) => {
    const app = await startRideWithDoctorRange();

    await app.sendBpm(bpm, 15);

    expect(listCueKinds(app)).toEqual(expectedCues);
  });
});
