import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { exitWithError, StartupError } from '@all-one/node-service';
import { zipSync } from 'fflate';
import { MOBILE_DIRECTORY } from '../run-expo';
import { parseBounds } from './bounds';
import { PALETTES } from './palettes';
import { readFeatures } from './read-features';
import { createRegion, type Region } from './region-source';
import { renderTiles } from './render-tiles';
import { loadWorld } from './world-source';

const USAGE =
  'Usage: npm run tiles -- --natural-earth <directory> --seas <file> [<file.geojson>@<west>,<south>,<east>,<north>...]';
/** A fixed time gives equal archives for equal input. PNG files are already compressed. */
const ZIP_OPTIONS = { level: 0, mtime: '2000-01-01' } as const;

function loadRegion(argument: string): Region {
  const separatorIndex = argument.lastIndexOf('@');
  const bounds = parseBounds(argument.slice(separatorIndex + 1));
  if (!bounds) throw new StartupError(`argument=${argument} has no valid bounds. ${USAGE}`);
  return createRegion(readFeatures(argument.slice(0, separatorIndex)), bounds);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: {
      'natural-earth': { type: 'string' },
      seas: { type: 'string' },
      output: { type: 'string', default: join(MOBILE_DIRECTORY, 'assets/map') },
    },
    allowPositionals: true,
  });
  const { 'natural-earth': naturalEarthDirectory, seas: seasPath } = values;
  if (!naturalEarthDirectory || !seasPath) throw new StartupError(USAGE);

  const regions = positionals.map(loadRegion);
  const worldSource = loadWorld(naturalEarthDirectory, seasPath);
  await mkdir(values.output, { recursive: true });
  for (const [colorScheme, palette] of Object.entries(PALETTES)) {
    const tiles = await renderTiles(worldSource, regions, palette);
    const archive = zipSync(Object.fromEntries(tiles), ZIP_OPTIONS);
    const archivePath = join(values.output, `${colorScheme}.zip`);
    await writeFile(archivePath, archive);
    console.log(`${archivePath}: ${tiles.size} tiles, ${(archive.length / 1e6).toFixed(1)} MB`);
  }
}

await main().catch(exitWithError);
