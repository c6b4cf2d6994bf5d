export const GUTTER = 16;
export const CARD_GAP = 12;
export const TOUCH_TARGET = 48;
export const MIN_TOUCH_TARGET = 44;
export const MAX_CONTENT_WIDTH = 720;
export const RADIUS = { field: 12, card: 16, sheet: 20, pill: 999 };
export const MOTION_DURATION_MS = 200;

/** Centres a column on a tablet or in landscape. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' };
