import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

export type SchemaForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output>;

/** Shows no error before the first submit. After it, every change validates the whole form. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  initialInput: Input,
): SchemaForm<Input, Output> {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: initialInput as DefaultValues<Input>,
  });
  const { subscribe, trigger } = form;
  const { isSubmitted } = form.formState;

  // react-hook-form updates only the changed field's error, but a rule can span several fields.
  useEffect(() => {
    if (!isSubmitted) return undefined;
    return subscribe({ formState: { values: true }, callback: () => void trigger() });
  }, [isSubmitted, subscribe, trigger]);

  return form;
}
