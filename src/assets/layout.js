export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { card: 18, banner: 22, sheet: 28, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
