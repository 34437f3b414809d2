export const MODES = ['pain', 'mood'] as const;
export type Mode = (typeof MODES)[number];

export const MODE_NAMES: Record<Mode, string> = { pain: 'Pain', mood: 'Mood' };

/** The scales run in opposite directions, so every summary states the direction. */
export const MODE_DIRECTIONS: Record<Mode, string> = { pain: '10 is worst', mood: '10 is best' };

export function formatModeChange(mode: Mode): string {
  return `Switched to ${MODE_NAMES[mode]}`;
}
