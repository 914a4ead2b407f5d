import type { Vibration } from 'react-native';
import type { CueTone } from '../domain/cue';
import type { HapticOutput } from '../ports/HapticOutput';
import type { AndroidRideSupport } from './rideSupport';

/** Fixed on iOS, so patterns differ in pulse count and rhythm only. */
const PULSE_DURATION_MS = 400;

const SHORT_MS = 600;
const MEDIUM_MS = 1200;
const LONG_MS = 2000;

/** The time from the start of each pulse to the start of the next. */
const PULSE_INTERVALS_MS: Record<CueTone, number[]> = {
  notice: [],
  inZone: [SHORT_MS],
  signalLost: [LONG_MS],
  low: [MEDIUM_MS, MEDIUM_MS],
  high: [SHORT_MS, SHORT_MS, SHORT_MS],
  goalMet: [SHORT_MS, LONG_MS, SHORT_MS],
  upperLimit: [SHORT_MS, SHORT_MS, SHORT_MS, SHORT_MS, SHORT_MS, SHORT_MS],
};

/** Uses the system vibration, because iOS ignores haptic feedback generators in the background. */
export function createIosHapticOutput(
  vibration: Pick<typeof Vibration, 'cancel' | 'vibrate'>,
): HapticOutput {
  return {
    playPattern(tone) {
      // `vibrate` does nothing while an earlier pattern is running.
      vibration.cancel();
      vibration.vibrate([0, ...PULSE_INTERVALS_MS[tone]]);
    },
  };
}

/**
 * Vibrates with the alarm usage. React Native's `Vibration` declares no usage, and Android drops
 * such a vibration in battery saver and from a background process.
 */
export function createAndroidHapticOutput(rideSupport: AndroidRideSupport): HapticOutput {
  return {
    playPattern(tone) {
      const gapsMs = PULSE_INTERVALS_MS[tone].map((intervalMs) => intervalMs - PULSE_DURATION_MS);
      rideSupport.playVibration([0, ...gapsMs].flatMap((gapMs) => [gapMs, PULSE_DURATION_MS]));
    },
  };
}
