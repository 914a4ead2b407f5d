import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { useColors } from '../../theme/colors';
import { useWelcomeColors } from '../../theme/welcomeColors';
import { Cyclist } from './Cyclist';

/** One beat, 142 units wide, in relative coordinates. */
const HEARTBEAT_PATH = 'h60 l9 -10 l8 10 h9 l11 -34 l14 60 l10 -26 h21 ';

/**
 * Fills the height that the text leaves. The scene is far wider than a phone (0–390), so that it
 * scales by height and only its sides are cropped.
 */
export function WelcomeIllustration(): ReactNode {
  const colors = useWelcomeColors();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="-305 20 1000 270"
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id="lampBeam" x1={0} y1={0} x2={1} y2={0}>
            <Stop offset={0} stopColor={colors.sun} stopOpacity={0.55} />
            <Stop offset={1} stopColor={colors.sun} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Sky />
        <Landscape />
        <Path
          d="M247 155 L370 160 V232 L247 163 Z"
          fill="url(#lampBeam)"
          opacity={colors.nightOpacity}
        />
        <Path
          d={`M-308 122 ${HEARTBEAT_PATH.repeat(3)}`}
          fill="none"
          stroke={colors.pulse}
          strokeWidth={4.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path
          d="M141 136 C120 122 127 106 136 109 Q139 110 141 114 Q143 110 146 109 C155 106 162 122 141 136 Z"
          fill={colors.pulse}
        />
        <Cyclist />
      </Svg>
    </View>
  );
}

function Sky(): ReactNode {
  const colors = useWelcomeColors();
  return (
    <G strokeLinecap="round">
      <Path d="M-305 0 H695 V270 H-305 Z" fill={colors.sky} />
      <Path
        d="M-150 60 h.1 M-60 40 h.1 M24 34 h.1 M132 44 h.1 M158 74 h.1 M214 36 h.1 M244 84 h.1 M376 38 h.1 M450 70 h.1 M540 44 h.1"
        stroke={colors.star}
        strokeWidth={2.5}
        opacity={colors.nightOpacity}
      />
      <Circle cx={312} cy={82} r={56} fill={colors.sun} opacity={0.1} />
      <Circle cx={312} cy={82} r={43} fill={colors.sun} opacity={0.16} />
      <Circle cx={312} cy={82} r={30} fill={colors.sun} />
      <Path
        d="M48 60 H104 M66 50 H86 M328 108 H380 M348 98 H366 M-130 84 H-80 M-114 74 H-98"
        stroke={colors.cloud}
        strokeWidth={15}
      />
    </G>
  );
}

function Landscape(): ReactNode {
  const colors = useWelcomeColors();
  const { background } = useColors();
  return (
    <G>
      <Path
        d="M-305 170 Q-190 110 -70 160 Q0 186 70 160 T210 150 Q270 166 330 140 T470 140 T695 150 V270 H-305 Z"
        fill={colors.farHill}
      />
      <Path
        d="M-305 200 Q-180 220 -80 194 Q10 170 110 196 T300 192 T500 186 T695 190 V270 H-305 Z"
        fill={colors.nearHill}
      />
      <Tree x={72} y={196} scale={0.5} color={colors.farTree} />
      <Tree x={92} y={200} scale={0.36} color={colors.farTree} />
      <Tree x={312} y={196} scale={0.45} color={colors.farTree} />
      <Path d="M-305 226 Q-100 212 60 228 T390 222 T695 226 V270 H-305 Z" fill={colors.meadow} />
      <Tree x={-110} y={226} scale={0.9} color={colors.tree} />
      <Tree x={28} y={230} scale={0.85} color={colors.tree} />
      <Tree x={348} y={232} scale={1.1} color={colors.tree} />
      <Tree x={380} y={229} scale={0.75} color={colors.tree} />
      <Tree x={510} y={222} scale={0.9} color={colors.tree} />
      <Path d="M-305 250 Q195 226 695 250 V275 H-305 Z" fill={colors.road} />
      <Path d="M-305 266 Q195 246 695 266 V289 H-305 Z" fill={colors.foreground} />
      <Path
        d="M-305 280 Q-150 294 0 284 T240 278 T470 280 T695 278 V300 H-305 Z"
        fill={background}
      />
    </G>
  );
}

interface TreeProps {
  /** The base of the trunk, with `y`. */
  x: number;
  y: number;
  scale: number;
  color: string;
}

function Tree({ x, y, scale, color }: TreeProps): ReactNode {
  const { foreground } = useWelcomeColors();
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path d="M0 -72 C14 -66 26 -14 0 -14 C-26 -14 -14 -66 0 -72 Z" fill={color} />
      <Path
        d="M0 0 V-42 M0 -24 L7 -32"
        stroke={foreground}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </G>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 96 },
});
