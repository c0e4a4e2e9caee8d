export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { thumbnail: 12, card: 16, panel: 24, sheet: 32, round: 999 };

export const MIN_TOUCH_SIZE = 44;
