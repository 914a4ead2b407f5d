import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

interface AnimationOptions {
  durationMs: number;
  /** Defaults to the first `targetValue`, so that nothing moves on mount. */
  initialValue?: number;
  /** False for a property other than transform and opacity. */
  useNativeDriver?: boolean;
}

/** Follows `targetValue` with an animation, or at once when Reduce Motion is on. */
export function useAnimatedNumber(
  targetValue: number,
  { durationMs, initialValue = targetValue, useNativeDriver = true }: AnimationOptions,
): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [animatedValue] = useState(
    () => new Animated.Value(isMotionReduced ? targetValue : initialValue),
  );

  useEffect(() => {
    const animation = Animated.timing(animatedValue, {
      toValue: targetValue,
      duration: isMotionReduced ? 0 : durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver,
    });
    animation.start();
    return () => animation.stop();
  }, [animatedValue, durationMs, isMotionReduced, targetValue, useNativeDriver]);

  return animatedValue;
}
