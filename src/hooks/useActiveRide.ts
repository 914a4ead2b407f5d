import type { ActiveRide } from '../domain/activeRide';
import { useScreenStore } from './useScreenStore';
import { useServices } from './useServices';

export function useActiveRide(): ActiveRide {
  return useScreenStore(useServices().rideRecorder.store);
}
