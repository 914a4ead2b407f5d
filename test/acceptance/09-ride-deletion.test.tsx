import { screen } from '@testing-library/react-native';
import { buildRide } from '../builders';
import { pressControl, renderApp } from '../renderApp';
import { createConfiguredDevice } from '../testDevice';

async function openHistoryWithOneRide() {
  await renderApp(await createConfiguredDevice({ rides: [buildRide()] }));
  await pressControl('History', 'tab');
}

async function deleteRide() {
  await pressControl(/30 min · 9\.0 km/);
  await pressControl('Delete ride');
  await pressControl('Delete');
}

test('shows the empty state after the only ride is deleted', async () => {
  await openHistoryWithOneRide();

  await deleteRide();

  expect(screen.getByText('No rides yet — start your first ride')).toBeVisible();
});

test('lowers the weekly chart to zero after the only ride is deleted', async () => {
  await openHistoryWithOneRide();
  expect(screen.getByLabelText(/oldest first: 0, 0, 0, 0, 0, 0, 0, 20$/)).toBeVisible();

  await deleteRide();

  expect(screen.getByLabelText(/oldest first: 0, 0, 0, 0, 0, 0, 0, 0$/)).toBeVisible();
});
