import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ABSENT_VALUE } from '../domain/format';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string;
  /** Hidden while `value` is absent. */
  unit?: string;
}

export function getStatLabel({ label, value, unit }: Stat): string {
  if (value === ABSENT_VALUE) return `${label}, not available`;
  return unit === undefined ? `${label}, ${value}` : `${label}, ${value} ${unit}`;
}

const MAX_STATS_PER_LINE = 3;

/** Labelled figures side by side, or in two columns. They wrap when they do not fit. */
export function StatRow({ stats }: { stats: Stat[] }): ReactNode {
  return (
    <View style={styles.row}>
      {stats.map((stat) => (
        <View
          key={stat.label}
          accessible
          role="group"
          aria-label={getStatLabel(stat)}
          style={[styles.stat, stats.length > MAX_STATS_PER_LINE && styles.column]}
        >
          <Text variant="secondary" color="textSecondary">
            {stat.label}
          </Text>
          <View style={styles.value}>
            <Text variant="numberMedium">{stat.value}</Text>
            {stat.unit !== undefined && stat.value !== ABSENT_VALUE && (
              <Text variant="secondary" color="textSecondary">
                {stat.unit}
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  stat: { flexGrow: 1, maxWidth: '100%' },
  column: { minWidth: '46%' },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
});
