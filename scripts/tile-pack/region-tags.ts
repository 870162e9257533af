import type { TaggedFeature } from './read-features';

/** Matches a feature that has any of these OpenStreetMap tags. `true` accepts every value. */
export type TagFilter = Record<string, string[] | true>;

export const PARKS: TagFilter = {
  leisure: ['park', 'garden', 'pitch', 'playground'],
  landuse: ['grass', 'forest', 'meadow', 'cemetery', 'recreation_ground'],
  natural: ['wood', 'scrub', 'heath', 'grassland'],
};
export const WATER: TagFilter = { natural: ['water'], landuse: ['basin', 'pond', 'reservoir'] };
export const PATHS: TagFilter = { highway: ['footway', 'path', 'cycleway', 'steps', 'track'] };
export const ROADS: TagFilter = {
  highway: [
    'tertiary',
    'tertiary_link',
    'residential',
    'unclassified',
    'living_street',
    'pedestrian',
  ],
};
export const MAJOR_ROADS: TagFilter = {
  highway: ['motorway', 'trunk', 'primary', 'secondary'].flatMap((type) => [type, `${type}_link`]),
};
export const DISTRICTS: TagFilter = { place: ['suburb', 'quarter', 'neighbourhood', 'village'] };
export const LANDMARKS: TagFilter = {
  railway: ['station'],
  amenity: ['school', 'university', 'hospital', 'library', 'place_of_worship', 'theatre'],
  tourism: ['museum'],
  place: ['square'],
};

export function selectFeatures(features: TaggedFeature[], filter: TagFilter): TaggedFeature[] {
  const conditions = Object.entries(filter);
  return features.filter(({ properties }) =>
    conditions.some(([key, values]) =>
      values === true ? key in properties : values.includes(String(properties[key])),
    ),
  );
}

export function selectAreas(features: TaggedFeature[], filter: TagFilter): TaggedFeature[] {
  return selectFeatures(features, filter).filter(
    (feature) => feature.geometry.type.endsWith('Polygon') && isDrawn(feature),
  );
}

export function selectLines(features: TaggedFeature[], filter: TagFilter): TaggedFeature[] {
  return selectFeatures(features, filter).filter(
    (feature) => feature.geometry.type === 'LineString' && isDrawn(feature),
  );
}

/** Omits what is underground, and the sidewalks and crossings that only repeat a street. */
function isDrawn({ properties }: TaggedFeature): boolean {
  const isUnderground = 'tunnel' in properties || Number(properties.layer) < 0;
  return !isUnderground && !('footway' in properties);
}
