import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { StartupError } from '@all-one/node-service';
import type { Feature, GeoJSON, Geometry } from 'geojson';

export type TaggedFeature = Feature<Geometry, Record<string, string | number | undefined>>;

function listFeatures(geoJson: GeoJSON): Feature[] {
  if (geoJson.type === 'GeometryCollection') {
    return geoJson.geometries.map((geometry) => ({ type: 'Feature', geometry, properties: {} }));
  }
  return geoJson.type === 'FeatureCollection' ? geoJson.features : [];
}

/** Reads a `.geojson` or `.geojson.gz` file. Natural Earth mixes letter cases in property names. */
export function readFeatures(path: string): TaggedFeature[] {
  const bytes = readFileSync(path);
  const json = (path.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString();
  const features = listFeatures(JSON.parse(json) as GeoJSON);
  if (features.length === 0) throw new StartupError(`path=${path} holds no GeoJSON features`);

  return features.map((feature) => {
    const entries = Object.entries<string | number>(feature.properties ?? {});
    const lowercaseEntries = entries.map(([name, value]) => [name.toLowerCase(), value] as const);
    return { ...feature, properties: Object.fromEntries(lowercaseEntries) };
  });
}
