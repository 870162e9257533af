import type { LineString, Position } from 'geojson';
import type { TaggedFeature } from './read-features';

/** Joins the lines that continue each other, because OpenStreetMap splits a line into many. */
export function joinLines(features: TaggedFeature[]): Position[][] {
  return features.map(({ geometry }) => (geometry as LineString).coordinates).reduce(addLine, []);
}

function addLine(lines: Position[][], line: Position[]): Position[][] {
  const previous = lines.find((other) => String(other.at(-1)) === String(line[0]));
  const next = lines.find(
    (other) => other !== previous && String(other[0]) === String(line.at(-1)),
  );
  const otherLines = lines.filter((other) => other !== previous && other !== next);
  return [...otherLines, [...(previous?.slice(0, -1) ?? []), ...line, ...(next?.slice(1) ?? [])]];
}
