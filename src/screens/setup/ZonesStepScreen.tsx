import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { PROFILE_DEFAULTS, type RiderSettings } from '../../domain/profile';
import { createZonesSchema } from '../../domain/profileForms/zonesForm';
import { useToday } from '../../hooks/useToday';
import { FormScreen } from '../profileForms/FormScreen';
import { ZonesFields } from '../profileForms/ZonesFields';
import { useSetupDraft, useSetupForm } from './SetupDraft';
import { StepIndicator } from './StepIndicator';

export function ZonesStepScreen(): ReactNode {
  const { rider } = useSetupDraft().draft;
  // A link can open this step before the first is complete.
  return rider ? <ZonesStep rider={rider} /> : <Redirect href="/welcome" />;
}

function ZonesStep({ rider }: { rider: RiderSettings }): ReactNode {
  const { updateDraft } = useSetupDraft();
  const schema = createZonesSchema({ ...PROFILE_DEFAULTS, ...rider }, useToday());
  const form = useSetupForm('zonesInput', schema);
  return (
    <FormScreen
      form={form}
      title="Pick your zone"
      navigationAction={<StepIndicator stepNumber={2} />}
      submitLabel="Continue"
      onSubmit={(zones) => {
        updateDraft({ zones });
        router.navigate('/setup/goal');
      }}
    >
      <ZonesFields rider={rider} />
    </FormScreen>
  );
}
