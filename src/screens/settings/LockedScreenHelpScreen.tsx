import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Bell from 'lucide-react-native/icons/bell';
import MapPin from 'lucide-react-native/icons/map-pin';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { Hint } from '../../components/Hint';
import { IconBadge } from '../../components/IconBadge';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

const KEEP_OPEN_TIP = {
  icon: Smartphone,
  title: 'Start first, then lock',
  subtitle: 'Swiping the app closed can stop your ride.',
};

const ANDROID_TIPS = [
  {
    icon: BatteryCharging,
    title: 'Allow unrestricted battery use',
    subtitle:
      'Some phones stop apps to save power. In this app’s phone settings, tap Battery, then Unrestricted.',
  },
  {
    icon: Bell,
    title: 'Allow notifications',
    subtitle: 'Your lock screen then shows that the ride is running.',
  },
  KEEP_OPEN_TIP,
];

const IOS_TIPS = [
  {
    icon: MapPin,
    title: 'Allow location',
    subtitle:
      'Choose “While Using the App”. Without it, your iPhone may put the app to sleep, and cues can stop.',
  },
  {
    icon: Bell,
    title: 'Allow notifications',
    subtitle: 'If the app falls asleep, we can still tell you that the signal is lost.',
  },
  KEEP_OPEN_TIP,
];

export function LockedScreenHelpScreen(): ReactNode {
  const { systemSettings } = useServices();
  const { runAction: openSettings } = useAction(() => systemSettings.openPage('app'));
  const tips = Platform.OS === 'android' ? ANDROID_TIPS : IOS_TIPS;
  return (
    <Screen
      title="Riding with the screen locked"
      subtitle="Your ride and its cues carry on in your pocket. Three things help."
      footer={<Button label="Open phone settings" onPress={openSettings} />}
    >
      <ListGroup>
        {tips.map(({ icon, ...tip }) => (
          <ListRow key={tip.title} leading={<IconBadge icon={icon} />} {...tip} />
        ))}
      </ListGroup>
      <Hint>Try it on a short ride first, and check that you can hear the cues.</Hint>
    </Screen>
  );
}
