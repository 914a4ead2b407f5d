import type { LocationAccess } from '../../src/domain/access';
import type { Clock } from '../../src/ports/Clock';
import type { LocationFix, LocationListener, LocationSource } from '../../src/ports/LocationSource';

const METERS_PER_DEGREE_LATITUDE = 111_195;

export interface FakeLocationSource extends LocationSource {
  access: LocationAccess;
  /** The answer to the system prompt. */
  promptResult: LocationAccess;
  /** Moves north at this speed, with one fix per tick. Null sends only what `emitFixes` is given. */
  speedMps: number | null;
  emitFixes(fixes: LocationFix[]): void;
  revokeAccess(): void;
  isUpdating(): boolean;
}

export function createFakeLocationSource(clock: Clock): FakeLocationSource {
  let listener: LocationListener | null = null;
  let lat = 45;

  const source: FakeLocationSource = {
    access: 'undetermined',
    promptResult: 'granted',
    speedMps: 5,
    getAccess: async () => source.access,
    isUpdating: () => listener !== null,

    async requestAccess() {
      if (source.access === 'undetermined') source.access = source.promptResult;
      return source.access;
    },

    async startUpdates(newListener) {
      if (source.access !== 'granted') {
        throw new Error(`access must be granted, received ${source.access}`);
      }
      listener = newListener;
    },

    async stopUpdates() {
      listener = null;
    },

    emitFixes(fixes) {
      if (source.access === 'granted') listener?.onFixes(fixes);
    },

    revokeAccess() {
      source.access = 'denied';
      listener?.onError(new Error('Simulated revocation of the location permission'));
    },
  };

  clock.subscribeToTicks(() => {
    const { speedMps } = source;
    if (!listener || speedMps === null) return;
    lat += speedMps / METERS_PER_DEGREE_LATITUDE;
    source.emitFixes([
      { monotonicMs: clock.getMonotonicMs(), lat, lon: 0, speedMps, accuracyM: 5, altitudeM: 120 },
    ]);
  });

  return source;
}
