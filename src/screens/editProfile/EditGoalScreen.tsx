import type { ReactNode } from 'react';
import { Hint } from '../../components/Hint';
import { goalSchema, toGoalInput } from '../../domain/profileForms/goalForm';
import { useProfile } from '../../hooks/useProfile';
import { GoalFields } from '../profileForms/GoalFields';
import { ProfileEditor } from './ProfileEditor';

export function EditGoalScreen(): ReactNode {
  const profile = useProfile();
  return (
    <ProfileEditor
      title="Daily goal"
      subtitle="How long would you like to ride in your zone?"
      schema={goalSchema}
      initialInput={toGoalInput(profile)}
    >
      <GoalFields />
      <Hint>A new goal counts from today. Earlier days keep the goal they had.</Hint>
    </ProfileEditor>
  );
}
