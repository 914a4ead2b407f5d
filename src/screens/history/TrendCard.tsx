import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { AxisLabels } from '../../components/chart/AxisLabels';
import { ChartFrame } from '../../components/chart/ChartFrame';
import { Text } from '../../components/Text';
import { formatCount, formatWholeMinutes, toWholeMinutes } from '../../domain/format';
import { calculateIntervalTotals, getPeriodRange } from '../../domain/history';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useRides } from '../../hooks/useRides';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { useColors } from '../../theme/colors';
import { ChartColumns } from './ChartColumns';
import { createMinuteAxis } from './minuteAxis';
import { TrendLine } from './TrendLine';

const CHART_HEIGHT = 88;

function WeeklyGain({ gainMin }: { gainMin: number }): ReactNode {
  const colors = useColors();
  return (
    <View
      accessible
      role="group"
      aria-label={`${formatCount(gainMin, 'minute')} more than the week before`}
      style={styles.gain}
    >
      <TrendingUp color={colors.accent} size={20} strokeWidth={2.5} />
      <Text variant="bodyBold" color="accent">
        +{gainMin}
      </Text>
    </View>
  );
}

/** Shows no weekly loss: an unfinished week or a rest week is not a failure. */
export function TrendCard(): ReactNode {
  const { dateFormatter } = useServices();
  const { formatRangeLabel } = useDateLabels();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const period = getPeriodRange('week', useToday(), 0);
  const totals = calculateIntervalTotals('week', period, useRides(period));
  const weeklyMinutes = totals.map((total) => toWholeMinutes(total.secInTarget));
  const weekNames = totals.map(({ range }) =>
    range.endDate === period.endDate ? 'this week' : dateFormatter.formatDateRange(range),
  );
  const columnLabels = totals.map(
    ({ range, secInTarget }) =>
      `${formatRangeLabel(range)}: ${formatWholeMinutes(secInTarget)} in your zone`,
  );
  const axis = createMinuteAxis(weeklyMinutes, CHART_HEIGHT);
  const shownIndex = selectedIndex ?? totals.length - 1;
  const shownMinutes = weeklyMinutes[shownIndex] ?? 0;
  const gainMin = shownMinutes - (weeklyMinutes[shownIndex - 1] ?? shownMinutes);

  function renderPlot(width: number): ReactNode {
    const columnWidth = width / totals.length;
    return (
      <TrendLine
        points={weeklyMinutes.map((minutes, index) => [
          (index + 0.5) * columnWidth,
          axis.getY(minutes),
        ])}
        baselineY={axis.getY(0)}
        highlightedIndex={shownIndex}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="numberMedium" style={styles.minutes}>
          {shownMinutes}
        </Text>
        <Text variant="secondary" color="textSecondary" style={styles.caption}>
          min in zone {weekNames[shownIndex]}
        </Text>
        {gainMin > 0 && <WeeklyGain gainMin={gainMin} />}
      </View>
      <ChartFrame
        {...axis}
        summary={`Minutes in your zone in the last ${totals.length} weeks, oldest first: ${weeklyMinutes.join(', ')}`}
        height={CHART_HEIGHT}
        renderPlot={renderPlot}
        renderOverlay={() => (
          <ChartColumns
            labels={columnLabels}
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
          />
        )}
        xAxis={
          <AxisLabels
            layout="spread"
            labels={[dateFormatter.formatShortDate(period.startDate), 'This week']}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 12 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  minutes: { flexShrink: 0 },
  caption: { flex: 1 },
  gain: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
