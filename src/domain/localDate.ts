import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A calendar date as `YYYY-MM-DD`, without a time zone. String order is date order. */
export type LocalDate = string;

/** Includes both dates. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export const DAYS_PER_WEEK = 7;

/** Returns a Date whose UTC fields hold the wall-clock time at `utcOffsetMin`. */
export function getWallClockTime(epochMs: number, utcOffsetMin: number): Date {
  return new Date(epochMs + utcOffsetMin * 60_000);
}

export function getLocalDate(epochMs: number, utcOffsetMin: number): LocalDate {
  return getWallClockTime(epochMs, utcOffsetMin).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns midnight of `date` in the runtime's time zone. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

/** Returns the calendar date of `date` in the runtime's time zone. */
export function toLocalDate(date: Date): LocalDate {
  return formatISO(date, { representation: 'date' });
}

/** Returns `YYYYMMDD`, for file names. */
export function formatCompactDate(date: LocalDate): string {
  return date.replaceAll('-', '');
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}

/** Returns the Monday-to-Sunday week that contains `date`. */
export function getWeekRange(date: LocalDate): DateRange {
  const startDate = toLocalDate(startOfISOWeek(parseLocalDate(date)));
  return { startDate, endDate: addLocalDays(startDate, DAYS_PER_WEEK - 1) };
}

export function listDatesInRange({ startDate, endDate }: DateRange): LocalDate[] {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, dayIndex) => addLocalDays(startDate, dayIndex));
}

export function isDateInRange(date: LocalDate, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}
