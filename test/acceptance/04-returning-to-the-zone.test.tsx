import { screen } from '@testing-library/react-native';
import { listCueKinds, renderRide } from '../rideActions';

async function sendFirstReadingInZoneAfterHigh() {
  const app = await renderRide({ profile: { targetZone: 1 } });
  await app.sendBpm(120, 6);
  await app.sendBpm(99, 1);
  return app;
}

test('stays high for the first 4 s at 99 bpm', async () => {
  const app = await sendFirstReadingInZoneAfterHigh();

  await app.advanceTime(4);

  expect(screen.getByText('High')).toBeVisible();
  expect(listCueKinds(app)).toEqual(['high']);
});

test('turns green after 5 s at 99 bpm', async () => {
  const app = await sendFirstReadingInZoneAfterHigh();

  await app.advanceTime(5);

  expect(screen.getByTestId('ride-background')).toHaveStyle({ backgroundColor: '#45DE88' });
  expect(screen.getByText('In zone')).toBeVisible();
});

test('plays the return cue once', async () => {
  const app = await sendFirstReadingInZoneAfterHigh();

  await app.advanceTime(180);

  expect(listCueKinds(app)).toEqual(['high', 'inZone']);
});
