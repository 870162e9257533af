export const SIZES = {
  screenMargin: 16,
  touchTarget: 44,
  icon: 22,
  control: 52,
  header: 56,
};

export const RADII = {
  small: 12,
  control: 16,
  card: 16,
  sheet: 26,
};

export const DURATIONS_MS = {
  fast: 150,
  normal: 220,
  slow: 300,
};

export const FLOATING_SHADOW = '0 8px 24px rgba(14, 16, 21, 0.22)';
/** The second shadow outlines a card on the dark map, which has the same colour. */
export const MAP_SHADOW = '0 1px 4px rgba(14, 16, 21, 0.28), 0 0 0 1px rgba(255, 255, 255, 0.12)';
