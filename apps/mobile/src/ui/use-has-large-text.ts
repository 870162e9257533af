import { useWindowDimensions } from 'react-native';

/** In points at a font scale of 1. Below it, a row cannot fit two columns of text. */
const MIN_TWO_COLUMN_WIDTH = 270;

/** Whether text is so large for this window that layouts must stack it and omit decoration. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
