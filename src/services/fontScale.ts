import type { Subscribe } from './subscription';

export interface FontScaleSource {
  /** Returns the system text size as a multiple of the default. */
  getFontScale: () => number;
  subscribe: Subscribe;
}
