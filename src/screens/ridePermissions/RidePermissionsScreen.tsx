import Bell from 'lucide-react-native/icons/bell';
import Bike from 'lucide-react-native/icons/bike';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Hint } from '../../components/Hint';
import { IconBadge } from '../../components/IconBadge';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useStartRecording } from '../../hooks/useStartRide';

export function RidePermissionsScreen(): ReactNode {
  const { ridePermissions } = useServices();
  const startRecording = useStartRecording();
  const { runAction, isRunning } = useAction(async () => {
    await ridePermissions.requestPermissions();
    startRecording();
  });

  return (
    <Screen footer={<Button label="Continue" isBusy={isRunning} onPress={runAction} />}>
      <StateMessage
        icon={Bike}
        title="Almost ready to roll"
        message="Next, your phone asks for the two permissions below. You can still ride without them."
      />
      <ListGroup>
        <ListRow
          leading={<IconBadge icon={MapPin} />}
          title="Location"
          subtitle="Shows your speed and distance, and keeps cues coming with the screen locked."
        />
        <ListRow
          leading={<IconBadge icon={Bell} />}
          title="Notifications"
          subtitle="Tell you when you reach your daily goal."
        />
      </ListGroup>
      <Hint icon={Lock}>Your routes stay on this phone.</Hint>
    </Screen>
  );
}
