import { screen } from '@testing-library/react-native';
import { endRide, renderRide } from '../rideActions';

test('shows 10:00 in target and 50% of the goal after 10 min in zone and 5 min high', async () => {
  const app = await renderRide({ profile: { targetZone: 1, dailyGoalMin: 20 } });
  await app.sendBpm(90, 600);
  await app.sendBpm(120, 300);

  await endRide();

  expect(screen.getByLabelText('10:00 in your zone')).toBeVisible();
  expect(screen.getByText('50% of today’s 20 minutes')).toBeVisible();
});
