import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { listTimeTicks } from './heartRateAxes';

/** Fits a label at the largest text size. */
const LABEL_WIDTH = 120;

export function TimeAxis({ durationSec }: { durationSec: number }): ReactNode {
  return (
    <View>
      {listTimeTicks(durationSec).map(({ position, label }) => (
        <Text
          key={label}
          variant="chartLabel"
          color="textSecondary"
          // The first label stays in the flow and gives the axis its height.
          style={position > 0 && [styles.centeredLabel, { left: `${position * 100}%` }]}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  centeredLabel: {
    position: 'absolute',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    textAlign: 'center',
  },
});
