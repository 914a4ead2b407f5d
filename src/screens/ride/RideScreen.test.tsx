import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { pressControl, settleUi } from '../../../test/renderApp';
import { listCueKinds, renderRide } from '../../../test/rideActions';

function getEndButton() {
  return screen.getByRole('button', { name: 'Hold to end' });
}

test('shows "Reading" with the live bpm before the first state', async () => {
  const app = await renderRide();

  await app.sendBpm(78, 2);

  expect(screen.getByText('Reading')).toBeVisible();
  expect(screen.getByLabelText('78 beats per minute')).toBeVisible();
});

test.each([
  [130, 'Ease off or add assist'],
  [88, 'Add effort or lower assist'],
])('gives assist advice at %i bpm', async (bpm, expectedAdvice) => {
  const app = await renderRide();
  await app.sendBpm(108, 10);

  await app.sendBpm(bpm, 6);

  expect(screen.getByText(expectedAdvice)).toBeVisible();
});

test('shows speed and distance in miles', async () => {
  const app = await renderRide({ profile: { units: 'mi' } });

  await app.sendBpm(108, 645);

  expect(screen.getByLabelText('Speed, 11.2 mph')).toBeVisible();
  expect(screen.getByLabelText('Distance, 2.0 mi')).toBeVisible();
});

test('excludes a pause from ride time', async () => {
  const app = await renderRide();
  await app.sendBpm(108, 20);

  await pressControl('Pause');
  await app.advanceTime(100);
  await pressControl('Resume');
  await app.advanceTime(5);

  expect(screen.getByLabelText('Ride time, 0:25')).toBeVisible();
});

test('mutes the cues with one press', async () => {
  const app = await renderRide();

  await pressControl('Mute', 'switch');
  await app.sendBpm(130, 10);

  expect(screen.getByText('Muted')).toBeVisible();
  expect(listCueKinds(app)).toEqual([]);
});

test('keeps recording when "Hold to end" is released after 1 s', async () => {
  await renderRide();

  fireEvent(getEndButton(), 'pressIn');
  await settleUi();
  fireEvent(getEndButton(), 'pressOut');
  await settleUi();

  expect(getEndButton()).toBeVisible();
});

test('ends the ride through the accessibility action', async () => {
  await renderRide();

  fireEvent(getEndButton(), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  await settleUi();

  expect(screen.getByText('Ride done')).toBeOnTheScreen();
});

test('has no screen to navigate back to', async () => {
  await renderRide();

  expect(router.canGoBack()).toBe(false);
});

test('announces a status change but not a bpm change', async () => {
  const app = await renderRide();
  await app.sendBpm(108, 10);
  const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  await app.sendBpm(112, 10);
  await app.sendBpm(130, 10);
  await app.sendBpm(133, 10);

  expect(announceSpy.mock.calls).toEqual([['High. Ease off or add assist']]);
});

test('names a batteryPercent of 20 in the label of the sensor chip', async () => {
  const app = await renderRide();
  app.device.strapSource.batteryPercent = 20;

  await app.sendBpm(108, 2);

  expect(screen.getByRole('button', { name: 'Sensor, Polar H10, battery low' })).toBeVisible();
});

test('labels the goal chip with the remaining minutes', async () => {
  await renderRide();

  expect(screen.getByLabelText('20 minutes to your goal')).toBeVisible();
});
