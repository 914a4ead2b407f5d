import sumBy from 'lodash/sumBy';
import type { DeviceEventRepository } from '../../database/deviceEventRepository';
import type { RideRepository } from '../../database/rideRepository';
import type { Ride } from '../../domain/ride';
import type { Ports } from '../../ports/Ports';

/** The goal of a ride's date. `secInTarget` is the ride's own time; earlier rides are added. */
export interface DailyGoal {
  getSecToGoal(secInTarget: number): number;
  /** Shows the notification when the ride reaches the goal, at most once per date. */
  notifyIfMet(secInTarget: number): void;
}

export type DailyGoalDependencies = Pick<Ports, 'logger' | 'notifier'> & {
  deviceEventRepository: DeviceEventRepository;
  rideRepository: RideRepository;
};

export function createDailyGoal(dependencies: DailyGoalDependencies, ride: Ride): DailyGoal {
  const { deviceEventRepository, logger, notifier, rideRepository } = dependencies;
  const { localDate, dailyGoalMin } = ride;
  const earlierRides = rideRepository.listSavedRides({ startDate: localDate, endDate: localDate });
  const requiredSec = dailyGoalMin * 60 - sumBy(earlierRides, (earlier) => earlier.secInTarget);
  let isMet = ride.secInTarget >= requiredSec;

  async function showNotification(): Promise<void> {
    if (deviceEventRepository.findEventDate('goalNotified') === localDate) return;
    await notifier.showNotification({
      title: 'Daily goal reached',
      body: `${dailyGoalMin} minutes in your zone today. Well done.`,
    });
    deviceEventRepository.saveEventDate('goalNotified', localDate);
  }

  return {
    getSecToGoal: (secInTarget) => Math.max(0, requiredSec - secInTarget),

    notifyIfMet(secInTarget) {
      if (isMet || secInTarget < requiredSec) return;
      isMet = true;
      showNotification().catch((error) =>
        logger.logError(`Failed to show or record the goal notification of ${localDate}`, error),
      );
    },
  };
}
