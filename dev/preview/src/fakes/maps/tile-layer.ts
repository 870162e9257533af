import { MAX_TILE_ZOOM } from '@all-one/mobile/src/platform/tile-format';
import { TILE_ARCHIVES } from '@all-one/mobile/src/platform/tile-pack';
import type { ColorScheme } from '@all-one/mobile/src/ui/theme';
import { Asset } from 'expo-asset';
import { unzipSync } from 'fflate';
import { TileLayer, Util, type Coords } from 'leaflet';

const MAX_MAP_ZOOM = 19;

const tileUrlsByScheme: Partial<Record<ColorScheme, Map<string, string>>> = {};

export async function loadTiles(colorScheme: ColorScheme): Promise<void> {
  if (tileUrlsByScheme[colorScheme]) return;
  const response = await fetch(Asset.fromModule(TILE_ARCHIVES[colorScheme]).uri);
  const tiles = Object.entries(unzipSync(await response.bytes()));
  tileUrlsByScheme[colorScheme] = new Map(
    tiles.map(([path, bytes]) => [path, URL.createObjectURL(new Blob([bytes]))]),
  );
}

/** Draws the loaded pack. Where it has no tile, a phone shows its own map, and this shows none. */
export class PackTileLayer extends TileLayer {
  constructor(private readonly colorScheme: ColorScheme) {
    super('', { maxNativeZoom: MAX_TILE_ZOOM, maxZoom: MAX_MAP_ZOOM });
  }

  override getTileUrl({ z, x, y }: Coords): string {
    return tileUrlsByScheme[this.colorScheme]?.get(`${z}/${x}/${y}.png`) ?? Util.emptyImageUrl;
  }
}
