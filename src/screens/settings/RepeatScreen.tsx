import BellMinus from 'lucide-react-native/icons/bell-minus';
import type { ReactNode } from 'react';
import { Hint } from '../../components/Hint';
import { SaveFailureNotice } from '../../components/SaveFailureNotice';
import { Screen } from '../../components/Screen';
import { ChoiceGroup, type Choice } from './ChoiceGroup';
import { useProfileUpdate } from './useProfileUpdate';

const REPEAT_SEC_CHOICES: Choice<number>[] = [
  { value: 30, title: '30 seconds', subtitle: 'While you learn your zone' },
  { value: 60, title: '60 seconds', subtitle: 'Right for most rides' },
  { value: 90, title: '90 seconds', subtitle: 'For rolling hills' },
  { value: 120, title: '120 seconds', subtitle: 'For riding in company' },
];

export function RepeatScreen(): ReactNode {
  const { profile, updateProfile, hasFailed } = useProfileUpdate();
  return (
    <Screen
      title="Repeat cues"
      subtitle="A cue plays when you leave your zone, and repeats until you’re back in it."
      footer={hasFailed && <SaveFailureNotice />}
    >
      <ChoiceGroup
        title="Repeat every"
        choices={REPEAT_SEC_CHOICES}
        selectedValue={profile.repeatSec}
        onSelect={(repeatSec) => updateProfile({ repeatSec })}
      />
      {profile.cueFrequency === 'reduced' && (
        <Hint icon={BellMinus}>
          “Fewer cues” is on, so repeats come up to four times further apart. The first cue for a
          high heart rate is never held back.
        </Hint>
      )}
    </Screen>
  );
}
