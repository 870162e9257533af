import type { BBox, Position } from 'geojson';
import { WORLD_BOUNDS } from './mercator';

export function containsPosition(
  [west, south, east, north]: BBox,
  [lng = NaN, lat = NaN]: Position,
): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

/** Parses "west,south,east,north", the format of osmium's `--bbox`. Returns null if invalid. */
export function parseBounds(text: string): BBox | null {
  const [west = NaN, south = NaN, east = NaN, north = NaN, ...rest] = text.split(',').map(Number);
  const isValid =
    rest.length === 0 &&
    west < east &&
    south < north &&
    containsPosition(WORLD_BOUNDS, [west, south]) &&
    containsPosition(WORLD_BOUNDS, [east, north]);
  return isValid ? [west, south, east, north] : null;
}
