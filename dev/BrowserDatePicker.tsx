import type { ReactNode } from 'react';
import type { DatePickerProps } from '../src/domain/datePicker';

export function BrowserDatePicker({
  value,
  minDate,
  maxDate,
  onSelect,
}: DatePickerProps): ReactNode {
  return (
    <form
      action={(data) => onSelect(data.get('date') as string)}
      style={{ display: 'flex', gap: 8 }}
    >
      <input
        aria-label="Date"
        name="date"
        type="date"
        required
        defaultValue={value}
        min={minDate}
        max={maxDate}
        style={{ flex: 1, fontSize: 17, padding: 12 }}
      />
      <button style={{ fontSize: 17, padding: 12 }}>Set date</button>
    </form>
  );
}
