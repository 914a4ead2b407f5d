import { screen } from '@testing-library/react-native';
import { buildRide } from '../../../test/builders';
import { fillField, pressControl } from '../../../test/renderApp';
import { endRide, renderRide } from '../../../test/rideActions';

async function openSummary(durationSec = 66, options = {}) {
  const app = await renderRide(options);
  await app.sendBpm(108, durationSec);
  await endRide();
  return app;
}

test('opens History after saving', async () => {
  await openSummary();

  await pressControl('Save ride');

  expect(screen.getByRole('tab', { name: 'History' })).toBeSelected();
});

test('saves the trimmed note', async () => {
  const { device } = await openSummary();

  await fillField('Note', '  River loop ');
  await pressControl('Save ride');

  expect(device.rideRepository.listSavedRides()).toMatchObject([{ note: 'River loop' }]);
});

test('refuses a note of 2,001 characters without cutting it', async () => {
  await openSummary();

  await fillField('Note', 'x'.repeat(2001));
  await pressControl('Save ride');

  expect(screen.getAllByText('This note is 1 character too long.')[0]).toBeVisible();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('x'.repeat(2001));
});

test('shows no storage failure after a refused note is shortened', async () => {
  await openSummary();
  await fillField('Note', 'x'.repeat(2001));
  await pressControl('Save ride');

  await fillField('Note', 'River loop');

  expect(screen.queryByText(/^We couldn’t save/)).toBeNull();
});

test("adds today's earlier rides to the goal progress", async () => {
  await openSummary(66, { rides: [buildRide({ secInTarget: 1140 })] });

  expect(screen.getByText('100% of today’s 20 minutes')).toBeVisible();
});

test('reconciles time in zone with the time in the target band', async () => {
  const app = await renderRide();
  await app.sendBpm(108, 60);
  await app.sendBpm(118, 181);

  await endRide();

  expect(screen.getByText(/includes 2:55 just outside your zone/)).toBeVisible();
});

test('offers to discard a ride of 59 s', async () => {
  await openSummary(59);

  expect(screen.getByText('Discard this short ride?')).toBeVisible();
});

test('does not offer to discard a ride of 60 s', async () => {
  await openSummary(60);

  expect(screen.queryByText('Discard this short ride?')).toBeNull();
});

test('keeps the ride when the discard is canceled', async () => {
  const { device } = await openSummary();

  await pressControl('Discard');
  await pressControl('Keep ride');

  expect(device.rideRepository.findUnsavedRide()).toMatchObject({ movingSec: 66 });
});

test('shows a failed save', async () => {
  const { device } = await openSummary();
  device.setDiskFull(true);

  await pressControl('Save ride');

  expect(screen.getByText(/^We couldn’t save your ride/)).toBeVisible();
});

test('saves on a retry after a failed save', async () => {
  const { device } = await openSummary();
  device.setDiskFull(true);
  await pressControl('Save ride');

  device.setDiskFull(false);
  await pressControl('Save ride');

  expect(device.rideRepository.listSavedRides()).toMatchObject([{ movingSec: 66 }]);
});

test('returns to the ride after an accidental end', async () => {
  const app = await openSummary();

  await pressControl('Back to ride');
  await app.advanceTime(4);

  expect(screen.getByLabelText('Ride time, 1:10')).toBeVisible();
});
