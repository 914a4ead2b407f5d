import { useCallback, useMemo } from 'react';
import type { DateRange } from '../domain/localDate';
import type { Ride } from '../domain/ride';
import type { RideQuery } from '../services/rideHistory';
import { useScreenStore } from './useScreenStore';
import { useServices } from './useServices';

/** Runs `query` again when a saved ride changes. `query` must be a stable reference. */
export function useRideQuery<Result>(query: RideQuery<Result>): Result {
  const history = useScreenStore(useServices().rideHistory.store);
  return useMemo(() => query(history.queries), [history, query]);
}

/** Returns the saved rides of a range, oldest first. */
export function useRides({ startDate, endDate }: DateRange): Ride[] {
  return useRideQuery(
    useCallback((queries) => queries.listSavedRides({ startDate, endDate }), [startDate, endDate]),
  );
}
