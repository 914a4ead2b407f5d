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
import { hasRideWarning } from './RideWarning';

/** On a lower screen, a warning replaces speed and distance. */
const MIN_HEIGHT_FOR_WARNING_AND_MOTION = 640;

interface RideMetricsProps {
  snapshot: RideSnapshot;
  style?: StyleProp<ViewStyle>;
}

export function RideMetrics({ snapshot, style }: RideMetricsProps): ReactNode {
  const { distanceM, movingSec, secInTarget, speedMps } = snapshot;
  const { colors, isCompact, screenHeight } = useRideTheme();
  const { units } = useProfile();
  const showsMotion =
    screenHeight >= MIN_HEIGHT_FOR_WARNING_AND_MOTION || !hasRideWarning(snapshot);
  return (
    <View
      style={[
        styles.grid,
        isCompact && styles.compactGrid,
        { backgroundColor: colors.surface },
        style,
      ]}
    >
      <View style={styles.row}>
        <Metric label="Time in zone" value={formatDuration(secInTarget)} />
        <Metric label="Ride time" value={formatDuration(movingSec)} />
      </View>
      {showsMotion && (
        <View style={styles.row}>
          <Metric label="Speed" value={formatSpeed(speedMps, units)} unit={SPEED_UNITS[units]} />
          <Metric label="Distance" value={formatDistance(distanceM, units)} unit={units} />
        </View>
      )}
    </View>
  );
}

function Metric(stat: Stat): ReactNode {
  const { isCompact } = useRideTheme();
  return (
    <View accessible role="group" aria-label={getStatLabel(stat)} style={styles.metric}>
      <RideText variant={isCompact ? 'chartLabel' : 'bodyStrong'}>{stat.label}</RideText>
      <View style={styles.value}>
        <RideText variant={isCompact ? 'numberMedium' : 'numberRide'}>{stat.value}</RideText>
        {stat.value !== ABSENT_VALUE && <RideText variant="secondaryBold">{stat.unit}</RideText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    justifyContent: 'space-evenly',
    gap: 4,
    borderRadius: CARD_RADIUS,
    paddingLeft: 18,
    paddingVertical: 12,
  },
  compactGrid: { gap: 0, paddingVertical: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  // Two columns that do not move as values change, or one when enlarged text needs more than half.
  metric: { minWidth: '50%', paddingRight: 8 },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: 3, marginTop: -2 },
});
