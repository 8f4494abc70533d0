import type { AreaGeometry } from '@frostcall/contract';
import { bbox } from '@turf/bbox';
import { simplify } from '@turf/simplify';
import type { Geometry, Position } from 'geojson';
import { closeRing } from '../weather/parsing/geometry';

/** At about 20 bytes of JSON per point, a detailed area stays under 30 KB. */
export const DETAILED_POINT_LIMIT = 1200;
export const COARSE_POINT_LIMIT = 40;

/** A closed triangle. */
const MIN_RING_POINT_COUNT = 4;
/** Limits the number of islands, so that each keeps a recognizable shape. */
const MIN_POINTS_PER_POLYGON = 10;
/** The first tolerance, as a fraction of the largest polygon's extent. */
const INITIAL_TOLERANCE_RATIO = 0.001;
const TOLERANCE_GROWTH_FACTOR = 1.5;
/** Douglas-Peucker takes quadratic time and linear stack depth on a jagged line, so rings are split. */
const SEGMENT_LENGTH = 500;
/** Four decimals, about 11 m. */
const COORDINATE_PRECISION = 10_000;

type Polygons = AreaGeometry['coordinates'];
type Ring = Polygons[number][number];

export function countPoints({ coordinates }: Pick<AreaGeometry, 'coordinates'>): number {
  return coordinates.flat().reduce((pointCount, ring) => pointCount + ring.length, 0);
}

function listPolygons(geometry: Geometry): Position[][][] {
  switch (geometry.type) {
    case 'Polygon':
      return [geometry.coordinates];
    case 'MultiPolygon':
      return geometry.coordinates;
    case 'GeometryCollection':
      return geometry.geometries.flatMap(listPolygons);
    default:
      return [];
  }
}

/** Rounds the coordinates and closes the ring. */
function normalizeRing(positions: Position[]): Ring {
  const ring = positions.map(([lon = 0, lat = 0]): Ring[number] => [
    Math.round(lon * COORDINATE_PRECISION) / COORDINATE_PRECISION,
    Math.round(lat * COORDINATE_PRECISION) / COORDINATE_PRECISION,
  ]);
  return closeRing(ring);
}

/** The larger side of the polygon's bounding box, in degrees. */
function getExtent(coordinates: Ring[]): number {
  const [west, south, east, north] = bbox({ type: 'Polygon', coordinates });
  return Math.max(east - west, north - south);
}

/** Removes each ring that encloses nothing. A polygon is removed with its outer ring. */
function removeDegenerateRings(polygons: Polygons): Polygons {
  return polygons
    .filter(([outerRing = []]) => outerRing.length >= MIN_RING_POINT_COUNT)
    .map(rings => rings.filter(ring => ring.length >= MIN_RING_POINT_COUNT));
}

function simplifyRing(ring: Ring, tolerance: number): Ring {
  const segments = Array.from(
    { length: Math.ceil((ring.length - 1) / SEGMENT_LENGTH) },
    (_, index) => ring.slice(index * SEGMENT_LENGTH, (index + 1) * SEGMENT_LENGTH + 1),
  );
  // The segments are lines because Turf throws on a polygon with a degenerate ring.
  const { coordinates } = simplify(
    { type: 'MultiLineString', coordinates: segments },
    { tolerance },
  );
  return coordinates.flatMap((segment, index) => (index === 0 ? segment : segment.slice(1)));
}

/**
 * Reduces the polygons in `geometry` to at most `pointLimit` points, dropping the smallest islands
 * and holes first. Returns null when `geometry` encloses no area.
 */
export function simplifyArea(geometry: Geometry, pointLimit: number): AreaGeometry | null {
  const polygons = listPolygons(geometry).map(rings => rings.map(normalizeRing));
  const largestPolygons = removeDegenerateRings(polygons)
    .map(rings => ({ rings, extent: getExtent(rings) }))
    .filter(({ extent }) => extent > 0)
    .sort((first, second) => second.extent - first.extent)
    .slice(0, Math.floor(pointLimit / MIN_POINTS_PER_POLYGON));

  let coordinates = largestPolygons.map(({ rings }) => rings);
  let tolerance = (largestPolygons[0]?.extent ?? 0) * INITIAL_TOLERANCE_RATIO;
  do {
    coordinates = removeDegenerateRings(
      coordinates.map(rings => rings.map(ring => simplifyRing(ring, tolerance))),
    );
    tolerance *= TOLERANCE_GROWTH_FACTOR;
  } while (countPoints({ coordinates }) > pointLimit);

  return coordinates.length > 0 ? { type: 'MultiPolygon', coordinates } : null;
}
