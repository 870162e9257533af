import { coalesceRuns } from '@all-one/common';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { unzipSync } from 'fflate';
import type { ColorScheme } from '../../../ui/theme';
import { TILE_ARCHIVES } from '../../tile-pack';

/** Android frees cache space by deleting the oldest files, and this one is written first. */
const FIRST_TILE_PATH = '0/0/0.png';
/** File writes block the JavaScript thread, so extraction yields after this many. */
const TILES_PER_BATCH = 25;

export function getTileUrlTemplate(colorScheme: ColorScheme): string {
  const directoryUri = getTileDirectory(colorScheme).uri.replace(/\/$/, '');
  return `${directoryUri}/{z}/{x}/{y}.png`;
}

/** Extracts the bundled archive once, because the map reads tiles only from separate files. */
export const extractTiles = coalesceRuns(async (colorScheme: ColorScheme) => {
  const tileDirectory = getTileDirectory(colorScheme);
  const completionMarker = new File(tileDirectory, 'complete');
  if (completionMarker.exists && new File(tileDirectory, FIRST_TILE_PATH).exists) return;

  // This also deletes an interrupted extraction, and the tiles of an earlier release.
  const { parentDirectory } = tileDirectory;
  if (parentDirectory.exists) parentDirectory.delete();

  const tiles = Object.entries(unzipSync(await readArchive(colorScheme)));
  for (const [index, [path, bytes]] of tiles.entries()) {
    const file = new File(tileDirectory, path);
    file.create({ intermediates: true });
    file.write(bytes);
    if (index % TILES_PER_BATCH === 0) await new Promise((resolve) => setTimeout(resolve));
  }
  completionMarker.create();
});

function getTileDirectory(colorScheme: ColorScheme): Directory {
  const { hash } = Asset.fromModule(TILE_ARCHIVES[colorScheme]);
  return new Directory(Paths.cache, 'tiles', colorScheme, String(hash));
}

async function readArchive(colorScheme: ColorScheme): Promise<Uint8Array> {
  const { localUri } = await Asset.fromModule(TILE_ARCHIVES[colorScheme]).downloadAsync();
  if (!localUri) throw new Error(`The tile archive of colorScheme=${colorScheme} has no localUri`);
  return new File(localUri).bytes();
}
