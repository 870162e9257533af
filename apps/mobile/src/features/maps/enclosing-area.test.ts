import { getDistanceMeters } from '@all-one/protocol';
import { getEnclosingArea } from './enclosing-area';

const HELSINKI = { lat: 60.1699, lng: 24.9384 };
const TALLINN = { lat: 59.437, lng: 24.7536 };

it('returns no area for no points', () => {
  expect(getEnclosingArea([])).toBeNull();
});

it('shows the streets around a single point', () => {
  expect(getEnclosingArea([HELSINKI]).radiusMeters).toBe(300);
});

it('includes a point that is far from the others', () => {
  const area = getEnclosingArea([HELSINKI, HELSINKI, HELSINKI, TALLINN]);

  expect(getDistanceMeters(area.center, TALLINN)).toBeLessThan(area.radiusMeters);
});

it('stays small for points on both sides of the antimeridian', () => {
  const area = getEnclosingArea([
    { lat: -16.8, lng: 179.99 },
    { lat: -16.8, lng: -179.99 },
  ]);

  expect(area.radiusMeters).toBeLessThan(2000);
});
