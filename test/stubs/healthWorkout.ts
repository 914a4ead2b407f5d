const STARTED_AT_MS = Date.parse('2027-05-13T08:00:00Z');

/** A ride that starts at 08:00 UTC, with 108 bpm every 5 s. */
export function buildHealthWorkout({ durationSec = 10, ...overrides } = {}) {
  return {
    rideId: 'ride-1',
    isFirstAttempt: true,
    startedAtMs: STARTED_AT_MS,
    endedAtMs: STARTED_AT_MS + durationSec * 1000,
    distanceM: 50,
    heartRates: Array.from({ length: durationSec / 5 }, (_, index) => ({
      epochMs: STARTED_AT_MS + index * 5000,
      bpm: 108,
    })),
    ...overrides,
  };
}
