import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import HeartOff from 'lucide-react-native/icons/heart-off';
import Pause from 'lucide-react-native/icons/pause';
import Speech from 'lucide-react-native/icons/speech';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import type { CueKind } from '../../domain/cue';
import { canPromptForEffort, type Profile } from '../../domain/profile';
import type { ZoneState } from '../../domain/ride';

export interface CuePreview {
  kind: CueKind;
  title: string;
  subtitle: string;
  icon: LucideIcon;
  /** The state whose color the Ride screen shows with this cue. Null for an announcement. */
  zoneState: ZoneState | null;
}

/** Covers every tone and vibration pattern. */
const CUE_PREVIEWS: CuePreview[] = [
  { kind: 'low', title: 'Too low', subtitle: 'Use less assist', icon: ArrowDown, zoneState: 'low' },
  {
    kind: 'inZone',
    title: 'Back in zone',
    subtitle: 'Keep it steady',
    icon: Check,
    zoneState: 'in',
  },
  {
    kind: 'high',
    title: 'Too high',
    subtitle: 'Use more assist',
    icon: ArrowUp,
    zoneState: 'high',
  },
  {
    kind: 'upperLimit',
    title: 'Over your limit',
    subtitle: 'Slow down and rest',
    icon: TriangleAlert,
    zoneState: 'high',
  },
  {
    kind: 'signalLost',
    title: 'Signal lost',
    subtitle: 'Check your sensor',
    icon: HeartOff,
    zoneState: 'none',
  },
  { kind: 'goalMet', title: 'Goal reached', subtitle: 'Once a day', icon: Trophy, zoneState: null },
  {
    kind: 'paused',
    title: 'Ride paused',
    subtitle: 'And other notices',
    icon: Pause,
    zoneState: null,
  },
  {
    kind: 'update',
    title: 'Spoken update',
    subtitle: 'Heart rate and minutes',
    icon: Speech,
    zoneState: null,
  },
];

function canCueOccur(kind: CueKind, profile: Profile): boolean {
  if (kind === 'low') return canPromptForEffort(profile);
  if (kind === 'upperLimit') return profile.upperLimitBpm !== null;
  if (kind === 'update') return profile.audioMode === 'voice' && profile.spokenUpdateMin !== null;
  return true;
}

/** Omits the cues that `profile` never gets on a ride. */
export function listCuePreviews(profile: Profile): CuePreview[] {
  return CUE_PREVIEWS.filter(({ kind }) => canCueOccur(kind, profile));
}
