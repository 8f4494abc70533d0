import { ZONE_CODE_PATTERN } from '@frostcall/contract';
import { circle } from '@turf/circle';
import type { Position } from 'geojson';
import { z } from 'zod';
import type { SourceEvent } from '../schema';
import { ringSchema, toAreaPolygon, type PolygonCoordinates } from './geometry';
import { convertSameCode } from './same-codes';

const CIRCLE_VERTEX_COUNT = 48;

export const namedValuesSchema = z
  .array(z.object({ valueName: z.string(), value: z.string() }))
  .default([]);

export const capAreaSchema = z.object({
  polygon: z.array(z.string()).default([]),
  circle: z.array(z.string()).default([]),
  geocode: namedValuesSchema,
});

export function getNamedValues(pairs: z.infer<typeof namedValuesSchema>, name: string): string[] {
  return pairs.filter(({ valueName }) => valueName === name).map(({ value }) => value);
}

/** CAP writes `lat,lon`, the reverse of GeoJSON. */
function parsePosition(text: string): Position {
  return text.split(',').map(parseFloat).reverse();
}

function toPolygons(ring: unknown): PolygonCoordinates[] {
  const result = ringSchema.safeParse(ring);
  return result.success ? [[result.data]] : [];
}

function parsePolygon(text: string): PolygonCoordinates[] {
  return toPolygons(text.split(/\s+/).map(parsePosition));
}

/** Parses `lat,lon radius`, in km. A radius of 0 marks a point, which has no area. */
function parseCircle(text: string): PolygonCoordinates[] {
  const [centerText = '', radiusText] = text.split(/\s+/);
  const center = parsePosition(centerText);
  const radiusKm = Number(radiusText);
  if (center.length !== 2 || ![...center, radiusKm].every(Number.isFinite) || radiusKm <= 0) {
    return [];
  }
  const { geometry } = circle(center, radiusKm, { steps: CIRCLE_VERTEX_COUNT });
  return toPolygons(geometry.coordinates[0]);
}

/** Omits an unusable shape or code, so that the others still locate the alert. */
export function parseCapAreas(
  areas: z.infer<typeof capAreaSchema>[],
): Pick<SourceEvent, 'areaPolygon' | 'zoneCodes'> {
  const polygons = areas.flatMap(area => [
    ...area.polygon.flatMap(parsePolygon),
    ...area.circle.flatMap(parseCircle),
  ]);
  const zoneCodes = areas.flatMap(({ geocode }) => [
    ...getNamedValues(geocode, 'SAME').flatMap(sameCode => convertSameCode(sameCode) ?? []),
    ...getNamedValues(geocode, 'UGC').filter(zoneCode => ZONE_CODE_PATTERN.test(zoneCode)),
  ]);
  return { areaPolygon: toAreaPolygon(polygons), zoneCodes: [...new Set(zoneCodes)] };
}
