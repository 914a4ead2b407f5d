import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useColors } from '../../theme/colors';
import { Text } from '../Text';
import { useLayoutSize } from '../useLayoutSize';

/** Used until the first layout event. */
const ESTIMATED_PLOT_WIDTH = 280;
/** Fits a label at the largest text size. */
const TICK_LABEL_HEIGHT = 40;

interface ChartFrameProps {
  /** Describes the whole chart to screen readers. */
  summary: string;
  height: number;
  /** Each value gets a grid line and a label. */
  ticks: number[];
  getY: (value: number) => number;
  /** Returns SVG elements. */
  renderPlot: (width: number) => ReactNode;
  /** Returns the view that covers the plot and handles its touches. */
  renderOverlay: (width: number) => ReactNode;
  xAxis: ReactNode;
}

/** The labels are native text, because SVG text ignores the system text size. */
export function ChartFrame({
  summary,
  height,
  ticks,
  getY,
  renderPlot,
  renderOverlay,
  xAxis,
}: ChartFrameProps): ReactNode {
  const colors = useColors();
  const [{ width }, handleLayout] = useLayoutSize({ width: ESTIMATED_PLOT_WIDTH, height });
  return (
    <View style={styles.frame}>
      <View style={styles.body} onLayout={handleLayout}>
        <View style={{ height }}>
          <View accessible role="img" aria-label={summary} style={StyleSheet.absoluteFill}>
            <Svg width={width} height={height}>
              {ticks.map((tick) => (
                <Line
                  key={tick}
                  x2={width}
                  y1={getY(tick)}
                  y2={getY(tick)}
                  stroke={colors.border}
                />
              ))}
              {renderPlot(width)}
            </Svg>
          </View>
          {renderOverlay(width)}
        </View>
        <View aria-hidden>{xAxis}</View>
      </View>
      <View aria-hidden>
        {/* The positioned labels take no space, so an invisible copy of the widest one reserves it. */}
        <Text variant="chartLabel" style={styles.invisibleLabel}>
          {Math.max(...ticks)}
        </Text>
        {ticks.map((tick) => (
          <View key={tick} style={[styles.tick, { top: getY(tick) - TICK_LABEL_HEIGHT / 2 }]}>
            <Text variant="chartLabel" color="textSecondary" style={styles.tickLabel}>
              {tick}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row' },
  body: { flex: 1, gap: 6 },
  invisibleLabel: { opacity: 0, fontVariant: ['tabular-nums'], paddingLeft: 8 },
  tick: { position: 'absolute', right: 0, height: TICK_LABEL_HEIGHT, justifyContent: 'center' },
  tickLabel: { fontVariant: ['tabular-nums'] },
});
