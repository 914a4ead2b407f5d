import { getWallClockTime, type DateRange, type LocalDate } from './localDate';

export interface LocaleSettings {
  /** BCP 47, such as `en-GB`. */
  languageTag: string;
  /** ISO 3166-1 alpha-2, such as `GB`. */
  regionCode: string | null;
  /** Null follows `languageTag`. */
  uses24HourClock: boolean | null;
}

/** The examples are for `en-GB`. */
export interface DateFormatter {
  /** Thursday 13 May */
  formatWeekdayDate(date: LocalDate): string;
  /** Thu 13 May */
  formatShortWeekdayDate(date: LocalDate): string;
  /** 13 May 2027 */
  formatFullDate(date: LocalDate): string;
  /** 22 Mar */
  formatShortDate(date: LocalDate): string;
  /** 22 Mar – 28 Mar */
  formatDateRange(range: DateRange): string;
  /** T */
  formatWeekdayInitial(date: LocalDate): string;
  /** 9:02 */
  formatTime(epochMs: number, utcOffsetMin: number): string;
}

export function createDateFormatter({
  languageTag,
  uses24HourClock,
}: LocaleSettings): DateFormatter {
  // `new Date('YYYY-MM-DD')` is midnight UTC, so formatting in UTC ignores the phone's time zone.
  function createFormat(options: Intl.DateTimeFormatOptions): (date: LocalDate | Date) => string {
    const format = new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
    return (date) => format.format(new Date(date));
  }

  const hourCycle = uses24HourClock ? 'h23' : 'h12';
  const formatShortDate = createFormat({ day: 'numeric', month: 'short' });
  const formatWallClockTime = createFormat({
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock === null ? undefined : hourCycle,
  });

  return {
    formatWeekdayDate: createFormat({ weekday: 'long', day: 'numeric', month: 'long' }),
    formatShortWeekdayDate: createFormat({ weekday: 'short', day: 'numeric', month: 'short' }),
    formatFullDate: createFormat({ day: 'numeric', month: 'short', year: 'numeric' }),
    formatShortDate,
    formatDateRange: ({ startDate, endDate }) =>
      `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`,
    formatWeekdayInitial: createFormat({ weekday: 'narrow' }),
    formatTime: (epochMs, utcOffsetMin) =>
      formatWallClockTime(getWallClockTime(epochMs, utcOffsetMin)),
  };
}
