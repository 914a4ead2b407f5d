import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ZONES } from '../../domain/zones';
import { NumberField } from './NumberField';

const BOUND_LABELS = [...ZONES.map((zone) => `Zone ${zone} starts`), 'Zone 5 ends'];

export function DoctorRangeFields(): ReactNode {
  return (
    <View style={styles.grid}>
      <NumberField name="doctorRange.lowBpm" label="Lowest" style={styles.cell} />
      <NumberField name="doctorRange.highBpm" label="Highest" style={styles.cell} />
    </View>
  );
}

/** One field per shared bound, so that the bands are contiguous by construction. */
export function ZoneBoundFields(): ReactNode {
  return (
    <View style={styles.grid}>
      {BOUND_LABELS.map((label, boundIndex) => (
        <NumberField
          key={label}
          name={`zoneBounds.${boundIndex}`}
          label={label}
          style={styles.cell}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  // At 200% text a cell fits three digits but no unit, so the text above the grid names it.
  cell: { flexGrow: 1, flexBasis: '40%' },
});
