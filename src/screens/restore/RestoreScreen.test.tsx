import { screen } from '@testing-library/react-native';
import { createBackup } from '../../../test/backups';
import { buildRide } from '../../../test/builders';
import { openPath, pressControl, renderApp } from '../../../test/renderApp';
import { createConfiguredDevice, createTestDevice } from '../../../test/testDevice';

const RIDES = [buildRide(), buildRide()];

async function pickFile(device, content) {
  const app = await renderApp(device);
  device.backupStorage.fileToPick = { name: 'rides.backup', content };
  await openPath('/restore');
  await pressControl('Choose a file');
  return app;
}

test.each(['100–116 bpm', '135 bpm', 'From 12 Apr 2027'])(
  "previews the profile's %s",
  async (text) => {
    const profile = { upperLimitBpm: 135, programStart: '2027-04-12' };

    await pickFile(await createTestDevice(), await createBackup({ profile }));

    expect(screen.getByText(text)).toBeVisible();
  },
);

test("keeps the phone's profile by default", async () => {
  const device = await createConfiguredDevice({ profile: { upperLimitBpm: 125 } });
  const { services } = await pickFile(device, await createBackup({ rides: RIDES }));

  await pressControl('Restore 2 rides');

  expect(services.riderProfile.getProfile().upperLimitBpm).toBe(125);
});

test('restores the profile alone when every ride exists', async () => {
  await pickFile(
    await createConfiguredDevice({ rides: RIDES }),
    await createBackup({ rides: RIDES }),
  );

  await pressControl(/^Use this profile/, 'switch');
  await pressControl('Restore profile');

  expect(screen.getByText('We restored your profile.')).toBeVisible();
});

test.each([
  { phone: 'a new phone', createDevice: createTestDevice, label: 'Done' },
  { phone: 'a new phone', createDevice: createTestDevice, label: 'Back' },
  { phone: 'a configured phone', createDevice: createConfiguredDevice, label: 'Done' },
])('shows the restored rides on Home after $label on $phone', async ({ createDevice, label }) => {
  await pickFile(await createDevice(), await createBackup({ rides: RIDES }));

  await pressControl('Restore 2 rides');
  await pressControl(label);

  expect(screen.getByLabelText('40 of 20 minutes in your zone today')).toBeVisible();
});

test('returns to Welcome when a new phone restores only the rides', async () => {
  await pickFile(await createTestDevice(), await createBackup({ rides: RIDES }));

  await pressControl(/^Use this profile/, 'switch');
  await pressControl('Restore 2 rides');
  await pressControl('Done');

  expect(screen.getByRole('button', { name: 'I understand' })).toBeVisible();
});

test('counts the damaged rides in the result', async () => {
  const alteringSql = "UPDATE rides SET pauses = '{' WHERE key = 1";
  await pickFile(await createConfiguredDevice(), await createBackup({ rides: RIDES, alteringSql }));

  await pressControl('Restore 2 rides');

  expect(
    screen.getByText(/^We added 1 ride to your history. We left out 1 damaged ride\./),
  ).toBeVisible();
});

test('names truncation as the cause of a rejection', async () => {
  await pickFile(await createTestDevice(), (await createBackup()).slice(0, 5000));

  expect(screen.getByText('This backup is incomplete')).toBeVisible();
});

test('deletes the temporary copy when the preview is closed', async () => {
  const { device } = await pickFile(await createConfiguredDevice(), await createBackup());

  await pressControl('Back');

  expect(device.fileSharing.cachedFiles.size).toBe(0);
});
