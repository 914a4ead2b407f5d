import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import type { BackupPreview } from '../../domain/backup/restore';
import { formatCount } from '../../domain/format';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { ProfilePreview } from './ProfilePreview';
import { RidesPreview } from './RidesPreview';
import { useHasProfile } from './useHasProfile';

interface PreviewStepProps {
  preview: BackupPreview;
  onPick: () => void;
}

export function PreviewStep({ preview, onPick }: PreviewStepProps): ReactNode {
  const { fileName, newRideCount, profile } = preview;
  const { backupRestore } = useServices();
  const hasProfile = useHasProfile();
  // A current range or limit is replaced only on request.
  const [includesProfile, setIncludesProfile] = useState(!hasProfile && profile !== null);
  const { runAction: restoreBackup } = useAction(() =>
    backupRestore.restoreBackup({ includesProfile }),
  );
  const restoredData = newRideCount > 0 ? formatCount(newRideCount, 'ride') : 'profile';

  return (
    <Screen
      title="In this backup"
      subtitle={fileName}
      footer={
        newRideCount > 0 || includesProfile ? (
          <Button label={`Restore ${restoredData}`} onPress={restoreBackup} />
        ) : (
          <Button label="Choose another file" variant="secondary" onPress={onPick} />
        )
      }
    >
      <RidesPreview preview={preview} />
      {profile ? (
        <ProfilePreview
          profile={profile}
          isIncluded={includesProfile}
          onChange={setIncludesProfile}
        />
      ) : (
        <Notice
          tone="warning"
          message="The profile in this backup is damaged and can’t be restored."
        />
      )}
    </Screen>
  );
}
