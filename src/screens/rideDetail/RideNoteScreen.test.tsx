import { screen } from '@testing-library/react-native';
import { buildRide } from '../../../test/builders';
import { fillField, openPath, pressControl, renderApp } from '../../../test/renderApp';
import { createConfiguredDevice } from '../../../test/testDevice';

const RIDE_ID = 'ride-1';

async function editNote(text: string) {
  const device = await createConfiguredDevice({
    rides: [buildRide({ id: RIDE_ID, note: 'River loop' })],
  });
  await renderApp(device);
  await openPath(`/rides/${RIDE_ID}`);
  await pressControl('Your note');
  await fillField('Note', text);
  return device;
}

test('shows the saved text in Ride detail', async () => {
  await editNote('Headwind');

  await pressControl('Save note');

  expect(screen.getByRole('button', { name: 'Your note' })).toHaveTextContent(/Headwind$/);
});

test('stores null for blank text', async () => {
  const device = await editNote(' \n');

  await pressControl('Save note');

  expect(device.rideRepository.findRide(RIDE_ID).note).toBeNull();
});

test('does not save more than 2,000 characters', async () => {
  const device = await editNote('a'.repeat(2001));

  await pressControl('Save note');

  expect(device.rideRepository.findRide(RIDE_ID).note).toBe('River loop');
});

test('keeps the text after a failed save', async () => {
  const device = await editNote('Headwind');
  device.setDiskFull(true);

  await pressControl('Save note');

  expect(screen.getByText(/couldn’t save your note/)).toBeVisible();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Headwind');
});

test('asks before Back discards an edit', async () => {
  await editNote('Headwind');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('keeps the stored note when an edit is discarded', async () => {
  await editNote('Headwind');
  await pressControl('Back');

  await pressControl('Discard changes');

  expect(screen.getByText('River loop')).toBeVisible();
});
