import clamp from 'lodash/clamp';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../theme/colors';
import { useAnimatedNumber } from './useAnimatedNumber';
import { useReducedMotion } from './useReducedMotion';

interface ProgressRingProps extends PropsWithChildren {
  /** 1 is a full ring. */
  progress: number;
  size: number;
  strokeWidth: number;
}

/** Decorative: the caller states the progress in text. `children` are centered in the ring. */
export function ProgressRing({
  progress,
  size,
  strokeWidth,
  children,
}: ProgressRingProps): ReactNode {
  const colors = useColors();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.border} />
        {progress > 0 && (
          <Circle
            {...circle}
            stroke={colors.progress}
            strokeLinecap="round"
            strokeDasharray={[circumference * clamp(progress, 0, 1), circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

/** Fills from empty on mount. */
export function AnimatedProgressRing({ progress, ...props }: ProgressRingProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [drawnProgress, setDrawnProgress] = useState(0);
  const animatedProgress = useAnimatedNumber(Math.min(progress, 1), {
    durationMs: 700,
    initialValue: 0,
    useNativeDriver: false,
  });

  useEffect(() => {
    const listenerId = animatedProgress.addListener(({ value }) => setDrawnProgress(value));
    return () => animatedProgress.removeListener(listenerId);
  }, [animatedProgress]);

  return <ProgressRing progress={isMotionReduced ? progress : drawnProgress} {...props} />;
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
