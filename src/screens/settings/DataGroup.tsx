import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { Profile } from '../../domain/profile';
import { useBackupStatus } from '../../hooks/useBackupStatus';
import { HealthSavingRow } from './HealthSavingRow';

interface DataGroupProps {
  profile: Profile;
  onChange: (changes: Partial<Profile>) => void;
}

export function DataGroup({ profile, onChange }: DataGroupProps): ReactNode {
  const backupStatus = useBackupStatus();
  return (
    <ListGroup title="Your data">
      <HealthSavingRow
        isOn={profile.healthSaveOn}
        onDisable={() => onChange({ healthSaveOn: false })}
      />
      <ListRow
        icon={Archive}
        title="Backup and restore"
        subtitle={backupStatus.label}
        onPress={() => router.navigate('/backup')}
      />
      <ListRow icon={FileText} title="Progress report" onPress={() => router.navigate('/report')} />
    </ListGroup>
  );
}
