import { MAX_TILE_ZOOM } from '@all-one/mobile/src/platform/tile-format';
import { drawTile, type Scene } from './draw-tile';
import { layOutLabels } from './label-layout';
import { MIN_REGION_ZOOM, type MapSource } from './map-source';
import { listTiles, WORLD_BOUNDS, type TileAddress } from './mercator';
import type { Palette } from './palettes';
import type { Region } from './region-source';

/** The pack covers the whole world up to this zoom level. */
const MAX_WORLD_ZOOM = 5;
/** Up to this level it covers the surroundings of each region, and beyond it only the region. */
const MAX_SURROUNDINGS_ZOOM = 12;
/** Enough to fill a phone's screen around the region. */
const SURROUNDINGS_TILE_COUNT = 3;

/** Returns each tile's PNG file by its path in the archive, from the lowest zoom level up. */
export async function renderTiles(
  world: MapSource,
  regions: Region[],
  palette: Palette,
): Promise<Map<string, Buffer>> {
  const files = new Map<string, Buffer>();
  for (let zoom = 0; zoom <= MAX_TILE_ZOOM; zoom++) {
    const hasWorld = zoom <= MAX_SURROUNDINGS_ZOOM;
    const sources = [...(hasWorld ? [world] : []), ...(zoom >= MIN_REGION_ZOOM ? regions : [])];
    const scene: Scene = {
      background: hasWorld ? 'water' : null,
      layers: sources.flatMap((source) => source.layers),
      labels: layOutLabels(
        sources.flatMap((source) => source.labels),
        zoom,
      ),
      palette,
    };
    for (const tile of listCoveredTiles(regions, zoom)) {
      files.set(`${zoom}/${tile.x}/${tile.y}.png`, await drawTile(tile, scene));
    }
  }
  return files;
}

function listCoveredTiles(regions: Region[], zoom: number): TileAddress[] {
  if (zoom <= MAX_WORLD_ZOOM) return listTiles(WORLD_BOUNDS, zoom);
  const marginTileCount = zoom <= MAX_SURROUNDINGS_ZOOM ? SURROUNDINGS_TILE_COUNT : 0;
  return regions.flatMap((region) => listTiles(region.bounds, zoom, marginTileCount));
}
