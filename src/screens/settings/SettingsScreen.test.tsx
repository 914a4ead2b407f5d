import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildRide } from '../../../test/builders';
import { pressControl, renderApp } from '../../../test/renderApp';
import { createConfiguredDevice } from '../../../test/testDevice';

const HEALTH_STORE_NAME = Platform.select({ ios: 'Apple Health', android: 'Health Connect' });
const HEALTH_SWITCH_NAME = `Save to ${HEALTH_STORE_NAME}`;

async function openSettings(options = {}) {
  const app = await renderApp(await createConfiguredDevice(options));
  await pressControl('Settings', 'tab');
  return app;
}

test('shows the target zone with its band', async () => {
  await openSettings();

  expect(screen.getByText('Zone 2 · 100–116')).toBeVisible();
});

describe('cues and units', () => {
  test.each([
    { name: /^Audio cues/, expectedChanges: { audioOn: false } },
    { name: /^Vibration/, expectedChanges: { vibrationOn: false } },
    { name: /^Fewer cues/, expectedChanges: { cueFrequency: 'reduced' } },
  ])('saves $expectedChanges from its switch', async ({ name, expectedChanges }) => {
    const { services } = await openSettings();

    await pressControl(name, 'switch');

    expect(services.riderProfile.getProfile()).toMatchObject(expectedChanges);
  });

  test.each([
    { row: /^Sound/, choice: /^Tones/, expectedChanges: { audioMode: 'tone' } },
    { row: /^Sound/, choice: 'Every 5 minutes', expectedChanges: { spokenUpdateMin: 5 } },
    { row: /^Repeat every/, choice: /^90 seconds/, expectedChanges: { repeatSec: 90 } },
    { row: /^Units/, choice: 'Miles', expectedChanges: { units: 'mi' } },
  ])('saves $expectedChanges from its editor', async ({ row, choice, expectedChanges }) => {
    const { services } = await openSettings();

    await pressControl(row);
    await pressControl(choice, 'radio');

    expect(services.riderProfile.getProfile()).toMatchObject(expectedChanges);
  });

  test("offers no spoken updates when audioMode is 'tone'", async () => {
    await openSettings({ profile: { audioMode: 'tone' } });

    await pressControl(/^Sound/);

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  test('keeps the switch unchanged when the write fails', async () => {
    const { device } = await openSettings();
    device.setDiskFull(true);

    await pressControl('Audio cues', 'switch');

    expect(screen.getByRole('switch', { name: 'Audio cues' })).toBeChecked();
  });

  test('shows a message when the write fails', async () => {
    const { device } = await openSettings();
    device.setDiskFull(true);

    await pressControl('Audio cues', 'switch');

    expect(screen.getByText(/^We couldn’t save that change/)).toBeVisible();
  });
});

describe('health saving', () => {
  test.each([
    { healthSaveOn: false, result: 'success', expectedValue: true },
    { healthSaveOn: false, result: 'denied', expectedValue: false },
    { healthSaveOn: true, result: 'denied', expectedValue: false },
  ])(
    'sets healthSaveOn from $healthSaveOn to $expectedValue when the permission is $result',
    async ({ healthSaveOn, result, expectedValue }) => {
      const { device, services } = await openSettings({ profile: { healthSaveOn } });
      device.healthStore.result = result;

      await pressControl(HEALTH_SWITCH_NAME, 'switch');

      expect(services.riderProfile.getProfile().healthSaveOn).toBe(expectedValue);
    },
  );

  test('offers the health settings page after a denial', async () => {
    const { device } = await openSettings();
    device.healthStore.result = 'denied';
    await pressControl(HEALTH_SWITCH_NAME, 'switch');

    await pressControl(`Open ${HEALTH_STORE_NAME}`);

    expect(device.systemSettings.openedPages).toEqual(['health']);
  });

  test('names an unavailable health store as the cause', async () => {
    const { device } = await openSettings();
    device.healthStore.result = 'unavailable';

    await pressControl(HEALTH_SWITCH_NAME, 'switch');

    const expectedText = Platform.select({
      ios: /isn’t available/,
      android: /is missing or out of date/,
    });
    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

test("shows the platform's own advice for a locked screen", async () => {
  await openSettings();

  await pressControl('Riding with the screen locked');

  const expectedText = Platform.select({
    ios: 'Allow location',
    android: 'Allow unrestricted battery use',
  });
  expect(screen.getByText(expectedText)).toBeVisible();
});

describe('erase all data', () => {
  async function openEraseDialog() {
    const app = await openSettings({ rides: [buildRide()] });
    await pressControl('Erase all data');
    return app;
  }

  test('returns to Welcome', async () => {
    await openEraseDialog();

    await pressControl('Erase everything');

    expect(screen.getByRole('button', { name: 'I understand' })).toBeVisible();
  });

  test('keeps the rides when the dialog is canceled', async () => {
    const { device } = await openEraseDialog();

    await pressControl('Keep my data');

    expect(device.rideRepository.countSavedRides()).toBe(1);
  });

  test('shows a message when the write fails', async () => {
    const { device } = await openEraseDialog();
    device.setDiskFull(true);

    await pressControl('Erase everything');

    expect(screen.getByText(/your data is still here/)).toBeVisible();
  });

  test('reopens the dialog without the earlier failure', async () => {
    const { device } = await openEraseDialog();
    device.setDiskFull(true);
    await pressControl('Erase everything');
    await pressControl('Keep my data');

    await pressControl('Erase all data');

    expect(screen.queryByText(/your data is still here/)).toBeNull();
  });

  test('ignores the second tap of a double tap on "Erase all data"', async () => {
    const { device } = await openSettings({ rides: [buildRide()] });

    fireEvent.press(screen.getByRole('button', { name: 'Erase all data' }));
    await pressControl('Erase everything');

    expect(device.rideRepository.countSavedRides()).toBe(1);
  });
});
