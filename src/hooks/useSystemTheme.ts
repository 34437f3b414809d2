import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE } from '../constants/colors';
import { LARGE_TEXT_SCALE } from '../constants/typography';
import { useAdapters } from './useAdapters';
import type { Theme } from './useTheme';

function useReducedMotion(): boolean {
  const [isReducedMotion, setIsReducedMotion] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReducedMotion);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReducedMotion,
    );
    return () => subscription.remove();
  }, []);
  return isReducedMotion;
}

/** Builds the theme from the system's colour scheme, text size and motion setting. */
export function useSystemTheme(): Theme {
  const { subscribe, getFontScale } = useAdapters().fontScale;
  const fontScale = useSyncExternalStore(subscribe, getFontScale);
  const isDark = useColorScheme() === 'dark';
  const isReducedMotion = useReducedMotion();

  return useMemo(
    () => ({
      colors: isDark ? DARK_PALETTE : LIGHT_PALETTE,
      isDark,
      fontScale,
      isLargeText: fontScale > LARGE_TEXT_SCALE,
      isReducedMotion,
    }),
    [isDark, fontScale, isReducedMotion],
  );
}
