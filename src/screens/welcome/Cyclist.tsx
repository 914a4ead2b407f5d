import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useWelcomeColors } from '../../theme/welcomeColors';

/** An upright rider on a step-through e-bike. The tires touch y = 245. */
export function Cyclist(): ReactNode {
  const colors = useWelcomeColors();
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d="M178 149 L191 186 L180 217" stroke={colors.farLeg} strokeWidth={11} />
      <Path d="M177 222 L189 225" stroke={colors.shoe} strokeWidth={6} />
      <Bicycle />
      <Path d="M178 147 L208 168" stroke={colors.nearLeg} strokeWidth={15} />
      <Path d="M209 169 L201 198" stroke={colors.nearLeg} strokeWidth={11} />
      <Path d="M198 204 L211 205" stroke={colors.shoe} strokeWidth={6} />
      <Head />
      <Path
        d="M167 146 Q168 118 180 104 Q188 97 197 103 Q203 112 198 125 L190 146 Q179 152 167 146 Z"
        fill={colors.jacket}
      />
      <Circle cx={221} cy={138} r={4.5} fill={colors.skin} />
      <Path d="M189 111 L198 130 L214 136" stroke={colors.sleeve} strokeWidth={9} />
    </G>
  );
}

function Head(): ReactNode {
  const colors = useWelcomeColors();
  return (
    <G>
      <Path d="M194 92 L191 102" stroke={colors.skin} strokeWidth={7} />
      <Circle cx={196} cy={85} r={11} fill={colors.skin} />
      <Path d="M184 80 L194 81 Q193 92 185 95 Q179 96 175 92 Q183 89 184 80 Z" fill={colors.hair} />
      <Path d="M181 83 Q181 67 196 67 Q207 67 209 78 L213 81 Z" fill={colors.frame} />
      <Path d="M190 72 L188 76 M197 71 L196 75" stroke={colors.sky} strokeWidth={2} />
    </G>
  );
}

function Bicycle(): ReactNode {
  const colors = useWelcomeColors();
  return (
    <G>
      <Wheel centerX={148} />
      <Wheel centerX={254} />
      <Path
        d="M148 212 L192 214 L177 160 M181 175 L148 212 M232 149 L244 190 L254 212 M238 170 Q222 204 192 214"
        stroke={colors.frame}
        strokeWidth={5}
      />
      <Path d="M231 178 L211 199" stroke={colors.battery} strokeWidth={12} />
      <Path d="M224 182 L217 190 H221 L219 195 L226 187 H222 Z" fill={colors.bag} />
      <Circle cx={192} cy={214} r={8} fill={colors.battery} stroke={colors.frame} strokeWidth={3} />
      <Path d="M232 149 Q234 139 219 139 M167 157 H185" stroke={colors.tire} strokeWidth={4} />
      <Path d="M126 172 H179" stroke={colors.frame} strokeWidth={3} />
      <Rect x={128} y={169} width={33} height={29} rx={7} fill={colors.bag} />
      <Path d="M130 180 H159 M144.5 178 V184" stroke={colors.sleeve} strokeWidth={2} />
      <Path
        d="M239 157 L246 154 V164 L239 161 Z"
        fill={colors.sun}
        stroke={colors.sun}
        strokeWidth={2}
      />
    </G>
  );
}

function Wheel({ centerX }: { centerX: number }): ReactNode {
  const colors = useWelcomeColors();
  return (
    <G transform={`translate(${centerX} 212)`} stroke={colors.tire}>
      <Circle r={31} strokeWidth={5} />
      <Path d="M-30 0 H30 M0 -30 V30 M-21 -21 L21 21 M-21 21 L21 -21" opacity={0.35} />
    </G>
  );
}
