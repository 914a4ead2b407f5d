import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Pressable, StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../hooks/useServices';
import { RIDE_TOUCH_SIZE } from '../../theme/layout';
import { RideText, useRideTheme } from './RideTheme';

const HOLD_DURATION_MS = 1200;

export function RideControls({ isPaused }: { isPaused: boolean }): ReactNode {
  const { rideRecorder } = useServices();
  const { colors, isCompact } = useRideTheme();
  const Icon = isPaused ? Play : Pause;
  return (
    <View style={styles.row}>
      <Touchable
        onPress={isPaused ? rideRecorder.resumeRide : rideRecorder.pauseRide}
        style={[styles.button, { backgroundColor: colors.text }]}
      >
        {!isCompact && (
          <View>
            <Icon color={colors.background} fill={colors.background} size={20} />
          </View>
        )}
        <RideText variant={isCompact ? 'bodyBold' : 'heading'} isInverted>
          {isPaused ? 'Resume' : 'Pause'}
        </RideText>
      </Touchable>
      <HoldToEndButton onEnd={rideRecorder.endRide} />
    </View>
  );
}

function HoldToEndButton({ onEnd }: { onEnd: () => void }): ReactNode {
  const { colors, isCompact } = useRideTheme();
  const [progress] = useState(() => new Animated.Value(0));
  const [isHeld, setIsHeld] = useState(false);

  // `onLongPress` cancels when the finger moves 10 points, which a glove on a handlebar does.
  useEffect(() => {
    // The fill shows the remaining hold time, so it also runs with Reduce Motion on.
    const target = isHeld
      ? { toValue: 1, duration: HOLD_DURATION_MS }
      : { toValue: 0, duration: 200 };
    Animated.timing(progress, { ...target, easing: Easing.linear, useNativeDriver: true }).start();
    const timeoutId = isHeld ? setTimeout(onEnd, HOLD_DURATION_MS) : undefined;
    return () => clearTimeout(timeoutId);
  }, [isHeld, onEnd, progress]);

  return (
    <Pressable
      role="button"
      accessibilityActions={[{ name: 'activate', label: 'End ride' }]}
      onAccessibilityAction={onEnd}
      onAccessibilityTap={onEnd}
      onPressIn={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={[styles.button, { backgroundColor: colors.surface }]}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.progress,
          { backgroundColor: colors.text, transform: [{ scaleX: progress }] },
        ]}
      />
      {!isCompact && (
        <View>
          <Square color={colors.text} fill={colors.text} size={18} />
        </View>
      )}
      <RideText variant={isCompact ? 'bodyBold' : 'heading'} align="center">
        Hold to end
      </RideText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, paddingTop: 10 },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    minHeight: RIDE_TOUCH_SIZE,
    borderRadius: RIDE_TOUCH_SIZE / 2,
    paddingHorizontal: 6,
    overflow: 'hidden',
  },
  progress: { opacity: 0.3, transformOrigin: 'left' },
});
