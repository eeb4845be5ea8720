import { useCallback, useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { ANIMATION_DURATION_MS } from '@/constants/theme';
import { useReducedMotion } from '@/context/ReducedMotionContext';

type AnimateTo = (toValue: number, onEnd?: Animated.EndCallback) => void;

/** An animated value, and a function that runs the app's standard transition on it. */
export function useAnimation(initialValue: number): [Animated.Value, AnimateTo] {
  const isMotionReduced = useReducedMotion();
  const [animatedValue] = useState(() => new Animated.Value(initialValue));

  const animateTo = useCallback<AnimateTo>(
    (toValue, onEnd) => {
      Animated.timing(animatedValue, {
        toValue,
        duration: isMotionReduced ? 0 : ANIMATION_DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start(onEnd);
    },
    [animatedValue, isMotionReduced],
  );

  return [animatedValue, animateTo];
}

/** An animated value that transitions to `targetValue` whenever that changes. */
export function useAnimatedTarget(targetValue: number, initialValue = targetValue): Animated.Value {
  const [animatedValue, animateTo] = useAnimation(initialValue);
  useEffect(() => animateTo(targetValue), [animateTo, targetValue]);
  return animatedValue;
}
