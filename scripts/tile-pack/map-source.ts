import { MAX_TILE_ZOOM } from '@all-one/mobile/src/platform/tile-format';
import type { BBox, Feature, Position } from 'geojson';
import createTileIndex from 'geojson-vt';
import type { LabelStyleName } from './label-styles';
import type { PaletteColor } from './palettes';

/** The side of a tile in the coordinates of a layer's index. */
export const TILE_EXTENT = 4096;
/** The margin that a tile's geometry includes, so that no line or curve is cut at its edge. */
export const TILE_BUFFER = 768;

/** The zoom level from which regions are drawn. Natural Earth's roads are too coarse there. */
export const MIN_REGION_ZOOM = 11;

interface LayerStyle {
  color: PaletteColor;
  minZoom?: number;
  maxZoom?: number;
  /** Returns a width in points. A layer without it is filled. */
  getLineWidth?: (zoom: number) => number;
  /** Rounds the corners of polygons that were simplified for a lower zoom level. */
  isRounded?: boolean;
}

export interface Layer extends LayerStyle {
  index: ReturnType<typeof createTileIndex>;
  clipBounds?: BBox;
}

export interface Label {
  text: string;
  style: LabelStyleName;
  minZoom: number;
  maxZoom?: number;
  position: Position;
  /** The ends of a straight street. The text follows it, and is omitted if it is longer. */
  baseline?: [Position, Position];
}

export interface MapSource {
  /** In drawing order. */
  layers: Layer[];
  /** In order of importance. A label that would overlap an earlier one is omitted. */
  labels: Label[];
}

export function createLayer(features: Feature[], style: LayerStyle): Layer {
  const index = createTileIndex(
    { type: 'FeatureCollection', features },
    { maxZoom: MAX_TILE_ZOOM, extent: TILE_EXTENT, buffer: TILE_BUFFER },
  );
  return { ...style, index };
}
