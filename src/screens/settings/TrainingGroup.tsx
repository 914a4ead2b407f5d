import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Target from 'lucide-react-native/icons/target';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { formatBpmRange } from '../../domain/format';
import { calculateProfileMaxHr, getProfileTargetBand, type Profile } from '../../domain/profile';
import { useScreenStore } from '../../hooks/useScreenStore';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';

export function TrainingGroup({ profile }: { profile: Profile }): ReactNode {
  const today = useToday();
  const sensor = useScreenStore(useServices().sensorConnection.store, (state) => state.sensor);
  return (
    <ListGroup title="Training">
      <ListRow
        icon={User}
        title="Profile"
        value={`Max ${calculateProfileMaxHr(profile, today)} bpm`}
        onPress={() => router.navigate('/edit-profile')}
      />
      <ListRow
        icon={HeartPulse}
        title="Target zone"
        value={`Zone ${profile.targetZone} · ${formatBpmRange(getProfileTargetBand(profile, today))}`}
        onPress={() => router.navigate('/edit-zones')}
      />
      <ListRow
        icon={Target}
        title="Daily goal"
        value={`${profile.dailyGoalMin} min`}
        onPress={() => router.navigate('/edit-goal')}
      />
      <ListRow
        icon={CalendarDays}
        title="12-week program"
        onPress={() => router.navigate('/program')}
      />
      <ListRow
        icon={Bluetooth}
        title="Sensors"
        value={sensor?.name ?? 'None'}
        onPress={() => router.navigate('/sensors')}
      />
    </ListGroup>
  );
}
