export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const sizes = {
  gutter: 16,
  cardGap: 12,
  cardPadding: 14,
  control: 52,
  touchTarget: 44,
  /** How far the first card of a detail screen overlaps the header. */
  headerOverlap: 20,
};
