import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { ZONE_COLORS } from '../theme/colors';
import { useAnimatedNumber } from './useAnimatedNumber';

const PIECE_COUNT = 15;
const PIECE_COLORS = Object.values(ZONE_COLORS);

/** Scales from the center of its parent to a circle of about `radius`. */
export function Confetti({ radius }: { radius: number }): ReactNode {
  const progress = useAnimatedNumber(1, { durationMs: 900, initialValue: 0 });
  const opacity = progress.interpolate({ inputRange: [0, 0.7, 1], outputRange: [0, 0, 1] });
  return (
    <Animated.View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.container,
        { opacity, transform: [{ scale: progress }] },
      ]}
    >
      {Array.from({ length: PIECE_COUNT }, (_, pieceIndex) => (
        <View
          key={pieceIndex}
          style={[
            styles.piece,
            {
              height: pieceIndex % 2 === 0 ? 11 : 5,
              backgroundColor: PIECE_COLORS[pieceIndex % PIECE_COLORS.length],
              transform: [
                { rotate: `${(360 * pieceIndex) / PIECE_COUNT}deg` },
                { translateY: radius + 2 * (pieceIndex % 3) },
              ],
            },
          ]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 5, borderRadius: 3 },
});
