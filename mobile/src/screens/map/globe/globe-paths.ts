import { geoArea, geoGraticule, geoOrthographic, geoPath } from 'd3-geo';
import type { MultiPolygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import landAtlas from 'world-atlas/land-110m.json';
import type { Point } from '../../../components/maps/map-geometry';
import type { Coordinate } from '../../../device/maps';

/** The globe's radius in SVG units. Its centre is the origin. */
export const GLOBE_RADIUS = 100;
/** The spacing of coastline points while the globe turns. */
const COARSE_SPACING_DEGREES = 2.2;

export type GlobeDetail = 'coarse' | 'full';

export interface GlobePaths {
  land: string;
  graticule: string;
  target: Point;
}

function thinRing(ring: Position[]): Position[] {
  let [previousLon, previousLat] = [Infinity, Infinity];
  const positions = ring.slice(0, -1).filter(([lon = 0, lat = 0]) => {
    const lonDistance = (lon - previousLon) * Math.cos((lat * Math.PI) / 180);
    if (Math.hypot(lonDistance, lat - previousLat) < COARSE_SPACING_DEGREES) return false;
    [previousLon, previousLat] = [lon, lat];
    return true;
  });
  return [...positions, ...positions.slice(0, 1)];
}

function thinLand({ coordinates }: MultiPolygon): MultiPolygon {
  return {
    type: 'MultiPolygon',
    coordinates: coordinates
      .map(([outerRing = []]) => thinRing(outerRing))
      // Thinning can reverse a small island, which d3-geo then reads as the rest of the sphere.
      .filter(
        ring => ring.length > 3 && geoArea({ type: 'Polygon', coordinates: [ring] }) < 2 * Math.PI,
      )
      .map(ring => [ring]),
  };
}

/** Decodes the Natural Earth coastlines. */
export function loadLand(): Record<GlobeDetail, MultiPolygon> {
  const topology = landAtlas as unknown as Topology<{ land: GeometryCollection }>;
  const full = feature(topology, topology.objects.land).features[0]?.geometry as MultiPolygon;
  return { full, coarse: thinLand(full) };
}

const graticule = geoGraticule().step([15, 15]).precision(10);

/** Projects the hemisphere around `center`, and `target` on it. */
export function projectGlobe(
  land: MultiPolygon,
  center: Coordinate,
  target: Coordinate,
): GlobePaths {
  const projection = geoOrthographic()
    .scale(GLOBE_RADIUS)
    .translate([0, 0])
    .rotate([-center.lon, -center.lat])
    // Turns off adaptive resampling, which the closely spaced points do not need.
    .precision(0);
  const getPath = geoPath(projection).digits(1);
  const [x, y] = projection([target.lon, target.lat]) ?? [0, 0];
  return { land: getPath(land) ?? '', graticule: getPath(graticule()) ?? '', target: { x, y } };
}
