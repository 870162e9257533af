import { getPositionNorthOfHome, HOME } from '@all-one/test-support/test-positions';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getGeofenceSide } from './geofences';

const GEOFENCE = { ...HOME, radiusMeters: 100 };

function getSideAt(distanceMeters: number, accuracyMeters: number) {
  return getGeofenceSide({ ...getPositionNorthOfHome(distanceMeters), accuracyMeters }, GEOFENCE);
}

it.each([
  [99, 15, 'inside'],
  [101, 15, null],
  [214, 15, null],
  [216, 15, 'outside'],
  [0, 101, null],
  [50_000, 3000, null],
])(
  'puts a position %d m from the centre, accurate to %d m, on side %s',
  (distanceMeters, accuracyMeters, expected) => {
    expect(getSideAt(distanceMeters, accuracyMeters)).toBe(expected);
  },
);

it('never puts a stationary device on both sides', () => {
  const measurementArbitrary = fc.record({
    accuracyMeters: fc.integer({ min: 1, max: 150 }),
    errorPercent: fc.integer({ min: -99, max: 99 }),
  });
  const measurementsArbitrary = fc.array(measurementArbitrary, { minLength: 50 });

  fc.assert(
    fc.property(fc.nat(400), measurementsArbitrary, (distanceMeters, measurements) => {
      const sides = measurements.map(({ accuracyMeters, errorPercent }) =>
        getSideAt(distanceMeters + (accuracyMeters * errorPercent) / 100, accuracyMeters),
      );

      expect(sides).not.toEqual(expect.arrayContaining(['inside', 'outside']));
    }),
    { seed: 1 },
  );
});
