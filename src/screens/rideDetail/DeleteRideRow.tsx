import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Dialog } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

interface DeleteRideProps {
  rideId: string;
  onDeleted: () => void;
}

function DeleteRideDialog({
  rideId,
  onDeleted,
  onClose,
}: DeleteRideProps & { onClose: () => void }): ReactNode {
  const { healthSync, rideHistory } = useServices();
  const deletion = useAction(() => {
    rideHistory.deleteRide(rideId);
    onClose();
    onDeleted();
  });
  return (
    <Dialog
      icon={Trash}
      tone="danger"
      title="Delete this ride?"
      message={`It will be removed from your history and totals for good. If it was saved to ${healthSync.displayName}, that copy stays there.`}
      confirmLabel="Delete"
      cancelLabel="Keep ride"
      onConfirm={deletion.runAction}
      onCancel={onClose}
    >
      {deletion.hasFailed && (
        <Notice
          tone="danger"
          message="We couldn’t delete this ride. Free up some space on your phone, then try again."
        />
      )}
    </Dialog>
  );
}

export function DeleteRideRow(props: DeleteRideProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon={Trash}
        tone="danger"
        title="Delete ride"
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeleteRideDialog {...props} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
