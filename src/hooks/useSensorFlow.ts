import { router, useLocalSearchParams } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import { useScreenStore } from './useScreenStore';
import { useServices } from './useServices';
import { useStartRide } from './useStartRide';

interface RideButton {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}

interface SensorFlow {
  hasSensor: boolean;
  isRiding: boolean;
  /** Null unless the rider came from a ride, or from "Start ride" and now has a sensor. */
  rideButton: RideButton | null;
  /** Carries `?next=ride` to another screen of the flow. */
  buildHref: (path: '/sensors' | '/watch-setup' | '/watch-broadcast') => string;
}

export function useSensorFlow(): SensorFlow {
  const { rideRecorder, sensorConnection } = useServices();
  const isRideNext = useLocalSearchParams().next === 'ride';
  const isRiding = useScreenStore(rideRecorder.store, ({ phase }) => phase === 'recording');
  const hasSensor = useScreenStore(sensorConnection.store, ({ sensor }) => sensor !== null);
  const startRide = useStartRide();

  function getRideButton(): RideButton | null {
    if (isRideNext) {
      return hasSensor ? { label: 'Start ride', icon: Bike, onPress: startRide } : null;
    }
    if (!isRiding) return null;
    return { label: 'Back to ride', icon: Bike, onPress: () => router.dismissTo('/ride') };
  }

  return {
    hasSensor,
    isRiding,
    rideButton: getRideButton(),
    buildHref: (path) => (isRideNext ? `${path}?next=ride` : path),
  };
}
