import { formatApproximateDuration, formatDistance } from '../domain/format';
import type { Ride } from '../domain/ride';
import { useDateLabels } from './useDateLabels';
import { useProfile } from './useProfile';
import { useServices } from './useServices';

/** Returns, for example, `Thursday 13 May` and `9:02 · 42 min · 14.8 km`. */
export function useRideHeading(ride: Ride): { title: string; subtitle: string } {
  const { dateFormatter } = useServices();
  const { formatDateLabel } = useDateLabels();
  const { units } = useProfile();
  const details = [
    dateFormatter.formatTime(ride.startedAtMs, ride.utcOffsetMin),
    formatApproximateDuration(ride.movingSec),
  ];
  if (ride.distanceM !== null) details.push(`${formatDistance(ride.distanceM, units)} ${units}`);
  return { title: formatDateLabel(ride.localDate), subtitle: details.join(' · ') };
}
