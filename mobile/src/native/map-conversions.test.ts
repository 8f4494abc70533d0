import { fromNativeRegion, toNativePolygons, toNativeRegion } from './map-conversions';

type Ring = [number, number][];
const buildTriangle = (lon: number, lat: number, size: number): Ring => [
  [lon, lat],
  [lon + size, lat],
  [lon, lat + size],
  [lon, lat],
];

test('a GeoJSON position is longitude first', () => {
  const coordinates = [[buildTriangle(-79, 42, 1)]];

  expect(toNativePolygons({ type: 'MultiPolygon', coordinates })).toEqual([
    {
      coordinates: [
        { latitude: 42, longitude: -79 },
        { latitude: 42, longitude: -78 },
        { latitude: 43, longitude: -79 },
        { latitude: 42, longitude: -79 },
      ],
      holes: [],
    },
  ]);
});

test('each polygon of a MultiPolygon keeps its own holes', () => {
  const coordinates = [
    [buildTriangle(-79, 42, 4), buildTriangle(-78.5, 42.5, 0.5), buildTriangle(-77.5, 43, 0.5)],
    [buildTriangle(-70, 40, 1)],
  ];

  const polygons = toNativePolygons({ type: 'MultiPolygon', coordinates });

  expect(polygons.map(polygon => polygon.coordinates[0]?.longitude)).toEqual([-79, -70]);
  expect(polygons.map(polygon => polygon.holes.map(hole => hole[0]?.longitude))).toEqual([
    [-78.5, -77.5],
    [],
  ]);
});

test('a region survives a round trip', () => {
  const region = { lat: 42, lon: -79, latDelta: 2, lonDelta: 3 };

  expect(fromNativeRegion(toNativeRegion(region))).toEqual(region);
});

test('a region across the antimeridian has a positive span', () => {
  const region = { latitude: 52, longitude: 179, latitudeDelta: 8, longitudeDelta: -350 };

  expect(fromNativeRegion(region).lonDelta).toBe(10);
});
