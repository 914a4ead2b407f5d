import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../../../test/renderApp';
import { endRide, renderRide } from '../../../test/rideActions';

async function openSummaryAt88Bpm({ takesHrMedication = true } = {}) {
  const app = await renderRide({ profile: { takesHrMedication } });
  await app.sendBpm(88, 320);
  await endRide();
  return app;
}

test('renders nothing for a rider without medication', async () => {
  await openSummaryAt88Bpm({ takesHrMedication: false });

  expect(screen.getByRole('button', { name: 'Save ride' })).toBeVisible();
  expect(screen.queryByText('Could you talk comfortably?')).toBeNull();
});

test('confirms the accepted range', async () => {
  await openSummaryAt88Bpm();

  await pressControl('Yes, easily');
  await pressControl('Use this range');

  expect(screen.getByText('Your zone is now 80–96 bpm')).toBeVisible();
});

test('keeps the age-based zones when the range is declined', async () => {
  const app = await openSummaryAt88Bpm();

  await pressControl('Yes, easily');
  await pressControl('Not now');

  expect(app.services.riderProfile.getProfile().zoneMethod).toBe('age');
});

test('ignores the second tap of a double tap on "Yes, easily"', async () => {
  const app = await openSummaryAt88Bpm();

  fireEvent.press(screen.getByRole('button', { name: 'Yes, easily' }));
  await pressControl('Use this range');

  expect(app.services.riderProfile.getProfile().zoneMethod).toBe('age');
});

test('refers a rider who could not talk to a doctor', async () => {
  await openSummaryAt88Bpm();

  await pressControl('Not really');

  expect(screen.getByText(/Tell your doctor how this ride felt/)).toBeVisible();
});

test('reports a failed write', async () => {
  const app = await openSummaryAt88Bpm();
  await pressControl('Yes, easily');
  app.device.setDiskFull(true);

  await pressControl('Use this range');

  expect(screen.getByText(/^We couldn’t save the range/)).toBeVisible();
});
