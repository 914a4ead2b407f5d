import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { formatBpmRange } from '../../domain/format';
import { getRideTargetBand, type Ride } from '../../domain/ride';
import { useColors, type ColorName } from '../../theme/colors';

function LegendEntry({ color, label }: { color: ColorName; label: string }): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.entry}>
      <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
      <Text variant="chartLabel" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

export function HeartRateLegend({ ride }: { ride: Ride }): ReactNode {
  return (
    <View style={styles.legend}>
      <LegendEntry
        color="accentSurface"
        label={`Your zone, ${formatBpmRange(getRideTargetBand(ride))}`}
      />
      {ride.pauses.length > 0 && <LegendEntry color="border" label="Pause" />}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 4 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  swatch: { width: 22, height: 14, borderRadius: 4 },
});
