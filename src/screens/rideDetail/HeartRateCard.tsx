import HeartOff from 'lucide-react-native/icons/heart-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { StateMessage } from '../../components/StateMessage';
import { StatRow } from '../../components/StatRow';
import { formatBpm, formatDuration } from '../../domain/format';
import { getHrReadout } from '../../domain/hrChart';
import type { Ride } from '../../domain/ride';
import { useHrSegments } from '../../hooks/useSavedRide';
import { HeartRateChart } from './HeartRateChart';
import { HeartRateLegend } from './HeartRateLegend';
import { HeartRateReadout } from './HeartRateReadout';

export function HeartRateCard({ ride }: { ride: Ride }): ReactNode {
  const segments = useHrSegments(ride);
  const [touchedSec, setTouchedSec] = useState<number | null>(null);
  const readout = touchedSec === null ? null : getHrReadout(ride, segments, touchedSec);
  return (
    <Card>
      {/* The readout covers the figures instead of replacing them, so the chart stays in place. */}
      <View>
        <View aria-hidden={readout !== null} style={readout && styles.covered}>
          <StatRow
            stats={[
              { label: 'In zone', value: formatDuration(ride.secInTarget) },
              { label: 'Avg bpm', value: formatBpm(ride.avgHr) },
              { label: 'Max bpm', value: formatBpm(ride.maxHr) },
            ]}
          />
        </View>
        {readout && <HeartRateReadout readout={readout} onClose={() => setTouchedSec(null)} />}
      </View>
      {segments.length > 0 ? (
        <>
          <HeartRateChart
            ride={ride}
            segments={segments}
            readout={readout}
            onTouch={setTouchedSec}
          />
          <HeartRateLegend ride={ride} />
        </>
      ) : (
        <StateMessage
          icon={HeartOff}
          title="No heart rate to chart"
          message="Before your next ride, check that Home shows your heart rate."
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  covered: { opacity: 0 },
});
