import {
  addLocalDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  type DateRange,
  type LocalDate,
} from '../localDate';
import type { Profile } from '../profile';
import { PROGRAM_WEEK_COUNT, WEEK_PLANS, type WeekPlan } from './plan';

const MAX_DAYS_UNTIL_START = 365;

export interface Enrollment {
  programStart: LocalDate;
  repeatedWeeks: DateRange[];
}

/** Seven days that begin on the weekday of `programStart`. */
export interface ScheduledWeek extends DateRange {
  plan: WeekPlan;
  /** The next week has the same plan, so this one subtracts 1 from the week number once it ends. */
  isRepeated: boolean;
}

type ProgramSettings = Pick<Profile, 'programStart' | 'repeatedWeeks'>;

/** Returns the profile changes that start or restart the program, or leave it for null. */
export function resetProgram(programStart: LocalDate | null): ProgramSettings {
  return { programStart, repeatedWeeks: [] };
}

/** The dates that a rider can choose. An earlier start would be complete at once. */
export function getStartDateRange(today: LocalDate): DateRange {
  return {
    startDate: addLocalDays(today, 1 - PROGRAM_WEEK_COUNT * DAYS_PER_WEEK),
    endDate: addLocalDays(today, MAX_DAYS_UNTIL_START),
  };
}

export function getEnrollment({ programStart, repeatedWeeks }: ProgramSettings): Enrollment | null {
  return programStart === null ? null : { programStart, repeatedWeeks };
}

function getWeekAtIndex(firstDate: LocalDate, weekIndex: number): DateRange {
  const startDate = addLocalDays(firstDate, weekIndex * DAYS_PER_WEEK);
  return { startDate, endDate: addLocalDays(startDate, DAYS_PER_WEEK - 1) };
}

/** Returns consecutive weeks from `firstDate`, up to the one that contains `lastDate`. */
export function listWeeksBetween(firstDate: LocalDate, lastDate: LocalDate): DateRange[] {
  const weekCount = Math.floor(countDaysBetween(firstDate, lastDate) / DAYS_PER_WEEK) + 1;
  return Array.from({ length: weekCount }, (_, weekIndex) => getWeekAtIndex(firstDate, weekIndex));
}

/** Returns the twelve weeks and the repeated ones, in date order. */
export function listScheduledWeeks({ programStart, repeatedWeeks }: Enrollment): ScheduledWeek[] {
  const repeatedStartDates = new Set(repeatedWeeks.map((week) => week.startDate));
  const weeks: ScheduledWeek[] = [];
  for (const plan of WEEK_PLANS) {
    let isRepeated: boolean;
    do {
      const range = getWeekAtIndex(programStart, weeks.length);
      isRepeated = repeatedStartDates.has(range.startDate);
      weeks.push({ ...range, plan, isRepeated });
    } while (isRepeated);
  }
  return weeks;
}

export function getProgramRange(enrollment: Enrollment): DateRange {
  const startDate = enrollment.programStart;
  const { endDate } = getWeekAtIndex(startDate, listScheduledWeeks(enrollment).length - 1);
  return { startDate, endDate };
}
