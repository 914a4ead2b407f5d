import { useState } from 'react';
import type { Ride } from '../domain/ride';
import { useScreenStore } from './useScreenStore';
import { useServices } from './useServices';

const PAGE_SIZE = 20;

interface RidePages {
  /** Newest first. */
  rides: Ride[];
  loadNextPage: () => void;
}

export function useRidePages(): RidePages {
  const history = useScreenStore(useServices().rideHistory.store);
  const { listSavedRidePage } = history.queries;
  const [rides, setRides] = useState(() => listSavedRidePage({ pageSize: PAGE_SIZE }));
  const [loadedHistory, setLoadedHistory] = useState(history);

  if (loadedHistory !== history) {
    setLoadedHistory(history);
    // Reloading as many rides as before keeps the scroll position.
    setRides(listSavedRidePage({ pageSize: Math.max(PAGE_SIZE, rides.length) }));
  }

  return {
    rides,
    loadNextPage() {
      const nextPage = listSavedRidePage({ after: rides.at(-1), pageSize: PAGE_SIZE });
      if (nextPage.length > 0) setRides([...rides, ...nextPage]);
    },
  };
}
