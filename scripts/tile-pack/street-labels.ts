import type { Position } from 'geojson';
import { joinLines } from './join-lines';
import type { Label } from './map-source';
import { projectPosition } from './mercator';
import type { TaggedFeature } from './read-features';

const MIN_ZOOM = 15;
/** A line counts as straight while its ends are at least this fraction of its length apart. */
const MIN_STRAIGHTNESS = 0.999;

/** Returns a label for each straight part of each street, longest first. */
export function createStreetLabels(streets: TaggedFeature[]): Label[] {
  const streetsByName = new Map<string, TaggedFeature[]>();
  for (const street of streets) {
    const name = String(street.properties.name);
    streetsByName.set(name, [...(streetsByName.get(name) ?? []), street]);
  }

  const parts = [...streetsByName].flatMap(([text, features]) =>
    joinLines(features)
      .flatMap(splitIntoStraightParts)
      .map((baseline) => ({ text, baseline })),
  );
  parts.sort((first, second) => getLength(...second.baseline) - getLength(...first.baseline));
  return parts.map(({ text, baseline }) => {
    const [start, end] = baseline;
    const position = start.map((value, axis) => (value + (end[axis] ?? value)) / 2);
    return { text, style: 'street', minZoom: MIN_ZOOM, position, baseline };
  });
}

function splitIntoStraightParts([firstPoint, ...points]: Position[]): [Position, Position][] {
  if (!firstPoint) return [];
  const parts: [Position, Position][] = [];
  let start = firstPoint;
  let end = firstPoint;
  let length = 0;
  for (const point of points) {
    length += getLength(end, point);
    if (getLength(start, point) < length * MIN_STRAIGHTNESS) {
      parts.push([start, end]);
      start = end;
      length = getLength(end, point);
    }
    end = point;
  }
  return [...parts, [start, end]];
}

function getLength(start: Position, end: Position): number {
  const from = projectPosition(start, 0);
  const to = projectPosition(end, 0);
  return Math.hypot(to.x - from.x, to.y - from.y);
}
