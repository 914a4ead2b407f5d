import { screen } from '@testing-library/react-native';
import { listCueKinds, renderRide } from '../rideActions';

test('turns gray and plays signalLost after 10 s without a sample', async () => {
  const app = await renderRide();
  await app.sendBpm(108, 61);

  await app.sendBpm(null, 10);

  expect(screen.getByTestId('ride-background')).toHaveStyle({ backgroundColor: '#454B50' });
  expect(screen.getByText('No signal')).toBeVisible();
  expect(listCueKinds(app)).toEqual(['signalLost']);
});

test('adds only the 5 s interval cap to time in zone across a lost signal', async () => {
  const app = await renderRide();
  // In zone from second 6 to second 61.
  await app.sendBpm(108, 61);

  await app.sendBpm(null, 120);
  await app.sendBpm(108, 1);

  expect(screen.getByLabelText('Time in zone, 1:00')).toBeVisible();
});
