import chunk from 'lodash/chunk';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { toWholeMinutes } from '../../domain/format';
import type { ZoneDuration } from '../../domain/history';
import { describeZoneDuration, getZoneColor } from './zoneDurationDisplay';

/** The six entries wrap as two equal groups. */
const GROUP_SIZE = 3;

function formatMinutes(durationSec: number): string {
  return durationSec > 0 && durationSec < 60 ? '<1' : String(toWholeMinutes(durationSec));
}

/** Names each color of the bars, and states its minutes. */
export function ZoneLegend({ zoneDurations }: { zoneDurations: ZoneDuration[] }): ReactNode {
  return (
    <View style={styles.legend}>
      {chunk(zoneDurations, GROUP_SIZE).map((group, groupIndex) => (
        <View key={groupIndex} style={styles.group}>
          {group.map(({ zone, durationSec }) => (
            <View
              key={String(zone)}
              accessible
              role="group"
              aria-label={describeZoneDuration({ zone, durationSec })}
              style={styles.entry}
            >
              <View style={[styles.swatch, { backgroundColor: getZoneColor(zone) }]} />
              <Text variant="chartLabel" color="textSecondary">
                {zone === null ? 'Below' : `Zone ${zone}`}
              </Text>
              <Text variant="numberSmall" color={durationSec > 0 ? 'text' : 'textSecondary'}>
                {formatMinutes(durationSec)}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 6 },
  group: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    justifyContent: 'space-around',
    gap: 8,
  },
  // With `flexGrow` here, Yoga measures each group at the full width and reserves two lines.
  entry: { flexShrink: 1, minWidth: 45, alignItems: 'center' },
  swatch: { alignSelf: 'stretch', height: 5, borderRadius: 3, marginBottom: 4 },
});
