import { geoArea, geoContains } from 'd3-geo';
import { loadLand, projectGlobe } from './globe-paths';

const { full, coarse } = loadLand();

test('the coarse coastlines have under a third of the points', () => {
  expect(coarse.coordinates.flat(2).length).toBeLessThan(full.coordinates.flat(2).length / 3);
});

test('the coarse coastlines enclose the same land', () => {
  expect(geoArea(coarse) / geoArea(full)).toBeCloseTo(1, 1);
  expect(geoContains(coarse, [-98, 39])).toBe(true);
  expect(geoContains(coarse, [-40, 30])).toBe(false);
});

test('the target is at the centre when the turn ends', () => {
  const target = { lat: 42.9, lon: -78.9 };

  expect(projectGlobe(full, target, target).target).toEqual({
    x: expect.closeTo(0),
    y: expect.closeTo(0),
  });
});
