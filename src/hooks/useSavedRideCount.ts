import type { RideQuery } from '../services/rideHistory';
import { useRideQuery } from './useRides';

const countSavedRides: RideQuery<number> = (queries) => queries.countSavedRides();

export function useSavedRideCount(): number {
  return useRideQuery(countSavedRides);
}
