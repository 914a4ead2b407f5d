import fc from 'fast-check';
import type { TestRide } from '../testRide';

const COMMANDS = ['pauseRide', 'resumeRide', 'endRide', 'continueRide', 'startRide'] as const;

type Step =
  | { type: 'sendBpm'; bpm: number | null; durationSec: number }
  | { type: 'sendCommand'; command: (typeof COMMANDS)[number] }
  | { type: 'sendFix'; ageMs: number; lat: number; speedMps: number | null; accuracyM: number }
  | { type: 'setSpeed'; speedMps: number | null }
  | { type: 'skipTime' | 'shiftWallClock'; durationMs: number }
  | { type: 'setDiskFull' | 'setInForeground'; value: boolean }
  | { type: 'dropConnection' | 'revokeLocation' };

// Mostly around the target band of 100–116 bpm; the wide range includes invalid readings.
const bpmArbitrary = fc.option(fc.oneof(fc.integer({ min: 85, max: 145 }), fc.nat(300)));
const speedArbitrary = fc.option(fc.nat(30));

const sendBpmArbitrary = fc.record({
  type: fc.constant('sendBpm'),
  bpm: bpmArbitrary,
  durationSec: fc.integer({ min: 1, max: 20 }),
});

const commandArbitrary = fc.record({
  type: fc.constant('sendCommand'),
  command: fc.constantFrom(...COMMANDS),
});

const deviceEventArbitrary = fc.oneof(
  fc.record({
    type: fc.constant('sendFix'),
    ageMs: fc.integer({ min: -5000, max: 20_000 }),
    lat: fc.double({ min: 44.99, max: 45.01, noNaN: true }),
    speedMps: speedArbitrary,
    accuracyM: fc.integer({ min: -1, max: 50 }),
  }),
  fc.record({ type: fc.constant('setSpeed'), speedMps: speedArbitrary }),
  fc.record({ type: fc.constant('skipTime'), durationMs: fc.oneof(fc.nat(999), fc.nat(30_000)) }),
  fc.record({ type: fc.constant('shiftWallClock'), durationMs: fc.integer() }),
  fc.record({ type: fc.constantFrom('setDiskFull', 'setInForeground'), value: fc.boolean() }),
  fc.record({ type: fc.constantFrom('dropConnection', 'revokeLocation') }),
);

export const stepsArbitrary: fc.Arbitrary<Step[]> = fc.array(
  fc.oneof(sendBpmArbitrary, commandArbitrary, deviceEventArbitrary),
  { minLength: 20, maxLength: 60 },
);

export async function runStep({ device, recorder, sendBpm }: TestRide, step: Step): Promise<void> {
  const { clock, locationSource } = device;
  switch (step.type) {
    case 'sendBpm':
      return sendBpm(step.bpm, step.durationSec);
    case 'sendCommand':
      return recorder[step.command]();
    case 'sendFix': {
      const { lat, speedMps, accuracyM } = step;
      const monotonicMs = clock.getMonotonicMs() - step.ageMs;
      const fix = { monotonicMs, lat, lon: 0, speedMps, accuracyM, altitudeM: null };
      return locationSource.emitFixes([fix]);
    }
    case 'setSpeed':
      locationSource.speedMps = step.speedMps;
      return;
    case 'skipTime':
      return clock.skipTime(step.durationMs);
    case 'shiftWallClock':
      return clock.setEpochMs(clock.getEpochMs() + step.durationMs);
    case 'setDiskFull':
      return device.setDiskFull(step.value);
    case 'setInForeground':
      return device.appLifecycle.setInForeground(step.value);
    case 'dropConnection':
      return device.strapSource.dropConnection();
    case 'revokeLocation':
      return locationSource.revokeAccess();
  }
}
