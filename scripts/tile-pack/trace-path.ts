import type { SKRSContext2D } from '@napi-rs/canvas';
import { TILE_BUFFER, TILE_EXTENT } from './map-source';
import { TILE_SIZE_POINTS } from './mercator';

const POINTS_PER_UNIT = TILE_SIZE_POINTS / TILE_EXTENT;
/** A longer curve could depend on where the buffer clips a segment, and differ between tiles. */
const MAX_CURVE_LENGTH = TILE_BUFFER / 3;

/** In the coordinates of a layer's index. */
export type Vertex = [number, number];

export function tracePath(context: SKRSContext2D, lines: Vertex[][]): void {
  context.beginPath();
  for (const line of lines) {
    for (const [index, vertex] of line.entries()) {
      context[index === 0 ? 'moveTo' : 'lineTo'](...convertToPoints(vertex));
    }
  }
}

export function traceRoundedPath(context: SKRSContext2D, rings: Vertex[][]): void {
  context.beginPath();
  for (const [, ...corners] of rings) {
    for (const [index, corner] of corners.entries()) {
      const start = getCurveEnd(corner, corners.at(index - 1) ?? corner);
      const end = getCurveEnd(corner, corners[(index + 1) % corners.length] ?? corner);
      context[index === 0 ? 'moveTo' : 'lineTo'](...convertToPoints(start));
      context.quadraticCurveTo(...convertToPoints(corner), ...convertToPoints(end));
    }
  }
}

function getCurveEnd([x, y]: Vertex, [adjacentX, adjacentY]: Vertex): Vertex {
  const fraction = Math.min(0.5, MAX_CURVE_LENGTH / Math.hypot(adjacentX - x, adjacentY - y));
  return [x + (adjacentX - x) * fraction, y + (adjacentY - y) * fraction];
}

function convertToPoints([x, y]: Vertex): [number, number] {
  return [x * POINTS_PER_UNIT, y * POINTS_PER_UNIT];
}
