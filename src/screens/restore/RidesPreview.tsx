import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { BackupPreview } from '../../domain/backup/restore';
import type { DateFormatter } from '../../domain/dateFormatter';
import { formatCount } from '../../domain/format';
import type { DateRange } from '../../domain/localDate';
import { useServices } from '../../hooks/useServices';

function formatRideDates(
  { startDate, endDate }: DateRange,
  { formatFullDate }: DateFormatter,
): string {
  if (startDate === endDate) return formatFullDate(startDate);
  return `${formatFullDate(startDate)} – ${formatFullDate(endDate)}`;
}

function describeMerge({ rideCount, newRideCount }: BackupPreview): string {
  if (rideCount === 0) return 'There were no saved rides when this backup was made.';
  if (newRideCount === 0) return 'Every ride is already on this phone.';
  const newRides = formatCount(newRideCount, 'new ride');
  return `${newRides} to add. No ride on this phone is changed or removed.`;
}

export function RidesPreview({ preview }: { preview: BackupPreview }): ReactNode {
  const { dateFormatter } = useServices();
  const mergeDescription = describeMerge(preview);
  useAnnouncement(mergeDescription);
  return (
    <Card>
      <View>
        <Text variant="numberLarge">{formatCount(preview.rideCount, 'ride')}</Text>
        {preview.dateRange && (
          <Text variant="bodyStrong">{formatRideDates(preview.dateRange, dateFormatter)}</Text>
        )}
      </View>
      <Text color="textSecondary">{mergeDescription}</Text>
    </Card>
  );
}
