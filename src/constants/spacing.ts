export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { cell: 12, button: 14, card: 16, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 52;
