import { z } from 'zod';
import { createTextSchema, idParamsSchema, idSchema, nameSchema } from './fields';
import { createPageSchema, pageQuerySchema } from './pagination';
import type { Route, RouteTable } from './route';
import { ratedSeveritySchema } from './severity';

export const MAX_ZONE_CODE_COUNT = 50;
const MAX_EVENT_TYPE_COUNT = 200;
const MAX_EVENT_NAME_LENGTH = 100;

const weatherRuleSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  eventTypes: z.array(z.string()),
  minSeverity: ratedSeveritySchema,
  autoDraft: z.boolean(),
});
export type WeatherRule = z.infer<typeof weatherRuleSchema>;

export const weatherRuleInputSchema = z.object({
  /** Names as the source writes them. The app offers those in `EVENT_TYPES`. */
  eventTypes: z
    .array(createTextSchema(MAX_EVENT_NAME_LENGTH).min(1))
    .min(1)
    .max(MAX_EVENT_TYPE_COUNT),
  minSeverity: ratedSeveritySchema,
  autoDraft: z.boolean(),
});
export type WeatherRuleInput = z.infer<typeof weatherRuleInputSchema>;

export const siteSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  zoneCodes: z.array(z.string()),
  /** The subset of `zoneCodes` that came from the weather service's lookup. A move replaces them. */
  lookupZoneCodes: z.array(z.string()).optional(),
  isHub: z.boolean(),
  /** IANA name. Null until the weather service's lookup has succeeded. */
  timeZone: z.string().nullable(),
  /** Present in the list that a lead receives. */
  rule: weatherRuleSchema.optional(),
});
export type Site = z.infer<typeof siteSchema>;

/** A forecast zone (`NYZ010`) or a county (`NYC029`). */
export const ZONE_CODE_PATTERN = /^[A-Z]{2}[CZ]\d{3}$/;
export const zoneCodeSchema = z.string().trim().toUpperCase().regex(ZONE_CODE_PATTERN);

export const siteInputSchema = z.object({
  name: nameSchema,
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  /** Added to the codes that the lookup finds. An update that omits it keeps the typed codes. */
  zoneCodes: z.array(zoneCodeSchema).max(MAX_ZONE_CODE_COUNT).optional(),
  isHub: z.boolean().optional(),
});
export type SiteInput = z.infer<typeof siteInputSchema>;

export const siteErrorStatuses = {
  outside_coverage: 400,
  duplicate_site_name: 409,
  unresolved_help_request: 409,
} as const;

const siteAction = { access: 'lead', params: idParamsSchema } satisfies Partial<Route>;

export const siteRoutes = {
  listSites: {
    method: 'GET',
    path: '/sites',
    access: 'member',
    summary: "List the caller's sites by name",
    query: pageQuerySchema,
    response: createPageSchema(siteSchema),
  },
  createSite: {
    method: 'POST',
    path: '/sites',
    access: 'lead',
    summary: 'Create a site with the default weather rule and the caller as its lead',
    body: siteInputSchema,
    response: siteSchema,
  },
  updateSite: {
    ...siteAction,
    method: 'PUT',
    path: '/sites/:id',
    summary: "Change a site's name, location, zone codes or hub flag",
    body: siteInputSchema,
    response: siteSchema,
  },
  archiveSite: {
    ...siteAction,
    method: 'DELETE',
    path: '/sites/:id',
    summary: 'Archive a site and expire its drafts. Its sent alerts and check-ins remain',
  },
  getWeatherRule: {
    ...siteAction,
    method: 'GET',
    path: '/sites/:id/rule',
    summary: "Get a site's weather rule",
    response: weatherRuleSchema,
  },
  updateWeatherRule: {
    ...siteAction,
    method: 'PUT',
    path: '/sites/:id/rule',
    summary: "Replace a site's weather rule",
    body: weatherRuleInputSchema,
    response: weatherRuleSchema,
  },
} satisfies RouteTable;
