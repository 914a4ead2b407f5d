import type { LucideIcon } from 'lucide-react-native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Search from 'lucide-react-native/icons/search';
import { Platform } from 'react-native';
import type { DiscoveryStatus } from '../../hooks/useStrapDiscovery';
import type { Tone } from '../../theme/colors';

interface DiscoveryMessage {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
  /** Without a `settingsPage`, the button requests access and starts the scan. */
  action: { label: string; settingsPage: 'app' | 'bluetooth' | 'location' | null } | null;
}

const ANDROID_12_API_LEVEL = 31;

/** The name under which the system prompt and the phone's settings list the scan permission. */
function getPermissionName(): string {
  if (Platform.OS !== 'android') return 'Bluetooth';
  return Platform.Version < ANDROID_12_API_LEVEL ? 'Location' : 'Nearby devices';
}

export const DISCOVERY_MESSAGES: Record<DiscoveryStatus, DiscoveryMessage> = {
  undetermined: {
    icon: Bluetooth,
    tone: 'accent',
    title: 'Riding with a strap?',
    message: `Allow “${getPermissionName()}” when your phone asks, so we can find it and read your heart rate.`,
    action: { label: 'Find my strap', settingsPage: null },
  },
  denied: {
    icon: LockKeyhole,
    tone: 'warning',
    title: 'We need your permission',
    message: `To find your strap, allow “${getPermissionName()}” for this app in your phone’s settings.`,
    action: { label: 'Open phone settings', settingsPage: 'app' },
  },
  poweredOff: {
    icon: BluetoothOff,
    tone: 'warning',
    title: 'Bluetooth is off',
    message: 'Turn it on in your phone’s settings, and we’ll start looking right away.',
    action: { label: 'Open phone settings', settingsPage: 'bluetooth' },
  },
  locationOff: {
    icon: MapPinOff,
    tone: 'warning',
    title: 'Location is off',
    message: 'This version of Android can only search for straps while Location is turned on.',
    action: { label: 'Open phone settings', settingsPage: 'location' },
  },
  unsupported: {
    icon: BluetoothOff,
    tone: 'warning',
    title: 'This phone can’t use a strap',
    message: 'Heart-rate straps need a phone with Bluetooth Low Energy.',
    action: null,
  },
  scanning: {
    icon: BluetoothSearching,
    tone: 'accent',
    title: 'Looking for your strap',
    message: 'Moisten its pads and put it on. Most straps sleep until they touch skin.',
    action: null,
  },
  timedOut: {
    icon: Search,
    tone: 'warning',
    title: 'No straps found yet',
    message:
      'Wear it with damp pads, close other fitness apps and check its battery. We’ll keep looking.',
    action: null,
  },
  failed: {
    icon: CircleAlert,
    tone: 'danger',
    title: 'The search stopped',
    message: 'If this keeps happening, turn Bluetooth off and on again.',
    action: { label: 'Search again', settingsPage: null },
  },
};
