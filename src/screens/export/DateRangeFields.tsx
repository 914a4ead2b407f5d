import type { ReactNode } from 'react';
import { DateField } from '../../components/DateField';
import type { DateRange } from '../../domain/localDate';
import { useServices } from '../../hooks/useServices';

interface DateRangeFieldsProps {
  range: DateRange;
  isReversed: boolean;
  onChange: (range: DateRange) => void;
}

export function DateRangeFields({
  range: { startDate, endDate },
  isReversed,
  onChange,
}: DateRangeFieldsProps): ReactNode {
  const { formatFullDate } = useServices().dateFormatter;
  return (
    <>
      <DateField
        label="From"
        value={startDate}
        valueText={formatFullDate(startDate)}
        onSelect={(date) => onChange({ startDate: date, endDate })}
      />
      <DateField
        label="To"
        error={isReversed ? 'Choose the From date or a later one.' : undefined}
        value={endDate}
        valueText={formatFullDate(endDate)}
        onSelect={(date) => onChange({ startDate, endDate: date })}
      />
    </>
  );
}
