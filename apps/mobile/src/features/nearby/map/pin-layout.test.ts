import fc from 'fast-check';
import { createUsersAt } from '../nearby.fixtures';
import { getPinOffset, layOutPins, type Pin, PIN_SPACING } from './pin-layout';

const SCALE = { radiusKm: 25, radiusPoints: 160 };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

const searchArbitrary = fc.integer({ min: 1, max: 100 }).chain((radiusKm) =>
  fc.record({
    users: fc
      .array(fc.integer({ min: 1, max: radiusKm }), { maxLength: 200, size: 'max' })
      .map((distancesKm) => createUsersAt(distancesKm.sort((first, second) => first - second))),
    scale: fc.integer({ min: 68, max: 400 }).map((radiusPoints) => ({ radiusKm, radiusPoints })),
  }),
);

/** The larger of the horizontal and vertical distances, for the two closest pins. */
function getMinSpacing(pins: Pin[]) {
  const offsets = pins.map(getPinOffset);
  const spacings = offsets.flatMap((first, index) =>
    offsets
      .slice(index + 1)
      .map((second) => Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y))),
  );
  return Math.min(...spacings);
}

it('never overlaps two pins', () => {
  fc.assert(
    fc.property(searchArbitrary, ({ users, scale }) => {
      expect(getMinSpacing(layOutPins(users, scale))).toBeGreaterThanOrEqual(PIN_SPACING);
    }),
    PROPERTY_OPTIONS,
  );
});

it('puts every user in exactly one pin, in order', () => {
  fc.assert(
    fc.property(searchArbitrary, ({ users, scale }) => {
      expect(layOutPins(users, scale).flatMap((pin) => pin.cluster.users)).toEqual(users);
    }),
    PROPERTY_OPTIONS,
  );
});

it('positions a pin in proportion to its distance', () => {
  const pins = layOutPins(createUsersAt([15, 25]), SCALE);

  expect(pins.map((pin) => pin.distancePoints)).toEqual([96, 160]);
});

it('gives a few users at the same distance a pin each', () => {
  expect(layOutPins(createUsersAt([20, 20, 20]), SCALE)).toHaveLength(3);
});

it('clusters the users whose distances are closest', () => {
  const pins = layOutPins(createUsersAt([10, 12, 14, 17, 18, 21, 23, 25]), SCALE);

  const clusters = pins.map((pin) => pin.cluster).filter((cluster) => cluster.users.length > 1);
  expect(clusters).toMatchObject([{ minKm: 17, maxKm: 18 }]);
});
