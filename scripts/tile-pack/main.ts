import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { exitWithError, StartupError } from '@all-one/node-service';
import { zipSync } from 'fflate';
import { MOBILE_DIRECTORY } from '../run-expo';
import { PALETTES } from './palettes';
import { loadRegion } from './region-source';
import { renderTiles } from './render-tiles';
import { loadWorld } from './world-source';

const USAGE = 'Usage: npm run tiles -- --natural-earth <directory> [<region.geojson>...]';
/** A fixed time gives equal archives for equal input. PNG files are already compressed. */
const ZIP_OPTIONS = { level: 0, mtime: '2000-01-01' } as const;

async function main(): Promise<void> {
  const { values, positionals: regionPaths } = parseArgs({
    options: {
      'natural-earth': { type: 'string' },
      output: { type: 'string', default: join(MOBILE_DIRECTORY, 'assets/map') },
    },
    allowPositionals: true,
  });
  if (values['natural-earth'] === undefined) throw new StartupError(USAGE);

  const world = loadWorld(values['natural-earth']);
  const regions = regionPaths.map(loadRegion);
  for (const [colorScheme, palette] of Object.entries(PALETTES)) {
    const tiles = await renderTiles(world, regions, palette);
    const archive = zipSync(Object.fromEntries(tiles), ZIP_OPTIONS);
    const archivePath = join(values.output, `${colorScheme}.zip`);
    await writeFile(archivePath, archive);
    console.log(`${archivePath}: ${tiles.size} tiles, ${(archive.length / 1e6).toFixed(1)} MB`);
  }
}

await main().catch(exitWithError);
