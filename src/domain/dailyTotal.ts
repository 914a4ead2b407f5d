import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import { listDatesInRange, type DateRange, type LocalDate } from './localDate';
import type { Ride } from './ride';

export interface DailyTotal {
  date: LocalDate;
  secInTarget: number;
  goalSec: number;
  met: boolean;
}

export interface CurrentGoal {
  today: LocalDate;
  dailyGoalMin: number;
}

/**
 * `rides` are those of `date`, oldest first. A past date keeps the goal of its last ride, so that a
 * later goal never rewrites history.
 */
export function calculateDailyTotal(
  date: LocalDate,
  rides: Ride[],
  currentGoal: CurrentGoal,
): DailyTotal {
  const lastRide = rides.at(-1);
  const { dailyGoalMin } = lastRide && date < currentGoal.today ? lastRide : currentGoal;
  const goalSec = dailyGoalMin * 60;
  const secInTarget = sumBy(rides, (ride) => ride.secInTarget);
  return { date, secInTarget, goalSec, met: secInTarget >= goalSec };
}

/** Returns one total for each date of `range`. `rides` are ordered oldest first. */
export function calculateDailyTotals(
  range: DateRange,
  rides: Ride[],
  currentGoal: CurrentGoal,
): DailyTotal[] {
  const ridesByDate = groupBy(rides, (ride) => ride.localDate);
  return listDatesInRange(range).map((date) =>
    calculateDailyTotal(date, ridesByDate[date] ?? [], currentGoal),
  );
}
