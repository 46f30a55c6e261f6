export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { tile: 14, card: 22, sheet: 26, pill: 999 };

export const GUTTER = spacing.lg;
export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const SOFT_SHADOW = '0 2px 12px rgba(21, 32, 27, 0.07)';
export const PRESSED_OPACITY = 0.55;
export const DISABLED_OPACITY = 0.45;
export const TRANSITION_DURATION_MS = 220;
