import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { goalSchema } from '../../domain/profileForms/goalForm';
import { useServices } from '../../hooks/useServices';
import { FormScreen } from '../profileForms/FormScreen';
import { GoalFields } from '../profileForms/GoalFields';
import { ProgramFields } from './ProgramFields';
import { useSetupDraft, useSetupForm } from './SetupDraft';
import { StepIndicator } from './StepIndicator';

export function GoalStepScreen(): ReactNode {
  const { riderProfile } = useServices();
  const { rider, zones, programStart } = useSetupDraft().draft;
  const form = useSetupForm('goalInput', goalSchema);
  // A link can open this step before the others are complete.
  if (!rider || !zones) return <Redirect href="/welcome" />;

  return (
    <FormScreen
      form={form}
      title="Set a daily goal"
      subtitle="How long would you like to ride in your zone?"
      navigationAction={<StepIndicator stepNumber={3} />}
      submitLabel="Finish setup"
      onSubmit={(goal) => riderProfile.completeSetup({ ...rider, ...zones, ...goal, programStart })}
    >
      <GoalFields />
      <ProgramFields />
    </FormScreen>
  );
}
