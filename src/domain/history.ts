import sumBy from 'lodash/sumBy';
import {
  addLocalDays,
  DAYS_PER_WEEK,
  getWeekRange,
  isDateInRange,
  type DateRange,
  type LocalDate,
} from './localDate';
import type { Ride, RideTotals } from './ride';
import { ZONES, type Zone } from './zones';

/** The duration that one bar or point of a chart aggregates. */
export type HistoryInterval = 'day' | 'week';

/** A period is what one chart shows: the 7 days of a week, or 8 weeks. */
const PERIODS = {
  day: { intervalCount: DAYS_PER_WEEK, daysPerInterval: 1 },
  week: { intervalCount: 8, daysPerInterval: DAYS_PER_WEEK },
};

export interface ZoneDuration {
  /** Null for the time below zone 1. */
  zone: Zone | null;
  durationSec: number;
}

export interface RangeTotal {
  range: DateRange;
  rideCount: number;
  secInTarget: number;
  zoneDurations: ZoneDuration[];
}

/** Returns the time below zone 1, then zones 1 to 5. */
export function sumZoneDurations(rides: RideTotals[]): ZoneDuration[] {
  return [null, ...ZONES].map((zone) => ({
    zone,
    durationSec: sumBy(rides, (ride) =>
      zone === null ? ride.secBelowZones : ride.secInZone[`z${zone}`],
    ),
  }));
}

/** `periodOffset` 0 is the period that ends with this week, and −1 the one before it. */
export function getPeriodRange(
  interval: HistoryInterval,
  today: LocalDate,
  periodOffset: number,
): DateRange {
  const { intervalCount, daysPerInterval } = PERIODS[interval];
  const dayCount = intervalCount * daysPerInterval;
  const endDate = addLocalDays(getWeekRange(today).endDate, periodOffset * dayCount);
  return { startDate: addLocalDays(endDate, 1 - dayCount), endDate };
}

/** Counts only the `rides` that started within `range`. */
export function calculateRangeTotal(range: DateRange, rides: Ride[]): RangeTotal {
  const ridesInRange = rides.filter((ride) => isDateInRange(ride.localDate, range));
  return {
    range,
    rideCount: ridesInRange.length,
    secInTarget: sumBy(ridesInRange, (ride) => ride.secInTarget),
    zoneDurations: sumZoneDurations(ridesInRange),
  };
}

/** Returns one total for each day or week of `period`, oldest first. */
export function calculateIntervalTotals(
  interval: HistoryInterval,
  period: DateRange,
  rides: Ride[],
): RangeTotal[] {
  const { intervalCount, daysPerInterval } = PERIODS[interval];
  return Array.from({ length: intervalCount }, (_, intervalIndex) => {
    const startDate = addLocalDays(period.startDate, intervalIndex * daysPerInterval);
    const endDate = addLocalDays(startDate, daysPerInterval - 1);
    return calculateRangeTotal({ startDate, endDate }, rides);
  });
}
