import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';

interface AxisLabelsProps {
  labels: string[];
  /** 'columns' centers each label in an equal column. 'spread' runs from edge to edge. */
  layout: 'columns' | 'spread';
}

export function AxisLabels({ labels, layout }: AxisLabelsProps): ReactNode {
  return (
    <View style={styles.axis}>
      {labels.map((label, labelIndex) => (
        <Text
          key={labelIndex}
          variant="chartLabel"
          color="textSecondary"
          style={layout === 'columns' && styles.column}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  column: { flex: 1, textAlign: 'center' },
});
