import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {
  createContext,
  createElement,
  use,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import type { DatePickerProps } from '../domain/datePicker';
import { useColors } from '../theme/colors';
import { CONTROL_RADIUS } from '../theme/layout';
import { Field, type FieldProps } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The entry point supplies the platform's picker. */
export const DatePickerContext = createContext<ComponentType<DatePickerProps> | null>(null);

interface DateFieldProps
  extends FieldProps, Pick<DatePickerProps, 'value' | 'minDate' | 'maxDate' | 'onSelect'> {
  /** The formatted `value`, or a prompt while no date is chosen. */
  valueText: string;
}

export function DateField({
  label,
  hint,
  error,
  valueText,
  onSelect,
  ...pickerProps
}: DateFieldProps): ReactNode {
  const colors = useColors();
  const DatePicker = use(DatePickerContext);
  const [isOpen, setIsOpen] = useState(false);
  if (!DatePicker) throw new Error('DateField requires a DatePickerContext provider');

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}, ${valueText}`}
        aria-expanded={isOpen}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(!isOpen);
        }}
        style={[
          styles.box,
          {
            backgroundColor: colors.surface,
            borderColor: error === undefined ? colors.outline : colors.danger,
          },
        ]}
      >
        <Text variant="bodyStrong">{valueText}</Text>
        <CalendarDays color={colors.accent} size={24} />
      </Touchable>
      {isOpen &&
        createElement(DatePicker, {
          ...pickerProps,
          accentColor: colors.accent,
          onDismiss: () => setIsOpen(false),
          onSelect(date) {
            // iOS's inline calendar also selects a date while its month wheel turns, so it stays open.
            if (Platform.OS !== 'ios') setIsOpen(false);
            onSelect(date);
          },
        })}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    minHeight: 58,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    paddingHorizontal: 15,
  },
});
