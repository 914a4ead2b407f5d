import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { G, Rect } from 'react-native-svg';
import { ChartFrame } from '../../components/chart/ChartFrame';
import type { RangeTotal, ZoneDuration } from '../../domain/history';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useColors } from '../../theme/colors';
import { ChartColumns, type ColumnSelection } from './ChartColumns';
import { createMinuteAxis } from './minuteAxis';
import { describeRangeTotal, getZoneColor } from './zoneDurationDisplay';

const HEIGHT = 124;
const BAR_WIDTH_RATIO = 0.62;
const UNSELECTED_OPACITY = 0.35;

interface ZoneBarChartProps extends ColumnSelection {
  totals: RangeTotal[];
  summary: string;
  xAxis: ReactNode;
}

function sumMinutes(zoneDurations: ZoneDuration[]): number {
  return sumBy(zoneDurations, ({ durationSec }) => durationSec / 60);
}

export function ZoneBarChart({
  totals,
  summary,
  xAxis,
  ...selection
}: ZoneBarChartProps): ReactNode {
  const colors = useColors();
  const { formatRangeLabel } = useDateLabels();
  const { selectedIndex } = selection;
  const axis = createMinuteAxis(
    totals.map((total) => sumMinutes(total.zoneDurations)),
    HEIGHT,
  );
  const labels = totals.map(
    (total) => `${formatRangeLabel(total.range)}: ${describeRangeTotal(total)}`,
  );

  function renderBar(zoneDurations: ZoneDuration[], columnWidth: number): ReactNode {
    return zoneDurations.map(({ zone, durationSec }, zoneIndex) => {
      if (durationSec === 0) return null;
      const startMin = sumMinutes(zoneDurations.slice(0, zoneIndex));
      const topY = axis.getY(startMin + durationSec / 60);
      return (
        <Rect
          key={String(zone)}
          x={(columnWidth * (1 - BAR_WIDTH_RATIO)) / 2}
          y={topY}
          width={columnWidth * BAR_WIDTH_RATIO}
          // A gap of 1 separates the zones without color vision.
          height={Math.max(1, axis.getY(startMin) - topY - 1)}
          rx={3}
          fill={getZoneColor(zone)}
        />
      );
    });
  }

  function renderPlot(width: number): ReactNode {
    const columnWidth = width / totals.length;
    return totals.map(({ range, zoneDurations }, columnIndex) => {
      const isSelected = columnIndex === selectedIndex;
      return (
        <G
          key={range.startDate}
          transform={`translate(${columnIndex * columnWidth} 0)`}
          opacity={isSelected || selectedIndex === null ? 1 : UNSELECTED_OPACITY}
        >
          {isSelected && (
            <Rect width={columnWidth} height={HEIGHT} rx={10} fill={colors.accentSurface} />
          )}
          {renderBar(zoneDurations, columnWidth)}
        </G>
      );
    });
  }

  return (
    <ChartFrame
      {...axis}
      summary={summary}
      height={HEIGHT}
      renderPlot={renderPlot}
      renderOverlay={() => <ChartColumns labels={labels} {...selection} />}
      xAxis={xAxis}
    />
  );
}
