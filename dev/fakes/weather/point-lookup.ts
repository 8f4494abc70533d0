import { createRequire } from 'node:module';
import { convertSameCode } from '@frostcall/server/modules/weather/parsing/same-codes';
import { geoBounds, geoContains } from 'd3-geo';
import type { Feature } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

/** Real forecast zones around the sample company. Any other county gets its own number as a zone. */
const FORECAST_ZONES: Record<string, string> = {
  NYC063: 'NYZ001',
  NYC055: 'NYZ003',
  NYC029: 'NYZ010',
  NYC037: 'NYZ011',
  NYC067: 'NYZ018',
  NYC013: 'NYZ019',
  PAC049: 'PAZ001',
};

/** Each time zone's approximate western boundary, from east to west. */
const TIME_ZONES = [
  { minLon: -86.5, name: 'America/New_York' },
  { minLon: -102, name: 'America/Chicago' },
  { minLon: -114.5, name: 'America/Denver' },
  { minLon: -129, name: 'America/Los_Angeles' },
];

export interface PointLocation {
  forecastZone: string;
  county: string;
  timeZone: string;
}

interface County {
  outline: Feature;
  bounds: ReturnType<typeof geoBounds>;
}

let cachedCounties: County[] | undefined;

function loadCounties(): County[] {
  const topology = createRequire(import.meta.url)('us-atlas/counties-10m.json') as Topology<{
    counties: GeometryCollection;
  }>;
  const { features } = feature(topology, topology.objects.counties);
  return features.map(outline => ({ outline, bounds: geoBounds(outline) }));
}

/** Returns the real county and a plausible zone and time zone, or null outside the United States. */
export function lookUpPoint(lat: number, lon: number): PointLocation | null {
  cachedCounties ??= loadCounties();
  const nearbyCounties = cachedCounties.filter(
    ({ bounds: [[west, south], [east, north]] }) =>
      lon >= west && lon <= east && lat >= south && lat <= north && east - west < 180,
  );
  // The outlines are coarse, so a point on a shore can lie just outside all of them.
  const match =
    nearbyCounties.find(({ outline }) => geoContains(outline, [lon, lat])) ?? nearbyCounties[0];
  const county = match && convertSameCode(`0${match.outline.id}`);
  if (!county) return null;

  const westernTimeZone = county.startsWith('HI') ? 'Pacific/Honolulu' : 'America/Anchorage';
  return {
    county,
    forecastZone: FORECAST_ZONES[county] ?? `${county.slice(0, 2)}Z${county.slice(3)}`,
    timeZone: TIME_ZONES.find(({ minLon }) => lon >= minLon)?.name ?? westernTimeZone,
  };
}
