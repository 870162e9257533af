import { useWindowDimensions } from 'react-native';

const MIN_FULL_LABEL_WIDTH = 375;

/** Whether a one-line label could be truncated, on a small phone or with large text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_FULL_LABEL_WIDTH;
}
