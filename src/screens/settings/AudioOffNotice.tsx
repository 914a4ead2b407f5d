import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';

export function AudioOffNotice({ onEnable }: { onEnable: () => void }): ReactNode {
  return (
    <Notice
      tone="warning"
      icon={VolumeOff}
      message="Audio cues are off, so nothing plays here or on your rides."
      action={{ label: 'Turn on audio', onPress: onEnable }}
    />
  );
}
