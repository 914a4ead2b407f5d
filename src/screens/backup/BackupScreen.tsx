import { router, useNavigation } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Hint } from '../../components/Hint';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { BackupStatusCard } from './BackupStatusCard';

export function BackupScreen(): ReactNode {
  const { backupExport } = useServices();
  const navigation = useNavigation();
  // The share sheet must not open over another screen.
  const backup = useAction(() => backupExport.shareBackup(() => !navigation.isFocused()));
  return (
    <Screen
      title="Backup"
      subtitle="Your rides live only on this phone. A backup file keeps them safe, and brings them to your next one."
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
      <Hint icon={LockKeyholeOpen}>
        The file contains your heart rates and routes, and has no password. Keep it somewhere
        private.
      </Hint>
      <ListGroup>
        <ListRow
          icon={ArchiveRestore}
          title="Restore from a backup"
          subtitle="Adds its rides to this phone"
          onPress={() => router.navigate('/restore')}
        />
      </ListGroup>
    </Screen>
  );
}
