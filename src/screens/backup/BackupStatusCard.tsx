import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Text } from '../../components/Text';
import { formatCount } from '../../domain/format';
import { useSavedRideCount } from '../../hooks/useSavedRideCount';
import { useScreenStore } from '../../hooks/useScreenStore';
import { useServices } from '../../hooks/useServices';

export function BackupStatusCard(): ReactNode {
  const { backupExport, dateFormatter } = useServices();
  const backupDate = useScreenStore(backupExport.store);
  const rideCount = useSavedRideCount();
  const contents = rideCount > 0 ? formatCount(rideCount, 'ride') : 'settings';
  return (
    <Card>
      <IconBadge icon={Archive} tone={backupDate ? 'accent' : 'warning'} size={56} />
      <Text variant="heading" role="heading">
        {backupDate ? `Last made ${dateFormatter.formatFullDate(backupDate)}` : 'No backup yet'}
      </Text>
      {backupDate !== null && (
        <Text color="textSecondary">
          We can’t see whether you saved that file, so check that you have it.
        </Text>
      )}
      <Text color="textSecondary">
        A new backup holds your profile and {contents}. Save it off this phone, such as in a cloud
        drive or on a computer.
      </Text>
    </Card>
  );
}
