export const MIN_TOUCH_SIZE = 44;

export const SPACING = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  gap: 12,
  tile: 14,
  card: 16,
  gutter: 20,
  lg: 24,
  xl: 32,
} as const;

export const RADIUS = { badge: 12, input: 14, tile: 16, button: 16, card: 20, sheet: 28, pill: 999 } as const;

export const SIZE = {
  border: 1,
  progressBar: 8,
  chip: 34,
  badge: 40,
  avatar: 48,
  button: 52,
  input: 52,
  row: 62,
  tabBar: 58,
  logo: 84,
  halo: 148,
} as const;

export const ICON_SIZE = { xs: 14, sm: 16, button: 18, md: 20, lg: 22, tab: 24, xl: 32, xxl: 46 } as const;

export const SHADOW = {
  card: "0 1px 4px rgba(15, 23, 42, 0.05)",
  raised: "0 1px 3px rgba(15, 23, 42, 0.16)",
  floating: "0 10px 28px rgba(15, 23, 42, 0.24)",
  hero: "0 6px 16px rgba(30, 64, 175, 0.22)",
} as const;

export const DURATION_MS = { fast: 150, normal: 250, slow: 350 } as const;

export const OPACITY = { pressed: 0.8, disabled: 0.5 } as const;
