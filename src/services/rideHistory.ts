import { createStore } from 'zustand/vanilla';
import type { RideQueries } from '../database/rideQueries';
import type { RideRepository } from '../database/rideRepository';
import type { Ride } from '../domain/ride';
import type { ReadonlyStore } from './store';

export type RideQuery<Result> = (queries: RideQueries) => Result;

/** A failed write throws. */
export interface RideHistory {
  /** Holds a new object after each change of a saved ride, which invalidates memoized results. */
  store: ReadonlyStore<{ queries: RideQueries }>;
  updateRide(rideId: string, changes: Partial<Ride>): void;
  deleteRide(rideId: string): void;
  /** For a service that changed saved rides through the repository. */
  invalidateQueries(): void;
}

export function createRideHistory({
  rideRepository,
}: {
  rideRepository: RideRepository;
}): RideHistory {
  const store = createStore<{ queries: RideQueries }>(() => ({ queries: rideRepository }));

  function invalidateQueries(): void {
    store.setState({ queries: rideRepository });
  }

  return {
    store,
    invalidateQueries,

    updateRide(rideId, changes) {
      rideRepository.updateRide(rideId, changes);
      invalidateQueries();
    },

    deleteRide(rideId) {
      rideRepository.deleteRide(rideId);
      invalidateQueries();
    },
  };
}
