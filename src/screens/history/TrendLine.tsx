import { area, line } from 'd3-shape';
import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useColors } from '../../theme/colors';

interface TrendLineProps {
  /** Plot coordinates. */
  points: [x: number, y: number][];
  baselineY: number;
  highlightedIndex: number;
}

export function TrendLine({ points, baselineY, highlightedIndex }: TrendLineProps): ReactNode {
  const colors = useColors();
  return (
    <>
      <Path d={area().y0(baselineY)(points) ?? ''} fill={colors.progress} fillOpacity={0.15} />
      <Path d={line()(points) ?? ''} fill="none" stroke={colors.progress} strokeWidth={3} />
      {points.map(([x, y], pointIndex) => {
        const isHighlighted = pointIndex === highlightedIndex;
        return (
          <Circle
            key={pointIndex}
            cx={x}
            cy={y}
            r={isHighlighted ? 6 : 4}
            fill={isHighlighted ? colors.accent : colors.surface}
            stroke={isHighlighted ? colors.accent : colors.progress}
            strokeWidth={2}
          />
        );
      })}
    </>
  );
}
