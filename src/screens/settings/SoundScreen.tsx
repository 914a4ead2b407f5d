import { router } from 'expo-router';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Music from 'lucide-react-native/icons/music';
import Speech from 'lucide-react-native/icons/speech';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { SaveFailureNotice } from '../../components/SaveFailureNotice';
import { Screen } from '../../components/Screen';
import type { Profile } from '../../domain/profile';
import { AudioOffNotice } from './AudioOffNotice';
import { ChoiceGroup, type Choice } from './ChoiceGroup';
import { AUDIO_MODE_LABELS } from './settingLabels';
import { useProfileUpdate } from './useProfileUpdate';

const AUDIO_MODE_CHOICES: Choice<Profile['audioMode']>[] = [
  { value: 'voice', title: AUDIO_MODE_LABELS.voice, subtitle: 'Says what to do', icon: Speech },
  { value: 'tone', title: AUDIO_MODE_LABELS.tone, subtitle: 'Short tunes, no words', icon: Music },
];

const SPOKEN_UPDATE_CHOICES: Choice<Profile['spokenUpdateMin']>[] = [
  { value: null, title: 'Off' },
  { value: 5, title: 'Every 5 minutes' },
  { value: 10, title: 'Every 10 minutes' },
];

export function SoundScreen(): ReactNode {
  const { profile, updateProfile, hasFailed } = useProfileUpdate();
  return (
    <Screen
      title="Sound"
      footer={
        <>
          {hasFailed && <SaveFailureNotice />}
          <Button
            label="Try the cues"
            variant="tonal"
            icon={CirclePlay}
            onPress={() => router.navigate('/cues')}
          />
        </>
      }
    >
      {!profile.audioOn && <AudioOffNotice onEnable={() => updateProfile({ audioOn: true })} />}
      <ChoiceGroup
        title="Play cues as"
        choices={AUDIO_MODE_CHOICES}
        selectedValue={profile.audioMode}
        onSelect={(audioMode) => updateProfile({ audioMode })}
        footnote="Music and podcasts get quieter while a cue plays."
      />
      {profile.audioMode === 'voice' && (
        <ChoiceGroup
          title="Spoken updates"
          choices={SPOKEN_UPDATE_CHOICES}
          selectedValue={profile.spokenUpdateMin}
          onSelect={(spokenUpdateMin) => updateProfile({ spokenUpdateMin })}
          footnote="Hear your heart rate and your minutes in zone, without looking down."
        />
      )}
    </Screen>
  );
}
