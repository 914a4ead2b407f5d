import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useColors } from '../../theme/colors';
import { EraseDialog } from './EraseDialog';

export function EraseGroup(): ReactNode {
  const { dataEraser } = useServices();
  const colors = useColors();
  const [isDialogOpen, setDialogOpen] = useState(false);
  const { runAction: eraseAllData, isRunning, hasFailed } = useAction(dataEraser.eraseAllData);
  return (
    <>
      <ListGroup>
        {isRunning ? (
          <ListRow
            icon={Trash}
            tone="danger"
            title="Erasing…"
            trailing={<ActivityIndicator aria-hidden color={colors.danger} />}
          />
        ) : (
          <ListRow
            icon={Trash}
            tone="danger"
            title="Erase all data"
            onPress={() => setDialogOpen(true)}
          />
        )}
      </ListGroup>
      {/* Erasing cannot be canceled, so the dialog is hidden until it fails. */}
      {isDialogOpen && !isRunning && (
        <EraseDialog
          hasFailed={hasFailed}
          onConfirm={eraseAllData}
          onCancel={() => setDialogOpen(false)}
        />
      )}
    </>
  );
}
