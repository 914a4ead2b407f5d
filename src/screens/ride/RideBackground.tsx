import type { PropsWithChildren, ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useAnimatedNumber } from '../../components/useAnimatedNumber';
import { ZONE_STATES, type ZoneState } from '../../domain/ride';
import { RIDE_COLORS } from '../../theme/rideColors';

/** Cross-fades with one layer per state, because the native driver animates opacity. */
export function RideBackground({
  state,
  children,
}: PropsWithChildren<{ state: ZoneState }>): ReactNode {
  return (
    <View
      testID="ride-background"
      style={{ flex: 1, backgroundColor: RIDE_COLORS[state].background }}
    >
      {ZONE_STATES.map((layerState) => (
        <ColorLayer key={layerState} state={layerState} isVisible={layerState === state} />
      ))}
      {children}
    </View>
  );
}

function ColorLayer({ state, isVisible }: { state: ZoneState; isVisible: boolean }): ReactNode {
  const opacity = useAnimatedNumber(isVisible ? 1 : 0, { durationMs: 350 });
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { opacity, backgroundColor: RIDE_COLORS[state].background }]}
    />
  );
}
