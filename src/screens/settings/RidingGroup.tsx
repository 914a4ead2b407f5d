import { router } from 'expo-router';
import BellMinus from 'lucide-react-native/icons/bell-minus';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Repeat from 'lucide-react-native/icons/repeat';
import Ruler from 'lucide-react-native/icons/ruler';
import Speech from 'lucide-react-native/icons/speech';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import type { Profile } from '../../domain/profile';
import { AUDIO_MODE_LABELS, UNIT_LABELS } from './settingLabels';

interface RidingGroupProps {
  profile: Profile;
  onChange: (changes: Partial<Profile>) => void;
}

export function RidingGroup({ profile, onChange }: RidingGroupProps): ReactNode {
  return (
    <ListGroup title="While riding">
      <SwitchRow
        icon={Volume2}
        title="Audio cues"
        isOn={profile.audioOn}
        onChange={(audioOn) => onChange({ audioOn })}
      />
      <SwitchRow
        icon={Vibrate}
        title="Vibration"
        isOn={profile.vibrationOn}
        onChange={(vibrationOn) => onChange({ vibrationOn })}
      />
      <SwitchRow
        icon={BellMinus}
        title="Fewer cues"
        subtitle="Reminds you less often"
        isOn={profile.cueFrequency === 'reduced'}
        onChange={(isOn) => onChange({ cueFrequency: isOn ? 'reduced' : 'standard' })}
      />
      <ListRow
        icon={Speech}
        title="Sound"
        value={AUDIO_MODE_LABELS[profile.audioMode]}
        onPress={() => router.navigate('/edit-sound')}
      />
      <ListRow
        icon={Repeat}
        title="Repeat every"
        value={`${profile.repeatSec} s`}
        onPress={() => router.navigate('/edit-repeat')}
      />
      <ListRow icon={CirclePlay} title="Try the cues" onPress={() => router.navigate('/cues')} />
      <ListRow
        icon={Ruler}
        title="Units"
        value={UNIT_LABELS[profile.units]}
        onPress={() => router.navigate('/edit-units')}
      />
    </ListGroup>
  );
}
