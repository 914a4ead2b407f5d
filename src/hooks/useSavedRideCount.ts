import { useCallback } from 'react';
import { useRideQuery } from './useRides';

export function useSavedRideCount(): number {
  return useRideQuery(useCallback((queries) => queries.countSavedRides(), []));
}
