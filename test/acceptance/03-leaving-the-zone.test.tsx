import { screen } from '@testing-library/react-native';
import { listCueKinds, renderRide } from '../rideActions';

test('shows and plays high after 5 s at 120 bpm with a target of 83–100', async () => {
  const app = await renderRide({ profile: { targetZone: 1 } });
  await app.sendBpm(120, 1);

  await app.advanceTime(5);

  expect(screen.getByTestId('ride-background')).toHaveStyle({ backgroundColor: '#B0160F' });
  expect(screen.getByText('High')).toBeVisible();
  expect(screen.getByText('+20 bpm')).toBeVisible();
  expect(listCueKinds(app)).toEqual(['high']);
});
