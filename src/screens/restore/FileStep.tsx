import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { Text } from '../../components/Text';
import type { BackupProblem } from '../../domain/backup/backupFile';
import type { RestoreState } from '../../domain/backup/restore';

const PROBLEM_TEXTS: Record<BackupProblem, { title: string; message: string }> = {
  empty: {
    title: 'This file is empty',
    message: 'It may not have downloaded yet. Download or copy it again.',
  },
  oversized: {
    title: 'This file is too large',
    message: 'A backup can be up to 2 GB. Check that you chose the right file.',
  },
  foreign: {
    title: 'This isn’t a backup from this app',
    message: 'Look for a name that ends in “.backup”. CSV and TCX files can’t be restored.',
  },
  truncated: {
    title: 'This backup is incomplete',
    message: 'The end of the file is missing. Download or copy it again.',
  },
  damaged: {
    title: 'This backup is damaged',
    message: 'Try another copy, or make a new backup on your other phone.',
  },
  newer: {
    title: 'This backup is from a newer version',
    message: 'Update this app, then choose the file again.',
  },
  unreadable: {
    title: 'We couldn’t open this file',
    message: 'Check that it has downloaded, and that your phone has some free storage.',
  },
};

interface FileStepProps {
  state: Extract<RestoreState, { status: 'idle' | 'opening' | 'rejected' }>;
  isPicking: boolean;
  onPick: () => void;
}

export function FileStep({ state, isPicking, onPick }: FileStepProps): ReactNode {
  return (
    <Screen
      title="Restore"
      footer={
        <Button
          label={state.status === 'opening' ? 'Opening…' : 'Choose a file'}
          isBusy={isPicking}
          onPress={onPick}
        />
      }
    >
      {state.status === 'idle' && (
        <StateMessage
          icon={ArchiveRestore}
          title="Bring your rides to this phone"
          message="Choose your backup file. You’ll see what’s in it before anything changes."
        />
      )}
      {state.status === 'opening' && (
        <StateMessage
          icon={FileSearch}
          title="Opening your backup…"
          message="Years of rides can take a moment."
        />
      )}
      {state.status === 'rejected' && (
        <StateMessage icon={FileX} tone="warning" {...PROBLEM_TEXTS[state.problem]}>
          <Text variant="bodyStrong" align="center">
            Nothing was changed.
          </Text>
        </StateMessage>
      )}
    </Screen>
  );
}
