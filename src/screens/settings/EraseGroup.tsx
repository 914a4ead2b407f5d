import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { EraseDialog } from './EraseDialog';

export function EraseGroup(): ReactNode {
  const erasure = useAction(useServices().dataEraser.eraseAllData);
  const [isConfirming, setIsConfirming] = useState(false);

  function openDialog(): void {
    erasure.clearFailure();
    setIsConfirming(true);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Trash}
          tone="danger"
          title={erasure.isRunning ? 'Erasing…' : 'Erase all data'}
          isBusy={erasure.isRunning}
          onPress={openDialog}
        />
      </ListGroup>
      {/* Erasing cannot be canceled, so the dialog is hidden until it fails. */}
      {isConfirming && !erasure.isRunning && (
        <EraseDialog
          hasFailed={erasure.hasFailed}
          onConfirm={erasure.runAction}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
