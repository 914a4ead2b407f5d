import { createContext, use, type ReactNode } from 'react';
import { Text, type TextProps } from '../../components/Text';
import { RIDE_COLORS, type RideColors } from '../../theme/rideColors';

interface RideTheme {
  colors: RideColors;
  /** With a small phone or large text, everything else shrinks to leave room for the bpm. */
  isCompact: boolean;
  screenHeight: number;
}

export const RideThemeContext = createContext<RideTheme>({
  colors: RIDE_COLORS.none,
  isCompact: false,
  screenHeight: Infinity,
});

export function useRideTheme(): RideTheme {
  return use(RideThemeContext);
}

interface RideTextProps extends Omit<TextProps, 'color'> {
  /** For text on a shape that is filled with the text color. */
  isInverted?: boolean;
}

export function RideText({ isInverted = false, style, ...props }: RideTextProps): ReactNode {
  const { colors } = useRideTheme();
  return (
    <Text style={[{ color: isInverted ? colors.background : colors.text }, style]} {...props} />
  );
}
