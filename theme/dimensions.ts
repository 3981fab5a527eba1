export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };
export const layout = { screenPadding: 16, rowPaddingHorizontal: 14, rowPaddingVertical: 12 };
export const radius = {
  statusChip: 6,
  filterChip: 10,
  iconContainer: 10,
  thumbnail: 10,
  control: 12,
  card: 16,
  header: 20,
  bottomSheet: 20,
  round: 999,
};
export const borderWidth = { default: 1, emphasis: 1.5, focus: 2 };
export const controlHeight = {
  button: 52,
  buttonCompact: 48,
  buttonEmergency: 88,
  input: 52,
  search: 48,
  segment: 48,
  filterChip: 36,
  statusChip: 24,
  badge: 20,
  rowMin: 60,
};
export const barHeight = { header: 60, tabBar: 60 };
export const iconSize = { chip: 14, inline: 16, control: 20, row: 22, navigation: 24, hero: 40 };
export const MIN_TOUCH_TARGET = 48;
/** A header or a bar does not scroll, so its text grows less than the content's. */
export const MAX_HEADER_FONT_SCALE = 1.4;

export type Spacing = keyof typeof spacing;
export type IconSize = keyof typeof iconSize;
