export const space = { xs: 4, sm: 8, md: 12, gutter: 16, card: 20, xl: 28 };

export const corners = { input: 14, listCard: 16, tabBar: 22, card: 24, sheet: 28, round: 999 };

export const TOUCH_TARGET = 48;

/** The app keeps to this width in a wide window. */
export const COLUMN_WIDTH = 560;
