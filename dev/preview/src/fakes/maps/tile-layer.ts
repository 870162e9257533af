import { MAX_TILE_ZOOM } from '@all-one/mobile/src/platform/tile-format';
import { TILE_ARCHIVES } from '@all-one/mobile/src/platform/tile-pack';
import type { ColorScheme } from '@all-one/mobile/src/ui/theme';
import { Asset } from 'expo-asset';
import { unzipSync, type Unzipped } from 'fflate';
import { TileLayer, Util, type Coords } from 'leaflet';

const MAX_MAP_ZOOM = 19;

const tilesByScheme: Partial<Record<ColorScheme, Unzipped>> = {};
/** Filled on demand, because creating the URLs of a whole pack blocks the page for seconds. */
const urlsByTile = new Map<Uint8Array, string>();

export async function loadTiles(colorScheme: ColorScheme): Promise<void> {
  if (tilesByScheme[colorScheme]) return;
  const response = await fetch(Asset.fromModule(TILE_ARCHIVES[colorScheme]).uri);
  tilesByScheme[colorScheme] = unzipSync(await response.bytes());
}

/** Draws the loaded pack. Where it has no tile, a phone shows its own map, and this shows none. */
export class PackTileLayer extends TileLayer {
  constructor(private readonly colorScheme: ColorScheme) {
    super('', { maxNativeZoom: MAX_TILE_ZOOM, maxZoom: MAX_MAP_ZOOM });
  }

  override getTileUrl({ z, x, y }: Coords): string {
    const tile = tilesByScheme[this.colorScheme]?.[`${z}/${x}/${y}.png`];
    if (!tile) return Util.emptyImageUrl;
    const url = urlsByTile.get(tile) ?? URL.createObjectURL(new Blob([tile]));
    urlsByTile.set(tile, url);
    return url;
  }
}
