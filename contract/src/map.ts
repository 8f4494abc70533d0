import { z } from 'zod';
import { sentAlertSchema } from './alerts';
import type { RouteTable } from './route';

/** GeoJSON: each polygon is an outer ring followed by its holes, and a position is `[lon, lat]`. */
const areaGeometrySchema = z.object({
  type: z.literal('MultiPolygon'),
  coordinates: z.array(z.array(z.array(z.tuple([z.number(), z.number()])))),
});
export type AreaGeometry = z.infer<typeof areaGeometrySchema>;

const mapAreaSchema = z.object({
  /** A zone code, or the id of a source event that has its own polygon. */
  id: z.string(),
  /** The area belongs to every alert whose `sourceEventId` is listed here. */
  sourceEventIds: z.array(z.string()),
  geometry: areaGeometrySchema,
});
export type MapArea = z.infer<typeof mapAreaSchema>;

const mapAlertSchema = sentAlertSchema.omit({ body: true, checkIn: true });
export type MapAlert = z.infer<typeof mapAlertSchema>;

export const mapContentSchema = z.object({
  alerts: z.array(mapAlertSchema),
  areas: z.array(mapAreaSchema),
});
export type MapContent = z.infer<typeof mapContentSchema>;

export const mapRoutes = {
  getMap: {
    method: 'GET',
    path: '/map',
    access: 'member',
    summary: "Get the upcoming and active sent alerts of the caller's sites, with their areas",
    response: mapContentSchema,
  },
} satisfies RouteTable;
