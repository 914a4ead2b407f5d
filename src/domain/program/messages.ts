import meanBy from 'lodash/meanBy';
import { formatCount } from '../format';
import { countDaysBetween, type LocalDate } from '../localDate';
import { PROGRAM_WEEK_COUNT, type WeekPlan } from './plan';
import { isBehindPlan, type ProgramProgress, type ProgramWeek } from './progress';

const ROUTINE_WEEK_COUNT = 3;

export function getProgramTitle(progress: ProgramProgress | null): string {
  switch (progress?.phase) {
    case undefined:
      return '12-week program';
    case 'upcoming':
      return `Starts in ${formatCount(progress.daysUntilStart, 'day')}`;
    case 'active':
      return `Week ${progress.currentWeek.plan.weekNumber} of ${PROGRAM_WEEK_COUNT}`;
    case 'complete':
      return 'Program complete';
  }
}

export function describePlan({ rideCount, perRideMin }: WeekPlan): string {
  return `${rideCount} rides of ${perRideMin} min`;
}

export function getWeekAdvice(plan: WeekPlan, canPromptForEffort: boolean): string {
  return canPromptForEffort ? plan.advice : (plan.effortNeutralAdvice ?? plan.advice);
}

/** Never asks for missing minutes in zone, so that it suits a rider on medication too. */
export function describeCurrentWeek(week: ProgramWeek, today: LocalDate): string {
  const { weekNumber, rideCount, weeklyMin } = week.plan;
  const remainingRideCount = rideCount - week.rides.length;
  if (week.completion === 1) return `That’s week ${weekNumber} done. Enjoy your rest!`;
  if (remainingRideCount <= 0) return 'Your rides are done, and that builds the habit.';
  if (week.inTargetMin >= weeklyMin) return 'You have your minutes. Ride again if you like.';
  if (isBehindPlan(week, today)) return 'A lighter week. No need to catch up.';

  const remainingDays = formatCount(countDaysBetween(today, week.endDate) + 1, 'day');
  return `${formatCount(remainingRideCount, 'ride')} to go, with ${remainingDays} left.`;
}

/** Uses the mean ride count of the latest weeks with rides. `weeks` must have a ride. */
export function describeRoutine({ weeks }: ProgramProgress): string {
  const latestWeeks = weeks.filter((week) => week.rides.length > 0).slice(-ROUTINE_WEEK_COUNT);
  const rideCount = Math.round(meanBy(latestWeeks, (week) => week.rides.length));
  return `You finished at about ${formatCount(rideCount, 'ride')} a week. Your daily goal carries on as before.`;
}
