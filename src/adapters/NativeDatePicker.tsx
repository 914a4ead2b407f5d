import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '../domain/datePicker';
import { parseLocalDate, toLocalDate } from '../domain/localDate';

interface PickerOptions {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onValueChange: (event: unknown, date: Date) => void;
  onDismiss: () => void;
}

function toPickerOptions({
  value,
  minDate,
  maxDate,
  onSelect,
  onDismiss,
}: DatePickerProps): PickerOptions {
  return {
    value: parseLocalDate(value),
    minimumDate: minDate ? parseLocalDate(minDate) : undefined,
    maximumDate: maxDate ? endOfDay(parseLocalDate(maxDate)) : undefined,
    onValueChange: (_event, date) => onSelect(toLocalDate(date)),
    onDismiss,
  };
}

/**
 * Opens once per mount. The library's component reopens the dialog whenever a callback's identity
 * changes, which discards the date that the rider has tapped.
 */
function AndroidDateDialog({ onValueChange, onDismiss, ...dates }: PickerOptions): ReactNode {
  const handleValueChange = useEffectEvent(onValueChange);
  const handleDismiss = useEffectEvent(onDismiss);
  const getDates = useEffectEvent(() => dates);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDates(),
      mode: 'date',
      onValueChange: (event, date) => handleValueChange(event, date),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

/** An inline calendar on iOS, a dialog on Android. */
export function NativeDatePicker(props: DatePickerProps): ReactNode {
  const options = toPickerOptions(props);
  if (Platform.OS === 'android') return <AndroidDateDialog {...options} />;
  return (
    <DateTimePicker {...options} mode="date" display="inline" accentColor={props.accentColor} />
  );
}
