import { type Coordinates, getDestination, getDistanceMeters } from '@all-one/protocol';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { snapToCell } from './snap-to-cell';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 3000 };

const createDegrees = (min: number, max: number) =>
  fc.integer({ min: min * 1e6, max: max * 1e6 }).map((microdegrees) => microdegrees / 1e6);

const anyPosition = fc.record({
  lat: fc.oneof(createDegrees(-90, 90), createDegrees(89.98, 90), createDegrees(-90, -89.98)),
  lng: createDegrees(-180, 180),
});

function assertForAnyPosition(assertPosition: (position: Coordinates) => void) {
  fc.assert(fc.property(anyPosition, assertPosition), PROPERTY_OPTIONS);
}

/** Counts the cells that contain 1,000 positions. */
function countCells(getPosition: (fraction: number) => Coordinates) {
  const cells = Array.from({ length: 1000 }, (_, index) => snapToCell(getPosition(index / 1000)));
  return new Set(cells.map((cell) => JSON.stringify(cell))).size;
}

it('moves a position by less than 450 m', () => {
  assertForAnyPosition((position) => {
    expect(getDistanceMeters(position, snapToCell(position))).toBeLessThan(450);
  });
});

it('returns a position inside the same cell', () => {
  assertForAnyPosition((position) => {
    expect(snapToCell(snapToCell(position))).toEqual(snapToCell(position));
  });
});

it('returns at most 3 decimals', () => {
  assertForAnyPosition((position) => {
    expect(JSON.stringify(snapToCell(position))).not.toMatch(/\.\d{4}/);
  });
});

it.each([0, 35, -60, 80, 89.9, -89.9])('has cells 500 m wide at latitude %d', (lat) => {
  const degreesPer20Km = 0.18 / Math.cos((lat * Math.PI) / 180);

  const cellCount = countCells((fraction) => ({ lat, lng: fraction * degreesPer20Km }));

  expect(cellCount).toBeOneOf([40, 41, 42]);
});

it('has cells 500 m high', () => {
  const start = { lat: 60, lng: 25 };

  const cellCount = countCells((fraction) => getDestination(start, fraction * 20_000, 0));

  expect(cellCount).toBeOneOf([40, 41]);
});

it('treats longitudes 180 and -180 alike', () => {
  expect(snapToCell({ lat: -17, lng: 180 })).toEqual(snapToCell({ lat: -17, lng: -180 }));
});
