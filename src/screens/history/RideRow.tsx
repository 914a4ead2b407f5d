import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { toWholeMinutes } from '../../domain/format';
import { sumZoneDurations } from '../../domain/history';
import type { Ride } from '../../domain/ride';
import { useRideHeading } from '../../hooks/useRideHeading';
import { useServices } from '../../hooks/useServices';
import { useColors } from '../../theme/colors';
import { getZoneColor } from './zoneDurationDisplay';

function ZoneStrip({ ride }: { ride: Ride }): ReactNode {
  const zoneDurations = sumZoneDurations([ride]).filter(({ durationSec }) => durationSec > 0);
  if (zoneDurations.length === 0) return null;
  return (
    <View style={styles.strip}>
      {zoneDurations.map(({ zone, durationSec }) => (
        <View
          key={String(zone)}
          style={[styles.segment, { flexGrow: durationSec, backgroundColor: getZoneColor(zone) }]}
        />
      ))}
    </View>
  );
}

export const RideRow = memo(function RideRow({ ride }: { ride: Ride }): ReactNode {
  const colors = useColors();
  const { healthSync } = useServices();
  const { title, subtitle } = useRideHeading(ride);
  return (
    <Touchable
      style={styles.row}
      onPress={() => router.navigate({ pathname: '/rides/[rideId]', params: { rideId: ride.id } })}
    >
      <Card style={styles.card}>
        <View style={styles.body}>
          <Text variant="bodyBold">{title}</Text>
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
          <View style={styles.zones}>
            <View style={styles.minutes}>
              <Text variant="numberSmall">{toWholeMinutes(ride.secInTarget)}</Text>
              <Text variant="secondary">min in zone</Text>
            </View>
            <ZoneStrip ride={ride} />
          </View>
          {ride.healthSyncState === 'failed' && (
            <Text variant="secondaryBold" color="warning">
              Not saved to {healthSync.displayName}
            </Text>
          )}
        </View>
        <ChevronRight color={colors.textSecondary} size={22} />
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  // A virtualized list measures a row's margin, but not a gap of its container.
  row: { marginTop: 10 },
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 14, paddingRight: 12 },
  body: { flex: 1 },
  zones: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4, marginTop: 4 },
  minutes: { flexDirection: 'row', alignItems: 'baseline', gap: 5, minWidth: 118 },
  strip: { flexGrow: 1, flexBasis: 90, flexDirection: 'row', gap: 2, marginVertical: 4 },
  segment: { minWidth: 4, height: 8, borderRadius: 4 },
});
