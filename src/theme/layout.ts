export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  /** The horizontal padding of a screen. */
  gutter: 20,
  /** The padding of a list item that is its own card. */
  listItem: 14,
} as const;

export const radii = {
  tile: 12,
  control: 16,
  card: 22,
  sheet: 24,
  full: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  tabBar: 62,
  /** Content is centered at this width on tablets. */
  maxContentWidth: 560,
} as const;

/** Caps the font scale of text in a container of fixed size, such as a badge or a tab. */
export const COMPACT_MAX_FONT_SCALE = 1.2;
