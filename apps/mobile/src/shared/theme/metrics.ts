export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const radius = {
  tile: 14,
  banner: 16,
  control: 18,
  card: 24,
  bar: 26,
  sheet: 28,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 48,
  /** Height of buttons and inputs. */
  control: 52,
  /** Side of avatars and icon tiles. */
  tile: 40,
  maxContentWidth: 680,
  maxSheetWidth: 560,
  minTabletWidth: 768,
} as const;

export const DISABLED_OPACITY = 0.45;
export const PRESSED_OPACITY = 0.6;
