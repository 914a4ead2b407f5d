import type { DeviceEventRepository } from '../database/deviceEventRepository';
import type { Ports } from '../ports/Ports';
import type { Calendar } from './calendar';

/** Location and notifications. A ride runs without either, so neither method rejects. */
export interface RidePermissions {
  /** The location prompt is unanswered, or the notification prompt has never been offered. */
  hasPendingPrompt(): Promise<boolean>;
  requestPermissions(): Promise<void>;
}

type Dependencies = Pick<Ports, 'locationSource' | 'logger' | 'notifier'> & {
  calendar: Calendar;
  deviceEventRepository: DeviceEventRepository;
};

export function createRidePermissions(dependencies: Dependencies): RidePermissions {
  const { calendar, deviceEventRepository, locationSource, logger, notifier } = dependencies;

  // "Allow once" makes location undetermined again at the next launch, so it is asked again.
  async function isLocationPromptPending(): Promise<boolean> {
    return (await locationSource.getAccess()) === 'undetermined';
  }

  async function isNotificationPromptPending(): Promise<boolean> {
    if (deviceEventRepository.findEventDate('ridePermissionsExplained') !== null) return false;
    return (await notifier.getPermission()) === 'undetermined';
  }

  return {
    async hasPendingPrompt() {
      try {
        return (await isLocationPromptPending()) || (await isNotificationPromptPending());
      } catch (error) {
        logger.logError('Failed to read the ride permissions', error);
        return false;
      }
    },

    async requestPermissions() {
      try {
        if (await isLocationPromptPending()) await locationSource.requestAccess();
        if (await isNotificationPromptPending()) await notifier.requestPermission();
        deviceEventRepository.saveEventDate('ridePermissionsExplained', calendar.getToday());
      } catch (error) {
        logger.logError('Failed to request the ride permissions', error);
      }
    },
  };
}
