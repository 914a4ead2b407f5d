import type { LocationObject } from 'expo-location';
import type { Clock } from '../../ports/Clock';
import type { LocationFix } from '../../ports/LocationSource';

const MAX_ALTITUDE_ACCURACY_M = 15;

/** For an unknown accuracy, iOS reports a negative value and Android reports 0. */
function isKnownAccuracy(accuracyM: number | null): accuracyM is number {
  return accuracyM !== null && accuracyM > 0;
}

/** Returns the fixes in time order, without those of unknown horizontal accuracy. */
export function toLocationFixes(locations: LocationObject[], clock: Clock): LocationFix[] {
  // Satellite time can be ahead of the phone's clock, and no fix may lie in the future.
  const nowEpochMs = Math.max(clock.getEpochMs(), ...locations.map(({ timestamp }) => timestamp));
  const nowMonotonicMs = clock.getMonotonicMs();

  const fixes = locations.flatMap(({ coords, timestamp }) => {
    const { accuracy, altitude, altitudeAccuracy, latitude, longitude, speed } = coords;
    if (!isKnownAccuracy(accuracy)) return [];
    const hasAltitude =
      isKnownAccuracy(altitudeAccuracy) && altitudeAccuracy <= MAX_ALTITUDE_ACCURACY_M;
    return {
      monotonicMs: nowMonotonicMs - Math.round(nowEpochMs - timestamp),
      lat: latitude,
      lon: longitude,
      speedMps: speed !== null && speed >= 0 ? speed : null,
      accuracyM: accuracy,
      altitudeM: hasAltitude ? altitude : null,
    };
  });
  return fixes.sort((first, second) => first.monotonicMs - second.monotonicMs);
}
