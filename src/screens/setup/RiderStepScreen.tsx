import { router } from 'expo-router';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { SwitchRow } from '../../components/SwitchRow';
import { PROFILE_DEFAULTS } from '../../domain/profile';
import { createRiderSchema } from '../../domain/profileForms/riderForm';
import { useToday } from '../../hooks/useToday';
import { FormScreen } from '../profileForms/FormScreen';
import { RiderFields } from '../profileForms/RiderFields';
import { useSetupDraft, useSetupForm } from './SetupDraft';
import { StepIndicator } from './StepIndicator';

export function RiderStepScreen(): ReactNode {
  const { updateDraft } = useSetupDraft();
  const form = useSetupForm('riderInput', createRiderSchema(PROFILE_DEFAULTS, useToday()));
  return (
    <FormScreen
      form={form}
      title="About you"
      subtitle="Your age sets your heart-rate zones."
      navigationAction={<StepIndicator stepNumber={1} />}
      submitLabel="Continue"
      onSubmit={(rider) => {
        updateDraft({ rider });
        router.navigate('/setup/zones');
      }}
    >
      <RiderFields target={PROFILE_DEFAULTS} autoFocus extraHealthRow={<DoctorRangeSwitch />} />
    </FormScreen>
  );
}

/** Selects the source with which the next step opens. */
function DoctorRangeSwitch(): ReactNode {
  const { draft, updateDraft } = useSetupDraft();
  return (
    <SwitchRow
      icon={Stethoscope}
      title="A range from my doctor"
      subtitle="I’ll enter it in the next step"
      isOn={draft.zonesInput.source === 'doctor'}
      onChange={(isOn) =>
        updateDraft({ zonesInput: { ...draft.zonesInput, source: isOn ? 'doctor' : 'age' } })
      }
    />
  );
}
