import type { MultiPolygon, Polygon, Position } from 'geojson';
import { z } from 'zod';

export type PolygonCoordinates = Position[][];

export function closeRing<Vertex extends Position>(ring: Vertex[]): Vertex[] {
  return String(ring[0]) === String(ring.at(-1)) ? ring : [...ring, ...ring.slice(0, 1)];
}

/** Alaskan areas can use longitudes beyond the antimeridian. */
const positionSchema = z.tuple(
  [z.number().min(-360).max(360), z.number().min(-90).max(90)],
  z.number(),
);

/** Closes the ring, because Turf can miss a point inside an unclosed one. */
export const ringSchema = z
  .array(positionSchema)
  .min(3)
  .transform(closeRing)
  .refine(ring => ring.length >= 4, 'A ring needs 3 distinct positions');

const polygonSchema = z.array(ringSchema).min(1);

/** Reduces a GeoJSON geometry to its polygons. */
export const geometrySchema: z.ZodType<PolygonCoordinates[]> = z.union([
  z
    .object({ type: z.literal('Polygon'), coordinates: polygonSchema })
    .transform(({ coordinates }) => [coordinates]),
  z
    .object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema) })
    .transform(({ coordinates }) => coordinates),
  z
    .object({
      type: z.literal('GeometryCollection'),
      geometries: z.array(z.lazy(() => geometrySchema)),
    })
    .transform(({ geometries }) => geometries.flat()),
]);

export function toAreaPolygon(polygons: PolygonCoordinates[]): Polygon | MultiPolygon | null {
  const [firstPolygon] = polygons;
  if (!firstPolygon) return null;
  return polygons.length === 1
    ? { type: 'Polygon', coordinates: firstPolygon }
    : { type: 'MultiPolygon', coordinates: polygons };
}

export function listPolygons(area: Polygon | MultiPolygon | null): PolygonCoordinates[] {
  if (!area) return [];
  return area.type === 'Polygon' ? [area.coordinates] : area.coordinates;
}
