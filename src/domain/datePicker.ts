import type { LocalDate } from './localDate';

/** Contract between `DateField` and the platform's picker, which is mounted only while open. */
export interface DatePickerProps {
  value: LocalDate;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  accentColor: string;
  onSelect: (date: LocalDate) => void;
  onDismiss: () => void;
}
