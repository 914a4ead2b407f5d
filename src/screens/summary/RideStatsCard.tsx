import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { StatRow } from '../../components/StatRow';
import { formatBpm, formatDistance, formatDuration } from '../../domain/format';
import type { Ride } from '../../domain/ride';
import { useProfile } from '../../hooks/useProfile';

export function RideStatsCard({ ride }: { ride: Ride }): ReactNode {
  const { units } = useProfile();
  return (
    <Card>
      <StatRow
        stats={[
          { label: 'Time', value: formatDuration(ride.movingSec) },
          { label: 'Distance', value: formatDistance(ride.distanceM, units), unit: units },
          { label: 'Avg bpm', value: formatBpm(ride.avgHr) },
          { label: 'Max bpm', value: formatBpm(ride.maxHr) },
        ]}
      />
    </Card>
  );
}
