import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { ABSENT_VALUE, formatBpmRange } from '../../domain/format';
import { getZoneBand, ZONES, type Zone, type ZoneBand } from '../../domain/zones';
import { useColors, ZONE_COLORS } from '../../theme/colors';

interface ZonePreviewProps {
  /** Null while the form's numbers are incomplete or invalid. */
  zoneBands: ZoneBand[] | null;
  targetZone: Zone;
}

/** The five zones in one row, following the form as it is typed. */
export function ZonePreview({ zoneBands, targetZone }: ZonePreviewProps): ReactNode {
  const colors = useColors();
  return (
    <Card>
      <View style={styles.summary}>
        <Text variant="bodyStrong">Your zone</Text>
        {zoneBands ? (
          <Text variant="numberSmall">
            {formatBpmRange(getZoneBand(zoneBands, targetZone))} bpm
          </Text>
        ) : (
          <Text color="textSecondary">Appears as you type</Text>
        )}
      </View>
      <View style={styles.zones}>
        {ZONES.map((zone) => {
          const isTarget = zoneBands !== null && zone === targetZone;
          const textColor = isTarget ? 'text' : 'textSecondary';
          const backgroundColor = zoneBands ? ZONE_COLORS[zone] : colors.border;
          return (
            <View key={zone} accessible style={styles.zone}>
              <View style={[styles.bar, isTarget && styles.targetBar, { backgroundColor }]} />
              <Text variant="chartLabel" color={textColor} align="center">
                Zone {zone}
              </Text>
              <Text variant="chartLabel" color={textColor} align="center">
                {zoneBands ? `${getZoneBand(zoneBands, zone).lowBpm}+` : ABSENT_VALUE}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    minHeight: 26,
  },
  zones: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  zone: { flexGrow: 1 },
  bar: { height: 10, borderRadius: 10, marginTop: 5, marginBottom: 9 },
  targetBar: { height: 20, marginTop: 0, marginBottom: 4 },
});
