import { router, useNavigation } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { BackupContents } from './BackupContents';
import { BackupStatusCard } from './BackupStatusCard';

export function BackupScreen(): ReactNode {
  const { backupExport } = useServices();
  const navigation = useNavigation();
  // The share sheet must not open over another screen.
  const backup = useAction(() => backupExport.shareBackup(() => !navigation.isFocused()));
  return (
    <Screen
      title="Backup"
      footer={
        <>
          {backup.hasFailed && (
            <Notice
              tone="danger"
              message="We couldn’t make the backup. Free up some storage and try again."
            />
          )}
          <Button
            label={backup.isRunning ? 'Making backup…' : 'Make a backup'}
            icon={Share}
            isBusy={backup.isRunning}
            onPress={backup.runAction}
          />
        </>
      }
    >
      <BackupStatusCard />
      <BackupContents />
      <ListGroup>
        <ListRow
          icon={ArchiveRestore}
          title="Restore from a backup"
          onPress={() => router.navigate('/restore')}
        />
      </ListGroup>
    </Screen>
  );
}
