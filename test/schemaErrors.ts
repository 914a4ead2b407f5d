import type { z } from 'zod';

/** Returns the first message for each field path, which is the one that a form shows. */
export function getSchemaErrors(schema: z.ZodType, input: unknown) {
  const errors: Record<string, string> = {};
  for (const issue of schema.safeParse(input).error?.issues ?? []) {
    errors[issue.path.join('.')] ??= issue.message;
  }
  return errors;
}
