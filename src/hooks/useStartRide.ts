import { router } from 'expo-router';
import { useAction } from './useAction';
import { useServices } from './useServices';

/** Starts a ride without checking the sensor or the permissions. */
export function useStartRecording(): () => void {
  const { rideRecorder } = useServices();
  return () => {
    rideRecorder.startRide();
    // Sensors stays available during a ride, so the phase change alone does not close it.
    router.dismissTo('/ride');
  };
}

/** Starts a ride, or opens the screen of the step that must come first. */
export function useStartRide(): () => void {
  const { ridePermissions, sensorConnection } = useServices();
  const startRecording = useStartRecording();
  const { runAction } = useAction(async () => {
    if (!sensorConnection.store.getState().sensor) router.navigate('/sensors?next=ride');
    else if (await ridePermissions.hasPendingPrompt()) router.navigate('/ride-permissions');
    else startRecording();
  });
  return runAction;
}
