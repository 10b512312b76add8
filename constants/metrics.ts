export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 } as const;
export const RADIUS = { small: 8, card: 16, lead: 20, pill: 999 } as const;
export const SIZE = { touch: 44, mainButton: 56, column: 600 } as const;
export const ICON_SIZE = { small: 13, medium: 16, large: 20, huge: 32 } as const;

/** Milliseconds. */
export const DURATION = { quick: 150, normal: 250, slow: 400 } as const;
export const PRESSED_SCALE = 0.97;
