export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const RADIUS = {
  chip: 14,
  arch: 16,
  button: 18,
  card: 20,
  tabBar: 24,
  sheet: 32,
  pill: 999,
};

export const SCREEN_MARGIN = SPACING.lg;
export const CARD_GAP = SPACING.md;
export const BUTTON_HEIGHT = 56;
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 66;

export const DURATION_MS = { fast: 150, normal: 250, slow: 400 };
