import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatBpmRange, formatDuration } from '../domain/format';
import type { Ride } from '../domain/ride';
import { getZoneBand } from '../domain/zones';
import { BELOW_ZONES_COLOR, ZONE_COLORS } from '../theme/colors';
import { Card } from './Card';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface ZoneTotal {
  name: string;
  range: string;
  durationSec: number;
  color: string;
  isTarget: boolean;
}

function listZoneTotals(ride: Ride): ZoneTotal[] {
  const totals = ride.zoneBands.map((band) => ({
    name: `Zone ${band.zone}`,
    range: formatBpmRange(band),
    durationSec: ride.secInZone[`z${band.zone}`],
    color: ZONE_COLORS[band.zone],
    isTarget: band.zone === ride.targetZoneAtRide,
  }));
  const belowZones = {
    name: 'Below zone 1',
    range: `under ${getZoneBand(ride.zoneBands, 1).lowBpm}`,
    durationSec: ride.secBelowZones,
    color: BELOW_ZONES_COLOR,
    isTarget: false,
  };
  return ride.secBelowZones > 0 ? [belowZones, ...totals] : totals;
}

/** `secInTarget` follows the zone state and the bars follow the bpm, so the two can differ. */
function describeTargetDifference(ride: Ride): string | null {
  const differenceSec = ride.secInTarget - ride.secInZone[`z${ride.targetZoneAtRide}`];
  if (differenceSec === 0) return null;
  const duration = formatDuration(Math.abs(differenceSec));
  return differenceSec > 0
    ? `Close counts too: your ${formatDuration(ride.secInTarget)} includes ${duration} just outside your zone.`
    : `Your time in zone leaves out ${duration} while your heart rate settled.`;
}

export function ZoneTotalsCard({ ride }: { ride: Ride }): ReactNode {
  const totals = listZoneTotals(ride);
  const longestSec = Math.max(1, ...totals.map((total) => total.durationSec));
  const difference = describeTargetDifference(ride);
  return (
    <Card title="Time in each zone" style={styles.card}>
      {totals.map(({ name, range, durationSec, color, isTarget }) => {
        const detail = isTarget ? `${range} bpm · your zone` : `${range} bpm`;
        const duration = formatDuration(durationSec);
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={`${name}, ${detail}, ${duration}`}
            style={styles.total}
          >
            <View style={styles.labels}>
              <View style={styles.description}>
                <Text variant={isTarget ? 'bodyBold' : 'body'}>{name}</Text>
                <Text variant="secondary" color="textSecondary">
                  {detail}
                </Text>
              </View>
              <Text
                variant="numberSmall"
                color={isTarget ? 'text' : 'textSecondary'}
                style={styles.duration}
              >
                {duration}
              </Text>
            </View>
            <ProgressBar progress={durationSec / longestSec} color={color} height={8} />
          </View>
        );
      })}
      {difference !== null && (
        <Text variant="secondary" color="textSecondary">
          {difference}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  total: { gap: 2 },
  labels: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  description: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
  duration: { flexShrink: 0 },
});
