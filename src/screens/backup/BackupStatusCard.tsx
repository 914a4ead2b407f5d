import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Text } from '../../components/Text';
import { useBackupStatus } from '../../hooks/useBackupStatus';

export function BackupStatusCard(): ReactNode {
  const { hasBackup, label } = useBackupStatus();
  return (
    <Card>
      <View style={styles.titleRow}>
        <IconBadge icon={Archive} tone={hasBackup ? 'accent' : 'warning'} />
        <Text variant="heading" role="heading">
          {label}
        </Text>
      </View>
      <Text color="textSecondary">
        {hasBackup
          ? 'We can’t see whether you saved that file, so check that you have it.'
          : 'Your rides live only on this phone. A backup takes them to your next one.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
