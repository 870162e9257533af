import { bboxPolygon } from '@turf/bbox-polygon';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { drawTile } from './draw-tile';
import { layOutLabels } from './label-layout';
import { projectPosition, TILE_SIZE_POINTS } from './mercator';
import { PALETTES } from './palettes';
import { createRegion } from './region-source';

const { land, water } = PALETTES.light;
/** Covers the longitudes and latitudes from 0 to about 11. */
const TILE = { zoom: 5, x: 16, y: 15 };
const BOUNDS = [2, 2, 8, 8];

/** `path` has the form "lng,lat lng,lat". */
function createCoastline(path) {
  const coordinates = path.split(' ').map((position) => position.split(',').map(Number));
  return {
    type: 'Feature',
    properties: { natural: 'coastline' },
    geometry: { type: 'LineString', coordinates },
  };
}

/** Returns the colour at each position, or null where the tile is transparent. */
async function renderColors(features, positions) {
  const { layers } = createRegion(features, BOUNDS);
  const scene = { background: null, layers, labels: layOutLabels([], 0), palette: PALETTES.light };
  const pixels = await sharp(await drawTile(TILE, scene))
    .resize(TILE_SIZE_POINTS, TILE_SIZE_POINTS, { kernel: 'nearest' })
    .raw()
    .toBuffer();
  return positions.map((position) => {
    const { x, y } = projectPosition(position, TILE.zoom);
    const [column, row] = [x, y].map((value) => Math.floor(value % TILE_SIZE_POINTS));
    const offset = (row * TILE_SIZE_POINTS + column) * 4;
    return pixels[offset + 3]
      ? `#${pixels.toString('hex', offset, offset + 3).toUpperCase()}`
      : null;
  });
}

it.each([
  ['no coastline', [], [land, land, land]],
  ['an eastward coastline', ['0,4 10,4'], [water, land, land]],
  ['a westward coastline of two ways', ['6,4 0,4', '10,4 6,4'], [land, water, water]],
  ['a strait', ['10,4 0,4', '0,6 10,6'], [land, water, land]],
  ['an island', ['4,4 6,4 6,6 4,6 4,4'], [water, land, water]],
])('colours the south, middle and north of a region with %s', async (_name, paths, expected) => {
  const coastlines = paths.map(createCoastline);

  const actual = await renderColors(
    coastlines,
    [3, 5, 7].map((lat) => [5, lat]),
  );

  expect(actual).toEqual(expected);
});

it('draws only the part of a feature that is inside the bounds', async () => {
  const lake = bboxPolygon([4, 4, 10, 6], { properties: { natural: 'water' } });

  const actual = await renderColors(
    [lake],
    [7, 9].map((lng) => [lng, 5]),
  );

  expect(actual).toEqual([water, null]);
});
