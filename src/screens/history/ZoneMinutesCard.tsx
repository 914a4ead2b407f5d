import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { AxisLabels } from '../../components/chart/AxisLabels';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import {
  calculateIntervalTotals,
  calculateRangeTotal,
  getPeriodRange,
  type HistoryInterval,
} from '../../domain/history';
import { listDatesInRange, type DateRange } from '../../domain/localDate';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useRideQuery, useRides } from '../../hooks/useRides';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { ZoneBarChart } from './ZoneBarChart';
import { describeRangeTotal } from './zoneDurationDisplay';
import { ZoneLegend } from './ZoneLegend';

function PeriodAxis({
  interval,
  period,
}: {
  interval: HistoryInterval;
  period: DateRange;
}): ReactNode {
  const { formatShortDate, formatWeekdayInitial } = useServices().dateFormatter;
  return interval === 'day' ? (
    <AxisLabels layout="columns" labels={listDatesInRange(period).map(formatWeekdayInitial)} />
  ) : (
    <AxisLabels layout="spread" labels={[period.startDate, period.endDate].map(formatShortDate)} />
  );
}

/** The title and the legend describe the touched bar, or else the whole period. */
export function ZoneMinutesCard({ interval }: { interval: HistoryInterval }): ReactNode {
  const { formatRangeLabel } = useDateLabels();
  const [periodOffset, setPeriodOffset] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const firstRideDate = useRideQuery(useCallback((queries) => queries.findFirstSavedDate(), []));
  const period = getPeriodRange(interval, useToday(), periodOffset);
  const rides = useRides(period);
  const periodTotal = calculateRangeTotal(period, rides);
  const totals = calculateIntervalTotals(interval, period, rides);
  const shownTotal = totals.find((_, index) => index === selectedIndex) ?? periodTotal;

  function shiftPeriod(periodCount: number): void {
    setPeriodOffset(periodOffset + periodCount);
    setSelectedIndex(null);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          label="Earlier"
          isDisabled={firstRideDate === null || firstRideDate >= period.startDate}
          onPress={() => shiftPeriod(-1)}
        />
        <View style={styles.titles}>
          <Text variant="bodyBold" role="heading" align="center">
            {formatRangeLabel(shownTotal.range)}
          </Text>
          <Text variant="secondary" color="textSecondary" align="center">
            {shownTotal.rideCount > 0 ? 'Minutes in each zone' : 'No rides'}
          </Text>
        </View>
        <IconButton
          icon={ChevronRight}
          label="Later"
          isDisabled={periodOffset === 0}
          onPress={() => shiftPeriod(1)}
        />
      </View>
      <ZoneBarChart
        totals={totals}
        summary={`Time in each zone by ${interval}, ${formatRangeLabel(period)}: ${describeRangeTotal(periodTotal)}`}
        xAxis={<PeriodAxis interval={interval} period={period} />}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      <ZoneLegend zoneDurations={shownTotal.zoneDurations} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingTop: 10, paddingBottom: 12 },
  header: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -12 },
  titles: { flex: 1 },
});
