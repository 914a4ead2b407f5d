import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getStatLabel, type Stat } from '../../components/StatRow';
import type { RideSnapshot } from '../../domain/activeRide';
import {
  ABSENT_VALUE,
  formatDistance,
  formatDuration,
  formatSpeed,
  SPEED_UNITS,
} from '../../domain/format';
import { useProfile } from '../../hooks/useProfile';
import { CARD_RADIUS } from '../../theme/layout';
import { RideText, useRideTheme } from './RideTheme';

interface RideMetricsProps {
  snapshot: RideSnapshot;
  style?: StyleProp<ViewStyle>;
}

export function RideMetrics({ snapshot, style }: RideMetricsProps): ReactNode {
  const { colors, isCompact } = useRideTheme();
  const { units } = useProfile();
  const stats: Stat[] = [
    { label: 'Time in zone', value: formatDuration(snapshot.secInTarget) },
    { label: 'Ride time', value: formatDuration(snapshot.movingSec) },
    { label: 'Speed', value: formatSpeed(snapshot.speedMps, units), unit: SPEED_UNITS[units] },
    { label: 'Distance', value: formatDistance(snapshot.distanceM, units), unit: units },
  ];
  return (
    <View
      style={[
        styles.grid,
        isCompact && styles.compactGrid,
        { backgroundColor: colors.surface },
        style,
      ]}
    >
      {stats.map((stat) => (
        <View
          key={stat.label}
          accessible
          role="group"
          aria-label={getStatLabel(stat)}
          style={styles.cell}
        >
          <RideText variant={isCompact ? 'chartLabel' : 'bodyStrong'}>{stat.label}</RideText>
          <View style={styles.value}>
            <RideText variant={isCompact ? 'numberMedium' : 'numberRide'}>{stat.value}</RideText>
            {stat.value !== ABSENT_VALUE && (
              <RideText variant="secondaryBold">{stat.unit}</RideText>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-evenly',
    rowGap: 4,
    borderRadius: CARD_RADIUS,
    paddingLeft: 18,
    paddingVertical: 12,
  },
  compactGrid: { rowGap: 0, paddingVertical: 6 },
  // Two columns that do not move as values change, or one when enlarged text needs more than half.
  cell: { minWidth: '50%' },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: 3, marginTop: -2 },
});
