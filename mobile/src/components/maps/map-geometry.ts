import type { AreaGeometry } from '@frostcall/contract';
import type { Coordinate, MapRegion } from '../../device/maps';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;
/** The limit of the Web Mercator projection. */
const MAX_LAT = 85;
const MAX_LON_DELTA = 180;
/** The least fitted span as a multiple of the sites' span, which leaves room for their labels. */
const FIT_RATIO = 1.4;

/** Maps any longitude, or difference of longitudes, into -180 to 180. */
export function wrapLongitude(lon: number): number {
  return lon - 360 * Math.round(lon / 360);
}

/** Web Mercator in degrees of longitude, with y increasing southward. */
export function projectCoordinate({ lat, lon }: Coordinate): Point {
  const latRadians = Math.max(-MAX_LAT, Math.min(MAX_LAT, lat)) * RADIANS_PER_DEGREE;
  return { x: lon, y: -Math.asinh(Math.tan(latRadians)) / RADIANS_PER_DEGREE };
}

export function unprojectPoint({ x, y }: Point): Coordinate {
  const lat = Math.atan(Math.sinh(-y * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  return { lat, lon: wrapLongitude(x) };
}

/** The offset of `coordinate` from the centre of a view `width` points wide that shows `region`. */
export function getScreenOffset(coordinate: Coordinate, region: MapRegion, width: number): Point {
  const scale = width / region.lonDelta;
  return {
    x: wrapLongitude(coordinate.lon - region.lon) * scale,
    y: (projectCoordinate(coordinate).y - projectCoordinate(region).y) * scale,
  };
}

function getRange(values: number[]): { center: number; span: number } {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return { center: (min + max) / 2, span: max - min };
}

/** The region with the proportions of `size` that shows all of the non-empty `coordinates`. */
export function fitRegion(coordinates: Coordinate[], size: Size, marginDegrees: number): MapRegion {
  const points = coordinates.map(projectCoordinate);
  const yRange = getRange(points.map(({ y }) => y));
  const directRange = getRange(points.map(({ x }) => x));
  const antimeridianRange = getRange(points.map(({ x }) => (x < 0 ? x + 360 : x)));
  const xRange = antimeridianRange.span < directRange.span ? antimeridianRange : directRange;

  const aspectRatio = size.width / size.height;
  const span = Math.max(xRange.span, yRange.span * aspectRatio);
  const lonDelta = Math.min(Math.max(span * FIT_RATIO, span + marginDegrees), MAX_LON_DELTA);
  const getLat = (offsetY: number): number =>
    unprojectPoint({ x: 0, y: yRange.center + offsetY }).lat;
  const halfHeight = lonDelta / aspectRatio / 2;
  const lat = getLat(0);
  return {
    lat,
    lon: wrapLongitude(xRange.center),
    // Apple Maps rejects a region that extends past a pole.
    latDelta: Math.min(getLat(-halfHeight) - getLat(halfHeight), 2 * (90 - Math.abs(lat))),
    lonDelta,
  };
}

/** Even-odd ray casting, so a coordinate in a hole is outside. */
export function isInsideArea({ lat, lon }: Coordinate, geometry: AreaGeometry): boolean {
  const countCrossings = (ring: [number, number][]): number =>
    ring.filter(([startLon, startLat], index) => {
      const [endLon, endLat] = ring[index + 1] ?? [startLon, startLat];
      return (
        startLat > lat !== endLat > lat &&
        lon < startLon + ((endLon - startLon) * (lat - startLat)) / (endLat - startLat)
      );
    }).length;
  return geometry.coordinates.some(
    rings => rings.reduce((count, ring) => count + countCrossings(ring), 0) % 2 === 1,
  );
}
