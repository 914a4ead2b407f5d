import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { Circle, Line, Rect } from 'react-native-svg';
import { ChartFrame } from '../../components/chart/ChartFrame';
import { formatCount, formatWholeMinutes } from '../../domain/format';
import type { HrReadout, HrSegment } from '../../domain/hrChart';
import { getRideTargetBand, type Ride } from '../../domain/ride';
import { getRideElapsedSec } from '../../domain/rideTimeline';
import { useColors } from '../../theme/colors';
import { ChartScrubber } from './ChartScrubber';
import { createBpmAxis } from './heartRateAxes';
import { HeartRateLine } from './HeartRateLine';
import { TimeAxis } from './TimeAxis';

const HEIGHT = 184;

interface HeartRateChartProps {
  ride: Ride;
  /** Not empty. */
  segments: HrSegment[];
  readout: HrReadout | null;
  onTouch: (rideSec: number | null) => void;
}

function describeChart(ride: Ride, bpms: number[]): string {
  return [
    `Heart rate from ${Math.min(...bpms)} to ${Math.max(...bpms)} bpm`,
    `${formatWholeMinutes(ride.secInTarget)} in your zone`,
    `${formatWholeMinutes(ride.secLow)} below`,
    `${formatWholeMinutes(ride.secHigh)} above`,
    formatCount(ride.pauses.length, 'pause'),
  ].join(', ');
}

function Cursor({ x, y }: { x: number; y: number | null }): ReactNode {
  const colors = useColors();
  return (
    <>
      <Line x1={x} x2={x} y2={HEIGHT} stroke={colors.textSecondary} strokeWidth={1.5} />
      {y !== null && (
        <Circle cx={x} cy={y} r={6} fill={colors.text} stroke={colors.surface} strokeWidth={2} />
      )}
    </>
  );
}

export function HeartRateChart({
  ride,
  segments,
  readout,
  onTouch,
}: HeartRateChartProps): ReactNode {
  const colors = useColors();
  const durationSec = Math.max(1, getRideElapsedSec(ride));
  const bpms = segments.flat().map(({ bpm }) => bpm);
  const { ticks, getY } = createBpmAxis(ride, bpms, HEIGHT);
  const { lowBpm, highBpm } = getRideTargetBand(ride);

  function renderPlot(width: number): ReactNode {
    const getX = scaleLinear([0, durationSec], [0, width]);
    return (
      <>
        <Rect
          y={getY(highBpm)}
          width={width}
          height={getY(lowBpm) - getY(highBpm)}
          fill={colors.accentSurface}
        />
        {ride.pauses.map(({ startSec, endSec }) => (
          <Rect
            key={startSec}
            x={getX(startSec)}
            width={getX(endSec) - getX(startSec)}
            height={HEIGHT}
            rx={3}
            fill={colors.border}
          />
        ))}
        <HeartRateLine ride={ride} segments={segments} getX={getX} getY={getY} />
        {readout && (
          <Cursor x={getX(readout.t)} y={readout.kind === 'sample' ? getY(readout.bpm) : null} />
        )}
      </>
    );
  }

  function handleScrub(position: number | null): void {
    onTouch(position === null ? null : Math.round(position * durationSec));
  }

  return (
    <ChartFrame
      summary={describeChart(ride, bpms)}
      height={HEIGHT}
      ticks={ticks}
      getY={getY}
      renderPlot={renderPlot}
      renderOverlay={(width) => <ChartScrubber width={width} onScrub={handleScrub} />}
      xAxis={<TimeAxis durationSec={durationSec} />}
    />
  );
}
