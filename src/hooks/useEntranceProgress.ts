import { useLayoutEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useTheme } from './useTheme';

/** Runs from 0 to 1 on mount and whenever `restartKey` changes. Stays 1 under reduced motion. */
export function useEntranceProgress(durationMs: number, restartKey?: string): Animated.Value {
  const { isReducedMotion } = useTheme();
  const [progress] = useState(() => new Animated.Value(1));

  useLayoutEffect(() => {
    progress.setValue(isReducedMotion ? 1 : 0);
    if (isReducedMotion) return;
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: durationMs,
      easing: Easing.out(Easing.quad),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress, durationMs, restartKey, isReducedMotion]);

  return progress;
}
