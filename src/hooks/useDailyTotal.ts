import {
  calculateDailyTotal,
  calculateDailyTotals,
  type CurrentGoal,
  type DailyTotal,
} from '../domain/dailyTotal';
import type { DateRange, LocalDate } from '../domain/localDate';
import { useProfile } from './useProfile';
import { useRides } from './useRides';
import { useToday } from './useToday';

function useCurrentGoal(): CurrentGoal {
  return { today: useToday(), dailyGoalMin: useProfile().dailyGoalMin };
}

/** Counts saved rides only. */
export function useDailyTotal(date: LocalDate): DailyTotal {
  return calculateDailyTotal(date, useRides({ startDate: date, endDate: date }), useCurrentGoal());
}

export function useDailyTotals(range: DateRange): DailyTotal[] {
  return calculateDailyTotals(range, useRides(range), useCurrentGoal());
}
