import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { formatCount } from '../../domain/format';
import type { ReportRow } from '../../domain/report/reportContent';

function describeRides({ rideCount, avgHr, maxHr }: ReportRow): string {
  const rides = rideCount === 0 ? 'No rides' : formatCount(rideCount, 'ride');
  return avgHr === null ? rides : `${rides} · average ${avgHr}, highest ${maxHr} bpm`;
}

export function ReportWeeks({ rows }: { rows: ReportRow[] }): ReactNode {
  return (
    <ListGroup title="Minutes in zone, week by week">
      {rows.map((row) => (
        <View
          key={row.label}
          accessible
          // The list has no control, so a hardware keyboard scrolls it by focusing its rows.
          tabIndex={0}
          role="group"
          aria-label={`${row.label}, ${formatCount(row.inTargetMin, 'minute')} in zone, ${describeRides(row)}`}
          style={styles.row}
        >
          <View style={styles.firstLine}>
            <Text variant="bodyStrong">{row.label}</Text>
            <Text variant="numberSmall">{row.inTargetMin} min</Text>
          </View>
          {row.rideCount > 0 && <ProgressBar progress={row.barRatio} height={8} />}
          <Text variant="secondary" color="textSecondary">
            {describeRides(row)}
          </Text>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: 5, paddingVertical: 12 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
