import type { Geometry } from 'geojson';
import { expect, test } from 'vitest';
import { buildCoastline, buildSquare } from '../../../test/geometry';
import { countPoints, DETAILED_POINT_LIMIT, simplifyArea } from './simplify-area';

const square = buildSquare(-79, 42, 1);

test('a polygon keeps its hole', () => {
  const coordinates = [square, buildSquare(-78.75, 42.25, 0.5)];

  const area = simplifyArea({ type: 'Polygon', coordinates }, DETAILED_POINT_LIMIT);

  expect(area).toEqual({ type: 'MultiPolygon', coordinates: [coordinates] });
});

test('a collection gives the polygons of all its members', () => {
  const island = buildSquare(-77, 42, 0.5);
  const geometries: Geometry[] = [
    { type: 'Polygon', coordinates: [square] },
    { type: 'Point', coordinates: [-70, 40] },
    { type: 'MultiPolygon', coordinates: [[island]] },
  ];

  const area = simplifyArea({ type: 'GeometryCollection', geometries }, DETAILED_POINT_LIMIT);

  expect(area?.coordinates).toEqual([[square], [island]]);
});

test('an unclosed ring is closed', () => {
  const area = simplifyArea({ type: 'Polygon', coordinates: [square.slice(0, -1)] }, 100);

  expect(area?.coordinates).toEqual([[square]]);
});

const degenerateRings = {
  empty: [],
  'one point': [[-78.5, 42.5]],
  'one repeated point': Array.from({ length: 65 }, () => [-78.5, 42.5]),
  collinear: [-78.8, -78.6, -78.4, -78.8].map(lon => [lon, 42.5]),
};

test.each(Object.entries(degenerateRings))('a degenerate ring is dropped: %s', (_name, ring) => {
  const area = simplifyArea({ type: 'MultiPolygon', coordinates: [[ring], [square, ring]] }, 100);

  expect(area?.coordinates).toEqual([[square]]);
});

test.each(Object.entries(degenerateRings))('a degenerate polygon is null: %s', (_name, ring) => {
  expect(simplifyArea({ type: 'Polygon', coordinates: [ring] }, 100)).toBeNull();
});

test('a polygon of one city block is kept', () => {
  const block = buildSquare(-79, 42, 0.001);

  expect(simplifyArea({ type: 'Polygon', coordinates: [block] }, 100)?.coordinates).toEqual([
    [block],
  ]);
});

test('the mainland is kept among 5,000 islands', () => {
  const islands = Array.from({ length: 5000 }, (_, index) => [
    buildSquare(-77 + (index % 100) * 0.02, 42 + Math.floor(index / 100) * 0.02, 0.01),
  ]);

  const area = simplifyArea({ type: 'MultiPolygon', coordinates: [...islands, [square]] }, 1200)!;

  expect(area.coordinates[0]).toEqual([square]);
  expect(countPoints(area)).toBeLessThanOrEqual(1200);
});

test('a simplified coastline uses most of its point limit', () => {
  const area = simplifyArea({ type: 'Polygon', coordinates: [buildCoastline(20_000)] }, 400)!;

  expect(countPoints(area)).toBeGreaterThan(100);
  expect(countPoints(area)).toBeLessThanOrEqual(400);
});

test('a sawtooth edge of 90,000 points is simplified', () => {
  const edge = Array.from({ length: 90_000 }, (_, index) => [index / 20_000, (index % 2) * 0.02]);

  const area = simplifyArea(
    { type: 'Polygon', coordinates: [[...edge, [4.5, -2], [0, -2]]] },
    1200,
  )!;

  expect(countPoints(area)).toBeLessThanOrEqual(1200);
});
