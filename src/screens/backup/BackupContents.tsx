import Bike from 'lucide-react-native/icons/bike';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { formatCount } from '../../domain/format';
import { useSavedRideCount } from '../../hooks/useSavedRideCount';

export function BackupContents(): ReactNode {
  const rideCount = useSavedRideCount();
  return (
    <ListGroup>
      <ListRow
        icon={Bike}
        title="Everything in one file"
        subtitle={`Your profile and ${rideCount > 0 ? formatCount(rideCount, 'ride') : 'settings'}`}
      />
      <ListRow
        icon={EyeOff}
        title="Keep it private"
        subtitle="It contains your heart rates and routes, and has no password"
      />
      <ListRow
        icon={CloudUpload}
        title="Save it off this phone"
        subtitle="In a cloud drive or on a computer"
      />
    </ListGroup>
  );
}
