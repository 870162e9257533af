import { convertToRadians } from '@all-one/protocol';
import type { BBox, Position } from 'geojson';

export const TILE_SIZE_POINTS = 256;
export const WORLD_BOUNDS: BBox = [-180, -85, 180, 85];

export interface TileAddress {
  zoom: number;
  x: number;
  y: number;
}

/** Returns the distance in points from the north-west corner of the Web Mercator square. */
export function projectPosition(
  [lng = 0, lat = 0]: Position,
  zoom: number,
): { x: number; y: number } {
  const worldSize = TILE_SIZE_POINTS * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan(convertToRadians(lat)));
  return { x: (lng / 360 + 0.5) * worldSize, y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize };
}

/** Lists the tiles that cover `bounds`, and `marginTileCount` more on each side. */
export function listTiles(bounds: BBox, zoom: number, marginTileCount = 0): TileAddress[] {
  const [west, south, east, north] = bounds;
  const topLeft = projectPosition([west, north], zoom);
  const bottomRight = projectPosition([east, south], zoom);

  function listIndexes(fromPoint: number, toPoint: number): number[] {
    const first = Math.max(0, Math.floor(fromPoint / TILE_SIZE_POINTS) - marginTileCount);
    const last = Math.min(2 ** zoom - 1, Math.floor(toPoint / TILE_SIZE_POINTS) + marginTileCount);
    return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
  }
  const rowIndexes = listIndexes(topLeft.y, bottomRight.y);
  return listIndexes(topLeft.x, bottomRight.x).flatMap((x) =>
    rowIndexes.map((y) => ({ zoom, x, y })),
  );
}
