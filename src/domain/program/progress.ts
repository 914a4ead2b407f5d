import sumBy from 'lodash/sumBy';
import takeRightWhile from 'lodash/takeRightWhile';
import { toWholeMinutes } from '../format';
import { countDaysBetween, isDateInRange, type DateRange, type LocalDate } from '../localDate';
import type { Ride } from '../ride';
import {
  getProgramRange,
  listScheduledWeeks,
  type Enrollment,
  type ScheduledWeek,
} from './schedule';

/** A past week under this `completion` counts as part of an adjacent break. */
const MISSED_WEEK_COMPLETION = 0.5;

export interface ProgramInput {
  enrollment: Enrollment;
  /** Rides outside the program's dates are ignored. */
  rides: Ride[];
  today: LocalDate;
  canPromptForEffort: boolean;
}

export interface ProgramWeek extends ScheduledWeek {
  rides: Ride[];
  inTargetMin: number;
  /** From 0 to 1, which means that the plan is met. */
  completion: number;
}

export type ProgramProgress = ProgramInput & { range: DateRange; weeks: ProgramWeek[] } & (
    | { phase: 'upcoming'; daysUntilStart: number }
    | { phase: 'active'; currentWeek: ProgramWeek }
    | { phase: 'complete' }
  );

function calculateWeekResult(week: ScheduledWeek, input: ProgramInput): ProgramWeek {
  const rides = input.rides.filter((ride) => isDateInRange(ride.localDate, week));
  const inTargetMin = toWholeMinutes(sumBy(rides, (ride) => ride.secInTarget));
  const rideRatio = Math.min(rides.length / week.plan.rideCount, 1);
  const minuteRatio = Math.min(inTargetMin / week.plan.weeklyMin, 1);
  // When the zone may be out of reach, the rides alone meet the plan.
  const completion = input.canPromptForEffort ? (rideRatio + minuteRatio) / 2 : rideRatio;
  return { ...week, rides, inTargetMin, completion };
}

export function calculateProgramProgress(input: ProgramInput): ProgramProgress {
  const { enrollment, today } = input;
  const weeks = listScheduledWeeks(enrollment).map((week) => calculateWeekResult(week, input));
  const program = { ...input, weeks, range: getProgramRange(enrollment) };
  const daysUntilStart = countDaysBetween(today, enrollment.programStart);
  if (daysUntilStart > 0) return { ...program, phase: 'upcoming', daysUntilStart };

  const currentWeek = weeks.find((week) => isDateInRange(today, week));
  if (!currentWeek) return { ...program, phase: 'complete' };
  return { ...program, phase: 'active', currentWeek };
}

/** The minutes are not reached, and the remaining rides no longer fit at one ride a day. */
export function isBehindPlan(week: ProgramWeek, today: LocalDate): boolean {
  const hasRiddenToday = week.rides.some((ride) => ride.localDate === today);
  const availableDayCount = countDaysBetween(today, week.endDate) + (hasRiddenToday ? 0 : 1);
  const remainingRideCount = week.plan.rideCount - week.rides.length;
  return week.inTargetMin < week.plan.weeklyMin && remainingRideCount > availableDayCount;
}

/**
 * Returns the number of the week in which the rider's break began, or null without a break. A break
 * is the latest run of missed weeks, if one of them has no ride. Repeating any week resolves it.
 */
export function findResumeWeekNumber({ weeks, today }: ProgramProgress): number | null {
  const startedWeeks = weeks.filter((week) => week.startDate <= today);
  const pastWeeksSinceRepeat = takeRightWhile(startedWeeks, (week) => !week.isRepeated).filter(
    (week) => week.endDate < today,
  );
  const missedWeeks = takeRightWhile(
    pastWeeksSinceRepeat,
    (week) => week.completion < MISSED_WEEK_COMPLETION,
  );
  if (missedWeeks.every((week) => week.rides.length > 0)) return null;
  return missedWeeks[0]?.plan.weekNumber ?? null;
}

export interface ProgramTotals {
  rideCount: number;
  /** The sum of the weeks' whole minutes, so that it matches the list of weeks. */
  inTargetMin: number;
  movingSec: number;
  /** Null when no ride has a distance. */
  distanceM: number | null;
}

/** Includes repeated weeks. */
export function calculateProgramTotals({ weeks }: ProgramProgress): ProgramTotals {
  const rides = weeks.flatMap((week) => week.rides);
  const hasDistance = rides.some((ride) => ride.distanceM !== null);
  return {
    rideCount: rides.length,
    inTargetMin: sumBy(weeks, (week) => week.inTargetMin),
    movingSec: sumBy(rides, (ride) => ride.movingSec),
    distanceM: hasDistance ? sumBy(rides, (ride) => ride.distanceM ?? 0) : null,
  };
}
