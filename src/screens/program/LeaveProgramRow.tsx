import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { Dialog } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';
import { SaveFailureNotice } from '../../components/SaveFailureNotice';
import { resetProgram } from '../../domain/program/schedule';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

function LeaveProgramDialog({ onCancel }: { onCancel: () => void }): ReactNode {
  const { riderProfile } = useServices();
  const { runAction, hasFailed } = useAction(() => riderProfile.updateProfile(resetProgram(null)));
  return (
    <Dialog
      icon={LogOut}
      tone="danger"
      title="Leave the program?"
      message="Your rides stay in History and your daily goal stays as it is. You can start again any time."
      confirmLabel="Leave"
      cancelLabel="Stay"
      onConfirm={runAction}
      onCancel={onCancel}
    >
      {hasFailed && <SaveFailureNotice />}
    </Dialog>
  );
}

export function LeaveProgramRow(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon={LogOut}
        tone="danger"
        title="Leave the program"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <LeaveProgramDialog onCancel={() => setIsConfirming(false)} />}
    </>
  );
}
