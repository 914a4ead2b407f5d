import sortBy from 'lodash/sortBy';
import { addLocalDays, DAYS_PER_WEEK, type DateRange, type LocalDate } from '../localDate';
import { PROGRAM_WEEK_COUNT, type WeekPlan } from './plan';
import {
  calculateProgramProgress,
  findResumeWeekNumber,
  isBehindPlan,
  type ProgramProgress,
  type ProgramWeek,
} from './progress';
import { getProgramRange, listWeeksBetween, type Enrollment } from './schedule';

/** The result of repeating one week. Its plan applies from today. */
export interface RepeatOption {
  plan: WeekPlan;
  /** The week in which the rider's break began. */
  isResumeWeek: boolean;
  /** The value to store in the profile. */
  repeatedWeeks: DateRange[];
  weekEndDate: LocalDate;
  programEndDate: LocalDate;
}

/** Returns `repeatedWeeks` without the week that contains `today`. */
export function omitCurrentWeek(repeatedWeeks: DateRange[], today: LocalDate): DateRange[] {
  return repeatedWeeks.filter((week) => week.endDate < today);
}

function canMeetCurrentPlan(progress: ProgramProgress, enrollment: Enrollment): boolean {
  const result = calculateProgramProgress({ ...progress, enrollment });
  return result.phase === 'active' && !isBehindPlan(result.currentWeek, result.today);
}

/**
 * Every week from `week` on becomes a repeated week. The current week is the exception when it can
 * serve as the new attempt, which needs enough remaining days for the rides.
 */
export function calculateRepeatedWeeks(progress: ProgramProgress, week: ProgramWeek): DateRange[] {
  const { enrollment, today } = progress;
  const throughCurrentWeek = [
    ...enrollment.repeatedWeeks.filter(({ startDate }) => startDate < week.startDate),
    ...listWeeksBetween(week.startDate, today),
  ];
  const beforeCurrentWeek = omitCurrentWeek(throughCurrentWeek, today);
  const isCurrentWeekUsable =
    week.endDate < today &&
    canMeetCurrentPlan(progress, { ...enrollment, repeatedWeeks: beforeCurrentWeek });
  return isCurrentWeekUsable ? beforeCurrentWeek : throughCurrentWeek;
}

/** Returns the weeks that have started and are not yet repeated, latest first. */
export function listRepeatableWeeks({ weeks, today }: ProgramProgress): ProgramWeek[] {
  return weeks.filter((week) => !week.isRepeated && week.startDate <= today).reverse();
}

/** The first option is the one to suggest. */
export function listRepeatOptions(progress: ProgramProgress): RepeatOption[] {
  const resumeWeekNumber = findResumeWeekNumber(progress);
  const options = listRepeatableWeeks(progress).map((week) => {
    const repeatedWeeks = calculateRepeatedWeeks(progress, week);
    const programEndDate = getProgramRange({ ...progress.enrollment, repeatedWeeks }).endDate;
    const laterWeekCount = PROGRAM_WEEK_COUNT - week.plan.weekNumber;
    return {
      plan: week.plan,
      isResumeWeek: week.plan.weekNumber === resumeWeekNumber,
      repeatedWeeks,
      weekEndDate: addLocalDays(programEndDate, -laterWeekCount * DAYS_PER_WEEK),
      programEndDate,
    };
  });
  return sortBy(options, (option) => !option.isResumeWeek);
}
