import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/Touchable';

export interface ColumnSelection {
  selectedIndex: number | null;
  /** Called with null when the selected column is touched again. */
  onSelect: (columnIndex: number | null) => void;
}

/** Equal touch areas over a chart, each with its value as the accessibility label. */
export function ChartColumns({
  labels,
  selectedIndex,
  onSelect,
}: ColumnSelection & { labels: string[] }): ReactNode {
  return (
    <View style={styles.columns}>
      {labels.map((label, columnIndex) => (
        <Touchable
          key={columnIndex}
          aria-label={label}
          accessibilityState={{ selected: columnIndex === selectedIndex }}
          onPress={() => onSelect(columnIndex === selectedIndex ? null : columnIndex)}
          style={styles.column}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1, minWidth: 0 },
});
