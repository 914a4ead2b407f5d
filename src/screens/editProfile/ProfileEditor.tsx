import isEqual from 'lodash/isEqual';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import type { Profile } from '../../domain/profile';
import { useProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';
import { FormScreen } from '../profileForms/FormScreen';
import { useSchemaForm } from '../profileForms/useSchemaForm';

interface ProfileEditorProps<Input> extends PropsWithChildren {
  title: string;
  subtitle?: string;
  schema: z.ZodType<Partial<Profile>, Input>;
  initialInput: Input;
}

/** A form that saves its output to the profile and closes. */
export function ProfileEditor<Input extends FieldValues>({
  schema,
  initialInput,
  children,
  ...header
}: ProfileEditorProps<Input>): ReactNode {
  const { riderProfile } = useServices();
  const profile = useProfile();
  const form = useSchemaForm(schema, initialInput);
  const [isSaved, setIsSaved] = useState(false);
  const output = schema.safeParse(useWatch({ control: form.control })).data;
  const matchesProfile = output !== undefined && isEqual({ ...profile, ...output }, profile);
  const hasChanges = form.formState.isDirty && !matchesProfile;

  function saveChanges(changes: Partial<Profile>): void {
    riderProfile.updateProfile(changes);
    setIsSaved(true);
  }

  return (
    <>
      <FormScreen {...header} form={form} submitLabel="Save" onSubmit={saveChanges}>
        {children}
      </FormScreen>
      <UnsavedChangesGuard hasChanges={hasChanges} isSaved={isSaved} />
    </>
  );
}
