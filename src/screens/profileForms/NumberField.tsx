import { use, useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactNode } from 'react';
import { useController, type FieldPath } from 'react-hook-form';
import { View, type StyleProp, type TextInput, type ViewStyle } from 'react-native';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { useKeyboardShowEffect } from '../../components/useKeyboardShowEffect';
import type { GoalInput } from '../../domain/profileForms/goalForm';
import type { RiderInput } from '../../domain/profileForms/riderForm';
import type { ZonesInput } from '../../domain/profileForms/zonesForm';
import { ScrollToFieldContext } from './useFieldScrolling';

interface NumberFieldProps extends Pick<TextFieldProps, 'label' | 'hint' | 'unit' | 'autoFocus'> {
  name: FieldPath<RiderInput & ZonesInput & GoalInput>;
  style?: StyleProp<ViewStyle>;
}

/** A numeric input of the enclosing `FormScreen`. */
export function NumberField({ name, style, ...textFieldProps }: NumberFieldProps): ReactNode {
  const { field, fieldState, formState } = useController<Record<string, string>>({ name });
  const { ref: registerInput, value, onChange, onBlur } = field;
  const scrollToField = use(ScrollToFieldContext);
  const viewRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(registerInput, () => inputRef.current);

  function scrollIntoViewIfFocused(): void {
    if (viewRef.current && inputRef.current?.isFocused()) scrollToField(viewRef.current);
  }

  useKeyboardShowEffect(scrollIntoViewIfFocused);

  // A failed submit focuses the first invalid field, so only that one scrolls.
  const handleError = useEffectEvent(scrollIntoViewIfFocused);
  useEffect(() => {
    if (fieldState.invalid) handleError();
  }, [fieldState.invalid, formState.submitCount]);

  return (
    <View ref={viewRef} style={style}>
      <TextField
        ref={inputRef}
        inputMode="numeric"
        autoComplete="off"
        returnKeyType="done"
        value={value}
        error={fieldState.error?.message}
        onChangeText={onChange}
        onBlur={onBlur}
        {...textFieldProps}
      />
    </View>
  );
}
