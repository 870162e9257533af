import darkArchive from '../../assets/map/dark.zip';
import lightArchive from '../../assets/map/light.zip';
import type { ColorScheme } from '../ui/theme';

/** Each archive holds PNG files named `{z}/{x}/{y}.png`, in the Web Mercator tiling. */
export const TILE_ARCHIVES: Record<ColorScheme, number> = {
  light: lightArchive,
  dark: darkArchive,
};
