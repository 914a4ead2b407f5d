import { parseLocalDate, type DateRange, type LocalDate } from '../domain/localDate';
import { useServices } from './useServices';
import { useToday } from './useToday';

interface DateLabels {
  formatDateLabel: (date: LocalDate) => string;
  formatRangeLabel: (range: DateRange) => string;
}

/** A label includes the year unless it starts in the current year. */
export function useDateLabels(): DateLabels {
  const { dateFormatter } = useServices();
  const currentYear = getYear(useToday());

  function formatDateLabel(date: LocalDate): string {
    return getYear(date) === currentYear
      ? dateFormatter.formatWeekdayDate(date)
      : dateFormatter.formatFullDate(date);
  }

  return {
    formatDateLabel,
    formatRangeLabel(range) {
      const { startDate, endDate } = range;
      if (startDate === endDate) return formatDateLabel(startDate);
      if (getYear(startDate) === currentYear) return dateFormatter.formatDateRange(range);
      return `${dateFormatter.formatShortDate(startDate)} – ${dateFormatter.formatFullDate(endDate)}`;
    },
  };
}

function getYear(date: LocalDate): number {
  return parseLocalDate(date).getFullYear();
}
