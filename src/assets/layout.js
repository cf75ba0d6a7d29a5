export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { card: 18, banner: 22, sheet: 28, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

/**
 * The style of a child that fills a wrapping row. With flexShrink instead of maxWidth, Yoga
 * gives a row's only flexible child a zero basis, so the row wraps in a browser but not on a phone.
 */
export const FILL_WRAPPING_ROW = { flexGrow: 1, maxWidth: "100%" };
