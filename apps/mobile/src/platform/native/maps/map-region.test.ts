import { convertToRegion } from './map-region';

it('widens a region in longitude at a high latitude', () => {
  const region = convertToRegion({ center: { lat: 60, lng: 25 }, radiusMeters: 1000 });

  expect(region.longitudeDelta).toBeCloseTo(2 * region.latitudeDelta);
});

it('keeps a region around a pole within the map', () => {
  const region = convertToRegion({ center: { lat: 90, lng: 0 }, radiusMeters: 20_000_000 });

  expect(region).toEqual({ latitude: 85, longitude: 0, latitudeDelta: 10, longitudeDelta: 359 });
});
