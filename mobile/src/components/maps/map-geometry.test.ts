import type { AreaGeometry } from '@frostcall/contract';
import { findCoordinateProblem } from './coverage';
import { fitRegion, getScreenOffset, isInsideArea } from './map-geometry';

const size = { width: 390, height: 500 };

test.each([
  ['east to west', { lat: 42.9, lon: -78.9 }, { lat: 47.6, lon: -122.3 }],
  ['north to south', { lat: 48.8, lon: -80 }, { lat: 25.8, lon: -80.2 }],
  ['across the antimeridian', { lat: 13.4, lon: 144.8 }, { lat: 21.3, lon: -157.9 }],
])('a fitted region shows both sites: %s', (_name, first, second) => {
  const region = fitRegion([first, second], size, 1);

  const offsets = [first, second].map(site => getScreenOffset(site, region, size.width));

  expect(region.lonDelta).toBeLessThan(100);
  expect(Math.max(...offsets.map(({ x }) => Math.abs(x)))).toBeLessThan(size.width / 2);
  expect(Math.max(...offsets.map(({ y }) => Math.abs(y)))).toBeLessThan(size.height / 2);
});

test('the region of one site spans the margin', () => {
  const region = fitRegion([{ lat: 42.9, lon: -78.9 }], size, 1.3);

  expect(region).toMatchObject({ lat: expect.closeTo(42.9), lon: -78.9, lonDelta: 1.3 });
});

test.each([
  ['the polygon', -78.9, true],
  ['its hole', -78, false],
  ['neither polygon', -75, false],
  ['the second polygon', -69.5, true],
])('a coordinate in %s (longitude %d) is inside: %s', (_name, lon, expected) => {
  const buildRing = (west: number, east: number, height: number): [number, number][] => [
    [west, 42 - height],
    [east, 42 - height],
    [east, 42 + height],
    [west, 42 + height],
    [west, 42 - height],
  ];
  const geometry: AreaGeometry = {
    type: 'MultiPolygon',
    coordinates: [[buildRing(-79, -77, 1), buildRing(-78.5, -77.5, 0.5)], [buildRing(-70, -69, 1)]],
  };

  expect(isInsideArea({ lat: 42, lon }, geometry)).toBe(expected);
});

test.each([
  ['Buffalo', 42.89, -78.88, null],
  ['Guam', 13.44, 144.79, null],
  ['Utqiagvik', 71.29, -156.79, null],
  ['Buffalo without its minus sign', 42.89, 78.88, 'lonSign'],
  ['Buffalo with a negative latitude', -42.89, -78.88, 'latSign'],
  ['Buffalo swapped', -78.88, 42.89, 'swapped'],
  ['Paris', 48.86, 2.35, 'outside'],
])('the coordinate problem of %s', (_name, lat, lon, expected) => {
  expect(findCoordinateProblem({ lat, lon })).toBe(expected);
});
