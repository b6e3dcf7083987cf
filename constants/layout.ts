export const RADIUS = 8;
export const ROUND = 999;
export const GUTTER = 20;
export const CARD_PADDING = 16;
export const GAP = 12;
export const CONTENT_WIDTH = 720;
/** The least width and height of anything that can be tapped. */
export const TOUCH = 44;
export const FIELD_HEIGHT = 50;
export const PRESSED_OPACITY = 0.74;
