import CalendarX from 'lucide-react-native/icons/calendar-x';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { IconBadge } from '../../components/IconBadge';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { getCsvFileName } from '../../domain/export/csv';
import { formatCount } from '../../domain/format';
import { useToday } from '../../hooks/useToday';

export function FilePreview({
  rideCount,
  usesRange,
}: {
  rideCount: number;
  usesRange: boolean;
}): ReactNode {
  const today = useToday();
  if (rideCount === 0) {
    return (
      <Notice
        tone="warning"
        icon={CalendarX}
        message={
          usesRange
            ? 'There are no rides on these dates. Try a wider range.'
            : 'There are no rides to export yet.'
        }
      />
    );
  }
  return (
    <ListGroup
      title="Your file"
      footnote="One row per ride, with its time, distance, heart rate, zones and note. Your routes aren’t included."
    >
      <ListRow
        leading={<IconBadge icon={FileSpreadsheet} />}
        title={formatCount(rideCount, 'ride')}
        subtitle={getCsvFileName(today)}
      />
    </ListGroup>
  );
}
