import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useColors } from '../theme/colors';
import { CONTROL_RADIUS } from '../theme/layout';
import { getMaxFontScale, TEXT_STYLES } from '../theme/typography';
import { Field, type FieldProps } from './Field';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'onFocus'> {
  /** Shown after the value, such as "bpm". */
  unit?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  unit,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } =
    TEXT_STYLES[inputProps.inputMode === 'numeric' ? 'numberMedium' : 'body'];
  const validBorderColor = isFocused ? colors.accent : colors.outline;
  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[
          styles.box,
          {
            backgroundColor: colors.surface,
            borderColor: error === undefined ? validBorderColor : colors.danger,
          },
          isFocused && styles.focusedBox,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={getMaxFontScale(fontSize)}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.progress}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            { fontFamily, fontSize, color: colors.text },
          ]}
          {...inputProps}
        />
        {unit !== undefined && (
          <Text color="textSecondary" style={styles.unit}>
            {unit}
          </Text>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Border plus padding is constant, so that focus moves nothing.
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    padding: 1,
  },
  focusedBox: { borderWidth: 2, padding: 0 },
  // The box draws the focus indicator.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    paddingHorizontal: 14,
    paddingVertical: 6,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: 132,
    maxHeight: 220,
    paddingTop: 14,
    paddingBottom: 14,
    textAlignVertical: 'top',
  },
  unit: { paddingRight: 14, flexShrink: 0 },
});
