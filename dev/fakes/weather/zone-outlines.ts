import { createRequire } from 'node:module';
import type { AreaGeometry } from '@frostcall/contract';
import type { FastifyInstance } from 'fastify';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

type Ring = AreaGeometry['coordinates'][number][number];

interface ZoneDefinition {
  countyCode: string;
  /** Set on a forecast zone that is the northern or southern part of its county. */
  part?: { side: 'north' | 'south'; boundaryLat: number };
}

const STATE_FIPS_CODES: Record<string, string> = { NY: '36', OH: '39', PA: '42' };

const FORECAST_ZONES: Record<string, ZoneDefinition> = {
  NYZ001: { countyCode: 'NYC063' },
  NYZ002: { countyCode: 'NYC073' },
  NYZ003: { countyCode: 'NYC055' },
  NYZ010: { countyCode: 'NYC029', part: { side: 'north', boundaryLat: 42.78 } },
  NYZ011: { countyCode: 'NYC037' },
  NYZ012: { countyCode: 'NYC121' },
  NYZ019: { countyCode: 'NYC013' },
  NYZ020: { countyCode: 'NYC009' },
  NYZ085: { countyCode: 'NYC029', part: { side: 'south', boundaryLat: 42.78 } },
  OHZ011: { countyCode: 'OHC035' },
  PAZ001: { countyCode: 'PAC049', part: { side: 'north', boundaryLat: 41.99 } },
  PAZ002: { countyCode: 'PAC049', part: { side: 'south', boundaryLat: 41.99 } },
  PAZ003: { countyCode: 'PAC039' },
};

function findCountyPolygons(countyCode: string): Ring[][] | undefined {
  // Loaded on the first request, which most tests never make.
  const topology = createRequire(import.meta.url)('us-atlas/counties-10m.json') as Topology<{
    counties: GeometryCollection;
  }>;
  const fipsCode = `${STATE_FIPS_CODES[countyCode.slice(0, 2)]}${countyCode.slice(3)}`;
  const county = topology.objects.counties.geometries.find(({ id }) => id === fipsCode);
  if (county?.type === 'Polygon') return [feature(topology, county).geometry.coordinates as Ring[]];
  if (county?.type === 'MultiPolygon') {
    return feature(topology, county).geometry.coordinates as Ring[][];
  }
  return undefined;
}

/** Cuts the ring along a parallel and keeps one side. */
function clipRing(ring: Ring, { side, boundaryLat }: NonNullable<ZoneDefinition['part']>): Ring {
  const isKept = (lat: number): boolean => lat > boundaryLat === (side === 'north');
  const positions = ring.flatMap(([lon, lat], index): Ring => {
    const [nextLon, nextLat] = ring[index + 1] ?? [lon, lat];
    const keptPositions: Ring = isKept(lat) ? [[lon, lat]] : [];
    if (isKept(lat) === isKept(nextLat)) return keptPositions;
    const crossingLon = lon + ((nextLon - lon) * (boundaryLat - lat)) / (nextLat - lat);
    return [...keptPositions, [crossingLon, boundaryLat]];
  });
  return [...positions, ...positions.slice(0, 1)];
}

/** The outline of a county in NY, OH or PA, or of one of `FORECAST_ZONES`, from Census Bureau data. */
export function findZoneGeometry(zoneCode: string): AreaGeometry | undefined {
  const zone = zoneCode[2] === 'C' ? { countyCode: zoneCode } : FORECAST_ZONES[zoneCode];
  const polygons = zone && findCountyPolygons(zone.countyCode);
  if (!polygons) return undefined;
  const { part } = zone;
  return {
    type: 'MultiPolygon',
    coordinates: part ? polygons.map(rings => rings.map(ring => clipRing(ring, part))) : polygons,
  };
}

export function registerZoneOutlineRoutes(app: FastifyInstance): void {
  app.get<{ Params: { code: string } }>('/nws/zones/:type/:code', ({ params }, reply) => {
    const geometry = findZoneGeometry(params.code);
    if (!geometry) return reply.status(404).send({ title: 'Not Found', status: 404 });
    return { type: 'Feature', geometry, properties: { id: params.code } };
  });
}
