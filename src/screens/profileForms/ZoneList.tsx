import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { ABSENT_VALUE, formatBpmRange } from '../../domain/format';
import { getZoneBand, ZONE_NAMES, ZONES, type Zone, type ZoneBand } from '../../domain/zones';
import { useColors, ZONE_COLORS } from '../../theme/colors';

const ZONE_DESCRIPTIONS: Record<Zone, string> = {
  1: 'You could sing',
  2: 'You can chat. Start here.',
  3: 'Short sentences',
  4: 'A few words',
  5: 'Too hard to talk',
};

interface ZoneListProps {
  /** Null while the form's numbers are incomplete or invalid. */
  zoneBands: ZoneBand[] | null;
  targetZone: Zone;
  onSelect: (zone: Zone) => void;
}

export function ZoneList({ zoneBands, targetZone, onSelect }: ZoneListProps): ReactNode {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label="Target zone" style={styles.list}>
      {ZONES.map((zone) => {
        const isTarget = zone === targetZone;
        const range = zoneBands && formatBpmRange(getZoneBand(zoneBands, zone));
        const rangeLabel = range === null ? 'no range yet' : `${range} bpm`;
        return (
          <Touchable
            key={zone}
            role="radio"
            aria-checked={isTarget}
            aria-label={`Zone ${zone}, ${ZONE_NAMES[zone]}, ${rangeLabel}`}
            accessibilityHint={ZONE_DESCRIPTIONS[zone]}
            onPress={() => onSelect(zone)}
            style={[
              styles.card,
              isTarget
                ? { backgroundColor: colors.accentSurface, borderColor: colors.accent }
                : { backgroundColor: colors.surface, borderColor: colors.surface },
            ]}
          >
            <View style={[styles.colorBar, { backgroundColor: ZONE_COLORS[zone] }]} />
            <View style={styles.labels}>
              <View style={styles.firstLine}>
                <Text variant="bodyBold">
                  Zone {zone} · {ZONE_NAMES[zone]}
                </Text>
                <Text variant="numberSmall">{range ?? ABSENT_VALUE}</Text>
              </View>
              <Text variant="secondary" color="textSecondary">
                {ZONE_DESCRIPTIONS[zone]}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  card: {
    flexDirection: 'row',
    gap: 10,
    borderRadius: 20,
    borderWidth: 2.5,
    paddingHorizontal: 12,
    paddingVertical: 9,
  },
  colorBar: { width: 8, borderRadius: 4 },
  labels: { flex: 1 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
