import { screen } from '@testing-library/react-native';
import { openPath, pressControl, renderApp } from '../../../test/renderApp';
import { createConfiguredDevice } from '../../../test/testDevice';

async function openCues(profile = {}) {
  const { device } = await renderApp(await createConfiguredDevice({ profile }));
  await openPath('/cues');
  return device;
}

test('speaks the pressed cue', async () => {
  const device = await openCues();

  await pressControl(/^Too high/);

  expect(device.audioOutput.playedCues).toMatchObject([{ text: 'Heart rate high — ease off' }]);
});

test('only vibrates while audioOn is false', async () => {
  const device = await openCues({ audioOn: false });

  await pressControl(/^Signal lost/);

  expect(device.audioOutput.playedCues).toEqual([]);
  expect(device.hapticOutput.playedPatterns).toEqual(['signalLost']);
});

test("plays the 'upperLimit' cue for a rider with a limit", async () => {
  const device = await openCues({ upperLimitBpm: 135 });

  await pressControl(/^Over your limit/);

  expect(device.audioOutput.playedCues).toMatchObject([{ kind: 'upperLimit' }]);
});

test("omits the 'low' cue for a medicated rider with age-based zones", async () => {
  await openCues({ takesHrMedication: true });

  expect(screen.getByText(/^Too (low|high)$/)).toHaveTextContent('Too high');
});

test('shows a message when playback fails', async () => {
  const device = await openCues();
  device.audioOutput.isFailing = true;

  await pressControl(/^Too high/);

  expect(screen.getByText(/^That cue didn’t play/)).toBeVisible();
});
