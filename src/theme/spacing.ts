export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { badge: 6, control: 10, card: 14, sheet: 20, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;
