import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { formatCount } from '../../domain/format';
import { useSavedRideCount } from '../../hooks/useSavedRideCount';
import { useServices } from '../../hooks/useServices';

interface EraseDialogProps {
  hasFailed: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function EraseDialog({ hasFailed, ...handlers }: EraseDialogProps): ReactNode {
  const { healthSync } = useServices();
  const rideCount = useSavedRideCount();
  const erasedData =
    rideCount > 0
      ? `your profile, your settings and ${formatCount(rideCount, 'ride')}`
      : 'your profile and your settings';
  return (
    <Dialog
      icon={Trash}
      tone="danger"
      title="Erase all data?"
      message={`This removes ${erasedData} from this phone. It can’t be undone.`}
      confirmLabel="Erase everything"
      cancelLabel="Keep my data"
      {...handlers}
    >
      {hasFailed ? (
        <Notice
          tone="danger"
          message="That didn’t work, so your data is still here. Free up some storage and try again."
        />
      ) : (
        <Text color="textSecondary">
          Files you shared and rides in {healthSync.displayName} stay where they are.
        </Text>
      )}
    </Dialog>
  );
}
