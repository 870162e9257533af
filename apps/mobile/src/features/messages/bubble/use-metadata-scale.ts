import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALES } from '../../../ui/theme';

/** Returns the scale of metadata text, which the icons beside it follow. */
export function useMetadataScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALES.metadata ?? Infinity);
}
