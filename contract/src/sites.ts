import { z } from 'zod';
import { idSchema } from './fields';
import { createPageSchema, pageQuerySchema } from './pagination';
import type { RouteTable } from './route';

export const siteSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  zoneCodes: z.array(z.string()),
  isHub: z.boolean(),
  /** IANA name. Null until the weather service's lookup has succeeded. */
  timeZone: z.string().nullable(),
});
export type Site = z.infer<typeof siteSchema>;

export const siteErrorStatuses = { outside_coverage: 400 } as const;

export const siteRoutes = {
  listSites: {
    method: 'GET',
    path: '/sites',
    access: 'member',
    summary: "List the caller's sites by name",
    query: pageQuerySchema,
    response: createPageSchema(siteSchema),
  },
} satisfies RouteTable;
