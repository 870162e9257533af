import { centroid } from '@turf/centroid';
import type { Label } from './map-source';
import type { TaggedFeature } from './read-features';
import {
  DISTRICTS,
  LANDMARKS,
  MAJOR_ROADS,
  ROADS,
  selectAreas,
  selectFeatures,
  selectLines,
} from './region-tags';
import { createStreetLabels } from './street-labels';

export function createRegionLabels(features: TaggedFeature[]): Label[] {
  const namedFeatures = features.filter(({ properties }) => 'name' in properties);
  const districts = selectFeatures(namedFeatures, DISTRICTS);
  const parks = selectAreas(namedFeatures, { leisure: ['park'] });
  const landmarks = selectFeatures(namedFeatures, LANDMARKS);
  return [
    ...districts.map((feature) =>
      createLabel(feature, { style: 'area', minZoom: 14, maxZoom: 15 }),
    ),
    ...createStreetLabels(selectLines(namedFeatures, MAJOR_ROADS)),
    ...parks.map((feature) => createLabel(feature, { style: 'park', minZoom: 16 })),
    ...createStreetLabels(selectLines(namedFeatures, ROADS)),
    ...landmarks.map((feature) => createLabel(feature, { style: 'landmark', minZoom: 16 })),
  ];
}

function createLabel(feature: TaggedFeature, options: Omit<Label, 'text' | 'position'>): Label {
  const position = centroid(feature).geometry.coordinates;
  return { ...options, text: String(feature.properties.name), position };
}
