import { useCallback, useState } from 'react';
import { splitIntoSegments, type HrSegment } from '../domain/hrChart';
import type { Ride } from '../domain/ride';
import { useRideQuery } from './useRides';
import { useServices } from './useServices';

export function useSavedRide(rideId: string): Ride | null {
  const ride = useRideQuery(useCallback((queries) => queries.findRide(rideId), [rideId]));
  return ride?.status === 'saved' ? ride : null;
}

/** Queries once per mount, because the samples of a saved ride never change. */
export function useHrSegments(ride: Ride): HrSegment[] {
  const { queries } = useServices().rideHistory.store.getState();
  const [segments] = useState(() => splitIntoSegments(ride, queries.listHrChartPoints(ride)));
  return segments;
}
