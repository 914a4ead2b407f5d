import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect, Text as SvgText } from 'react-native-svg';
import { useColors, ZONE_COLORS } from '../../theme/colors';
import { DISABLED_OPACITY } from '../../theme/layout';
import { RIDE_COLORS } from '../../theme/rideColors';
import { FONT_FAMILIES } from '../../theme/typography';

// A watch display is black in both color schemes.
const BLACK = '#000000';
const WHITE = '#FFFFFF';
const GREEN = RIDE_COLORS.in.background;
const GRAY = RIDE_COLORS.none.background;

const OTHER_APP_CENTERS = [
  [23, 29],
  [41, 29],
  [16, 44],
  [48, 44],
  [23, 59],
  [41, 59],
];

/** Each display is centered on 32, 44. */
const DISPLAYS = {
  install: (
    <>
      <Circle cx={32} cy={44} r={15} stroke={GRAY} strokeWidth={3.5} />
      <Path d="M32 29a15 15 0 1 1-15 15" stroke={GREEN} strokeWidth={3.5} />
      <Path d="M32 37v13m-5.5-5 5.5 5.5 5.5-5.5" stroke={WHITE} strokeWidth={2.5} />
    </>
  ),
  appGrid: (
    <>
      {OTHER_APP_CENTERS.map(([x, y]) => (
        <Circle key={`${x},${y}`} cx={x} cy={y} r={4.5} fill={GRAY} />
      ))}
      <Circle cx={32} cy={44} r={10} fill={GREEN} />
      <Path d="M25.5 44h3l2-4.5 3 9 2-4.5h3" stroke={BLACK} strokeWidth={1.75} />
    </>
  ),
  start: (
    <>
      <Path d="M20 30h24m-19 7h14" stroke={GRAY} strokeWidth={3.5} />
      <Rect x={13} y={45} width={38} height={18} rx={9} fill={GREEN} />
      <SvgText
        x={32}
        y={58}
        fill={BLACK}
        fontFamily={FONT_FAMILIES.bold}
        fontSize={11}
        textAnchor="middle"
      >
        Start
      </SvgText>
    </>
  ),
  permission: (
    <>
      <Path d="M32 45 22.5 35.5a6 6 0 0 1 9.5-7 6 6 0 0 1 9.5 7Z" fill={ZONE_COLORS[5]} />
      <Rect x={20} y={50} width={24} height={13} rx={6.5} fill={GREEN} />
      <Circle cx={37.5} cy={56.5} r={5} fill={WHITE} />
    </>
  ),
};

export type WatchDisplayName = keyof typeof DISPLAYS;

interface WatchIllustrationProps {
  displayName: WatchDisplayName;
  height: number;
  isDimmed: boolean;
}

export function WatchIllustration({
  displayName,
  height,
  isDimmed,
}: WatchIllustrationProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={isDimmed && { opacity: DISABLED_OPACITY }}>
      <Svg
        width={60}
        height={height}
        viewBox="4 0 60 88"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Rect x={16} y={1} width={32} height={86} rx={7} fill={colors.progress} />
        <Rect x={57} y={30} width={6} height={12} rx={2.5} fill={colors.outline} />
        <Rect
          x={6.5}
          y={14.5}
          width={51}
          height={59}
          rx={15}
          fill={BLACK}
          stroke={colors.outline}
          strokeWidth={3}
        />
        {DISPLAYS[displayName]}
      </Svg>
    </View>
  );
}
