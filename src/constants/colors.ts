export interface Palette {
  background: string;
  card: string;
  elevated: string;
  text: string;
  secondaryText: string;
  border: string;
  outline: string;
  accent: string;
  pain: string;
  mood: string;
  success: string;
  danger: string;
}

export const DARK_PALETTE: Palette = {
  background: '#0D0F1A',
  card: '#1A1D2E',
  elevated: '#262A40',
  text: '#F7F5F0',
  secondaryText: '#AEB2C6',
  border: '#FFFFFF14',
  outline: '#6A7090',
  accent: '#E8C468',
  pain: '#F6A08A',
  mood: '#7FD3CE',
  success: '#86D19A',
  danger: '#FF9C9C',
};

export const LIGHT_PALETTE: Palette = {
  background: '#F7F5F0',
  card: '#FFFFFF',
  elevated: '#ECE9E1',
  text: '#1E2240',
  secondaryText: '#5C6078',
  border: '#1E224017',
  outline: '#878BA0',
  accent: '#7E5F10',
  pain: '#A63D23',
  mood: '#0C6863',
  success: '#23753B',
  danger: '#B3261E',
};

/** Colours that are the same in both themes. */
export const FIXED_COLORS = {
  goldGradient: ['#E8C468', '#CFA23C'],
  gold: '#DDB550',
  onGold: '#1A1505',
  thumb: '#FFFFFF',
  onThumb: '#1E2240',
} as const;

/** The opacity of filled cells, chips and notices. */
export const TINT_OPACITY = 0.13;

/** `color` must be in #RRGGBB form. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${color}${alpha.padStart(2, '0')}`;
}
