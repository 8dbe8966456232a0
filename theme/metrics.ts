export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const RADIUS = { tile: 12, card: 16, panel: 24, pill: 28 };

export const ICON_SIZE = { small: 16, medium: 20, large: 24 };

export const TOUCH_TARGET = 48;

export const TILE_SIZE = 40;

export const TOP_BAR_HEIGHT = 56;
