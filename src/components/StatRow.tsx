import chunk from 'lodash/chunk';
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

/** Labelled figures side by side. They wrap when they do not fit, and four wrap as two pairs. */
export function StatRow({ stats }: { stats: Stat[] }): ReactNode {
  const groups = chunk(stats, stats.length === 4 ? 2 : 1);
  return (
    <View style={styles.row}>
      {groups.map((group, groupIndex) => (
        <View key={groupIndex} style={styles.group}>
          {group.map((stat) => (
            <StatFigure key={stat.label} {...stat} />
          ))}
        </View>
      ))}
    </View>
  );
}

function StatFigure(stat: Stat): ReactNode {
  return (
    <View accessible role="group" aria-label={getStatLabel(stat)} style={styles.stat}>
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
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  group: { flexDirection: 'row', flexWrap: 'wrap', flexGrow: 1, maxWidth: '100%', gap: 12 },
  stat: { flexGrow: 1, maxWidth: '100%' },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
});
