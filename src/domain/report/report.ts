import max from 'lodash/max';
import sumBy from 'lodash/sumBy';
import { toWholeMinutes } from '../format';
import { sumZoneDurations } from '../history';
import {
  addLocalDays,
  DAYS_PER_WEEK,
  getWeekRange,
  isDateInRange,
  type DateRange,
  type LocalDate,
} from '../localDate';
import { listWeeksBetween } from '../program/schedule';
import type { Ride } from '../ride';

const REPORT_WEEK_COUNT = 12;

export interface ReportFigures {
  rideCount: number;
  inTargetMin: number;
  /** Weighted by time. Null without heart-rate samples, as is `maxHr`. */
  avgHr: number | null;
  maxHr: number | null;
}

export interface Report {
  range: DateRange;
  rides: Ride[];
  /** Oldest first. */
  weeks: (DateRange & ReportFigures)[];
  total: ReportFigures;
}

function getMeasuredSec(ride: Ride): number {
  return sumBy(sumZoneDurations([ride]), ({ durationSec }) => durationSec);
}

function calculateFigures(rides: Ride[]): ReportFigures {
  const measurements = rides.flatMap((ride) =>
    ride.avgHr === null ? [] : { bpm: ride.avgHr, durationSec: getMeasuredSec(ride) },
  );
  const measuredSec = sumBy(measurements, ({ durationSec }) => durationSec);
  const weightedBpmSum = sumBy(measurements, ({ bpm, durationSec }) => bpm * durationSec);
  return {
    rideCount: rides.length,
    inTargetMin: toWholeMinutes(sumBy(rides, (ride) => ride.secInTarget)),
    avgHr: measuredSec > 0 ? Math.round(weightedBpmSum / measuredSec) : null,
    maxHr: max(rides.map((ride) => ride.maxHr)) ?? null,
  };
}

/** Returns the dates of the rides that `calculateReport` needs: this week and the twelve before. */
export function getReportQueryRange(today: LocalDate): DateRange {
  const startDate = addLocalDays(getWeekRange(today).startDate, -REPORT_WEEK_COUNT * DAYS_PER_WEEK);
  return { startDate, endDate: today };
}

/** This week replaces the oldest one once it has a ride. */
function selectReportRange(rides: Ride[], today: LocalDate): DateRange {
  const { startDate } = getReportQueryRange(today);
  const currentWeek = getWeekRange(today);
  return rides.some((ride) => isDateInRange(ride.localDate, currentWeek))
    ? { startDate: addLocalDays(startDate, DAYS_PER_WEEK), endDate: today }
    : { startDate, endDate: addLocalDays(currentWeek.startDate, -1) };
}

/** Covers twelve weeks that start on Monday, as in History, with or without a program. */
export function calculateReport(queriedRides: Ride[], today: LocalDate): Report {
  const range = selectReportRange(queriedRides, today);
  const rides = queriedRides.filter((ride) => isDateInRange(ride.localDate, range));
  const weeks = listWeeksBetween(range.startDate, range.endDate).map((week) => ({
    startDate: week.startDate,
    endDate: week.endDate < today ? week.endDate : today,
    ...calculateFigures(rides.filter((ride) => isDateInRange(ride.localDate, week))),
  }));
  // Summing whole minutes makes the printed column add up.
  const inTargetMin = sumBy(weeks, (week) => week.inTargetMin);
  return { range, rides, weeks, total: { ...calculateFigures(rides), inTargetMin } };
}
