import { router } from 'expo-router';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SaveFailureNotice } from '../../components/SaveFailureNotice';
import { Screen } from '../../components/Screen';
import { DataGroup } from './DataGroup';
import { EraseGroup } from './EraseGroup';
import { RidingGroup } from './RidingGroup';
import { TrainingGroup } from './TrainingGroup';
import { useProfileUpdate } from './useProfileUpdate';

export function SettingsScreen(): ReactNode {
  const { profile, updateProfile, hasFailed } = useProfileUpdate();
  return (
    <Screen kind="tab" title="Settings" footer={hasFailed && <SaveFailureNotice />}>
      <TrainingGroup profile={profile} />
      <RidingGroup profile={profile} onChange={updateProfile} />
      <DataGroup profile={profile} onChange={updateProfile} />
      <ListGroup title="Help">
        <ListRow
          icon={LockKeyhole}
          title="Riding with the screen locked"
          onPress={() => router.navigate('/locked-screen-help')}
        />
        <ListRow
          icon={Stethoscope}
          title="Health note and privacy"
          onPress={() => router.navigate('/health-note')}
        />
      </ListGroup>
      <EraseGroup />
    </Screen>
  );
}
