import { type PropsWithChildren, type ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { SaveFailureNotice } from '../../components/SaveFailureNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAction } from '../../hooks/useAction';
import { CARD_GAP } from '../../theme/layout';
import { ScrollToFieldContext, useFieldScrolling } from './useFieldScrolling';
import type { SchemaForm } from './useSchemaForm';

interface FormScreenProps<Input extends FieldValues, Output> extends PropsWithChildren {
  form: SchemaForm<Input, Output>;
  title: string;
  subtitle?: string;
  navigationAction?: ReactNode;
  submitLabel: string;
  /** Receives valid values only. When it throws, the screen says so and keeps the input. */
  onSubmit: (output: Output) => void;
}

export function FormScreen<Input extends FieldValues, Output>({
  form,
  title,
  subtitle,
  navigationAction,
  submitLabel,
  onSubmit,
  children,
}: FormScreenProps<Input, Output>): ReactNode {
  const { scrollViewRef, contentRef, scrollToField } = useFieldScrolling();
  const { runAction: submitForm, hasFailed } = useAction(
    form.handleSubmit((output) => {
      Keyboard.dismiss();
      onSubmit(output);
    }),
  );

  return (
    <Screen
      scrollViewRef={scrollViewRef}
      navigationAction={navigationAction}
      footer={
        <>
          {hasFailed && <SaveFailureNotice subject="that" />}
          <Button label={submitLabel} onPress={submitForm} />
        </>
      }
    >
      <View ref={contentRef} style={styles.content}>
        <ScreenHeader title={title} subtitle={subtitle} />
        <FormProvider {...form}>
          <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
        </FormProvider>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP },
});
