import { formatCount, formatWholeMinutes, toWholeMinutes } from '../../domain/format';
import type { RangeTotal, ZoneDuration } from '../../domain/history';
import { BELOW_ZONES_COLOR, ZONE_COLORS } from '../../theme/colors';

export function getZoneColor(zone: ZoneDuration['zone']): string {
  return zone === null ? BELOW_ZONES_COLOR : ZONE_COLORS[zone];
}

export function describeZoneDuration({ zone, durationSec }: ZoneDuration): string {
  const minutes = formatWholeMinutes(durationSec);
  return zone === null ? `${minutes} below zone 1` : `${minutes} in zone ${zone}`;
}

/** For screen readers. Leaves out the zones with less than a minute. */
export function describeRangeTotal({ rideCount, zoneDurations }: RangeTotal): string {
  if (rideCount === 0) return 'no rides';
  const descriptions = zoneDurations
    .filter(({ durationSec }) => toWholeMinutes(durationSec) > 0)
    .map(describeZoneDuration);
  return [formatCount(rideCount, 'ride'), ...descriptions].join(', ');
}
