import { useShallow } from 'zustand/react/shallow';
import type { SensorConnectionState } from '../services/sensorConnection';
import { useScreenStore } from './useScreenStore';
import { useServices } from './useServices';

export type { SensorConnectionState };

export function useSensorConnection(): SensorConnectionState {
  // The shallow comparison skips the render for a reading that repeats the last bpm.
  return useScreenStore(
    useServices().sensorConnection.store,
    useShallow((state) => state),
  );
}
