import { bboxPolygon } from '@turf/bbox-polygon';
import type { BBox, Position } from 'geojson';
import { containsPosition } from './bounds';
import { createLayer, type Layer } from './map-source';

const ARC_SEGMENT_COUNT = 8;
/** The distance from a coastline segment to its sea position, as a fraction of its length. */
const SEA_OFFSET_FRACTION = 1e-4;

type Segment = Record<'x1' | 'y1' | 'x2' | 'y2', number>;

/**
 * Fills `bounds` with land and sea. OpenStreetMap has no sea polygons, only coastlines with the
 * sea on their right. Each of `coastlines` is a ring, or has both ends outside `bounds`.
 */
export function createLandAndSeaLayers(coastlines: Position[][], bounds: BBox): Layer[] {
  const box = bboxPolygon(bounds);
  const seaPosition = listSegments(coastlines)
    .map(getSeaPosition)
    .find((position) => containsPosition(bounds, position));
  if (!seaPosition) return [createLayer([box], { color: 'land' })];

  // Crossing any ring swaps land and sea, so one known position determines all others.
  const rings = coastlines.map((coastline) => closeLine(coastline, bounds));
  const isSeaInside = isInsideRings(seaPosition, rings);
  const coordinates = [...box.geometry.coordinates, ...rings];
  const outside = { ...box, geometry: { ...box.geometry, coordinates } };
  return [
    createLayer([box], { color: isSeaInside ? 'water' : 'land' }),
    createLayer([outside], { color: isSeaInside ? 'land' : 'water' }),
  ];
}

function listSegments(lines: Position[][]): Segment[] {
  return lines.flatMap((line) =>
    line.slice(1).map(([x2 = 0, y2 = 0], index) => {
      const [x1 = 0, y1 = 0] = line[index] ?? [];
      return { x1, y1, x2, y2 };
    }),
  );
}

function getSeaPosition({ x1, y1, x2, y2 }: Segment): Position {
  return [
    (x1 + x2) / 2 + (y2 - y1) * SEA_OFFSET_FRACTION,
    (y1 + y2) / 2 - (x2 - x1) * SEA_OFFSET_FRACTION,
  ];
}

/** Connects the ends of an open line with an arc that stays outside `bounds`. */
function closeLine(line: Position[], [west, south, east, north]: BBox): Position[] {
  const [start = [], end = []] = [line[0], line.at(-1)];
  if (String(start) === String(end)) return line;

  const center = { x: (west + east) / 2, y: (south + north) / 2 };
  const radius = Math.hypot(east - west, north - south);
  const getAngle = ([x = 0, y = 0]: Position): number => Math.atan2(y - center.y, x - center.x);
  const arc = Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = getAngle(end) + ((getAngle(start) - getAngle(end)) * index) / ARC_SEGMENT_COUNT;
    return [center.x + radius * Math.cos(angle), center.y + radius * Math.sin(angle)];
  });
  return [...line, ...arc, start];
}

/** Applies the even-odd rule, with which polygons are drawn. */
function isInsideRings([x = 0, y = 0]: Position, rings: Position[][]): boolean {
  const crossedSegments = listSegments(rings).filter(
    ({ x1, y1, x2, y2 }) => y1 > y !== y2 > y && x < x1 + ((x2 - x1) * (y - y1)) / (y2 - y1),
  );
  return crossedSegments.length % 2 === 1;
}
