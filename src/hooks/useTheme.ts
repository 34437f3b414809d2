import { createContext, use } from 'react';

import { LIGHT_PALETTE, type Palette } from '../constants/colors';

export interface Theme {
  colors: Palette;
  isDark: boolean;
  fontScale: number;
  isLargeText: boolean;
  isReducedMotion: boolean;
}

/** Independent of every system setting. The shared image uses it. */
export const FIXED_LIGHT_THEME: Theme = {
  colors: LIGHT_PALETTE,
  isDark: false,
  fontScale: 1,
  isLargeText: false,
  isReducedMotion: true,
};

export const ThemeContext = createContext(FIXED_LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}
