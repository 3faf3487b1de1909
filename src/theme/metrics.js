export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  gutter: 16,
};

export const radii = {
  xs: 6,
  sm: 10,
  input: 12,
  md: 14,
  lg: 20,
  sheet: 24,
  xl: 28,
  pill: 999,
};

export const sizes = {
  border: 1,
  iconTile: 40,
  touchTarget: 44,
  input: 50,
  button: 52,
  floatingButton: 56,
  header: 64,
  dialog: 340,
};
