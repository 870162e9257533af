import { bbox } from '@turf/bbox';
import { bboxPolygon } from '@turf/bbox-polygon';
import type { BBox } from 'geojson';
import { createLayer, type MapSource } from './map-source';
import { readFeatures } from './read-features';
import { createRegionLabels } from './region-labels';
import { MAJOR_ROADS, PARKS, PATHS, ROADS, selectAreas, selectLines, WATER } from './region-tags';

export interface Region extends MapSource {
  bounds: BBox;
}

/** Loads an OpenStreetMap extract, in the GeoJSON that `osmium export` writes. */
export function loadRegion(path: string): Region {
  const features = readFeatures(path);
  const bounds = bbox({ type: 'FeatureCollection', features });
  const buildings = selectAreas(features, { building: true });
  return {
    bounds,
    layers: [
      createLayer([bboxPolygon(bounds)], { color: 'land' }),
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
    ],
    labels: createRegionLabels(features),
  };
}

/** Lines grow more slowly than the map, so that they stay visible at low zoom levels. */
function createLineWidth(widthAtZoom16: number): (zoom: number) => number {
  return (zoom) => widthAtZoom16 * 1.7 ** (zoom - 16);
}
