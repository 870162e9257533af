import { describe, expect, it } from 'vitest';
import { getDestination, getDistanceMeters } from './geography';

describe('getDistanceMeters', () => {
  it.each([
    ['Helsinki and Tallinn', { lat: 60.1699, lng: 24.9384 }, { lat: 59.437, lng: 24.7536 }, 82],
    ['points across the antimeridian', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111],
    ['points across the North Pole', { lat: 89.5, lng: 0 }, { lat: 89.5, lng: 180 }, 111],
    ['antipodal points', { lat: 10, lng: 20 }, { lat: -10, lng: -160 }, 20_015],
  ])('measures the distance between %s', (_description, from, to, expectedKm) => {
    const distanceMeters = getDistanceMeters(from, to);

    expect(Math.round(distanceMeters / 1000)).toBe(expectedKm);
  });
});

describe('getDestination', () => {
  it('returns a point at the given distance', () => {
    const origin = { lat: 60.1699, lng: 24.9384 };

    const destination = getDestination(origin, 40_000, 135);

    expect(getDistanceMeters(origin, destination)).toBeCloseTo(40_000);
  });

  it('wraps the longitude at the antimeridian', () => {
    const destination = getDestination({ lat: 0, lng: 179.5 }, 111_195, 90);

    expect(destination.lng).toBeCloseTo(-179.5);
  });
});
