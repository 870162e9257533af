import type { BBox } from 'geojson';
import { containsPosition } from './bounds';
import { createLandAndSeaLayers } from './coastline';
import { joinLines } from './join-lines';
import { createLayer, type Layer, type MapSource } from './map-source';
import type { TaggedFeature } from './read-features';
import { createRegionLabels } from './region-labels';
import { MAJOR_ROADS, PARKS, PATHS, ROADS, selectAreas, selectLines, WATER } from './region-tags';

export interface Region extends MapSource {
  bounds: BBox;
}

/**
 * `features` are those that `osmium export` writes. An extract keeps every way whole, so they can
 * reach hundreds of kilometres beyond `bounds`.
 */
export function createRegion(features: TaggedFeature[], bounds: BBox): Region {
  return {
    bounds,
    layers: createLayers(features, bounds).map((layer) => ({ ...layer, clipBounds: bounds })),
    labels: createRegionLabels(features).filter(({ position }) =>
      containsPosition(bounds, position),
    ),
  };
}

function createLayers(features: TaggedFeature[], bounds: BBox): Layer[] {
  const coastlines = joinLines(selectLines(features, { natural: ['coastline'] }));
  const buildings = selectAreas(features, { building: true });
  return [
    ...createLandAndSeaLayers(coastlines, bounds),
    createLayer(selectAreas(features, { highway: ['pedestrian'] }), { color: 'square' }),
    createLayer(selectAreas(features, PARKS), { color: 'park' }),
    createLayer(selectAreas(features, WATER), { color: 'water' }),
    createLayer(selectLines(features, { waterway: ['river', 'canal', 'stream'] }), {
      color: 'water',
      getLineWidth: createLineWidth(2),
    }),
    createLayer(selectLines(features, PATHS), {
      color: 'path',
      minZoom: 16,
      getLineWidth: createLineWidth(1),
    }),
    createLayer(selectLines(features, { railway: ['rail'] }), {
      color: 'railway',
      getLineWidth: createLineWidth(0.8),
    }),
    createLayer(selectLines(features, { highway: ['service'] }), {
      color: 'road',
      minZoom: 15,
      getLineWidth: createLineWidth(3),
    }),
    createLayer(buildings, { color: 'building', minZoom: 15 }),
    createLayer(buildings, { color: 'buildingOutline', minZoom: 17, getLineWidth: () => 0.5 }),
    createLayer(selectLines(features, ROADS), {
      color: 'road',
      getLineWidth: createLineWidth(8),
    }),
    createLayer(selectLines(features, MAJOR_ROADS), {
      color: 'majorRoad',
      getLineWidth: createLineWidth(10),
    }),
  ];
}

/** Lines grow more slowly than the map, so that they stay visible at low zoom levels. */
function createLineWidth(widthAtZoom16: number): (zoom: number) => number {
  return (zoom) => widthAtZoom16 * 1.7 ** (zoom - 16);
}
