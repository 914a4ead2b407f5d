import { createAndroidRideSupportStub } from '../../test/stubs/rideSupport';
import { createAndroidHapticOutput, createIosHapticOutput } from './hapticOutput';

const TONES = ['low', 'high', 'inZone', 'upperLimit', 'signalLost', 'goalMet', 'notice'];

/** As on iOS, `vibrate` does nothing until the running pattern is canceled. */
function createVibrationStub() {
  const patterns = [];
  let isVibrating = false;
  return {
    patterns,
    cancel: () => (isVibrating = false),
    vibrate(pattern) {
      if (!isVibrating) patterns.push(pattern);
      isVibrating = true;
    },
  };
}

test('gives each tone a distinct pattern', () => {
  const vibration = createVibrationStub();

  TONES.forEach(createIosHapticOutput(vibration).playPattern);

  expect(new Set(vibration.patterns.map(String)).size).toBe(7);
});

test('on iOS, replaces a running pattern', () => {
  const vibration = createVibrationStub();
  const output = createIosHapticOutput(vibration);
  output.playPattern('goalMet');

  output.playPattern('high');

  expect(vibration.patterns.at(-1)).toEqual([0, 600, 600, 600]);
});

test('on Android, converts pulse intervals to alternating off and on durations', () => {
  const rideSupport = createAndroidRideSupportStub();

  createAndroidHapticOutput(rideSupport).playPattern('low');

  expect(rideSupport.playVibration).toHaveBeenCalledWith([0, 400, 800, 400, 800, 400]);
});
