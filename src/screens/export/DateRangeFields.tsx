import type { ReactNode } from 'react';
import { DateField } from '../../components/DateField';
import type { DateRange } from '../../domain/localDate';
import { useServices } from '../../hooks/useServices';

interface DateRangeFieldsProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

/** A date chosen beyond the other end moves that end too, so the range is never reversed. */
export function DateRangeFields({
  range: { startDate, endDate },
  onChange,
}: DateRangeFieldsProps): ReactNode {
  const { formatFullDate } = useServices().dateFormatter;
  return (
    <>
      <DateField
        label="From"
        value={startDate}
        valueText={formatFullDate(startDate)}
        onSelect={(date) => onChange({ startDate: date, endDate: date > endDate ? date : endDate })}
      />
      <DateField
        label="To"
        value={endDate}
        valueText={formatFullDate(endDate)}
        onSelect={(date) =>
          onChange({ startDate: date < startDate ? date : startDate, endDate: date })
        }
      />
    </>
  );
}
