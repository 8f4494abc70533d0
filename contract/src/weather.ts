import { z } from 'zod';
import { timestampSchema } from './fields';
import type { RouteTable } from './route';
import { severitySchema } from './severity';

export const weatherSourceSchema = z.enum(['nws', 'ipaws']);
export type WeatherSource = z.infer<typeof weatherSourceSchema>;

/** The part of a source event that lists carry. */
export const sourceSummarySchema = z.object({
  source: weatherSourceSchema,
  event: z.string(),
  /** The onset, or the effective time when the source gives no onset. */
  startsAt: timestampSchema,
  /** The end of the weather, or the message's expiry when the source gives no end. */
  endsAt: timestampSchema,
});
export type SourceSummary = z.infer<typeof sourceSummarySchema>;

/** The agency's message, with its hard line breaks removed and sections written `LABEL: text`. */
export const officialTextSchema = z.object({
  senderName: z.string().nullable(),
  severity: severitySchema,
  headline: z.string().nullable(),
  description: z.string().nullable(),
  instruction: z.string().nullable(),
  issuedAt: timestampSchema,
  effective: timestampSchema,
  expires: timestampSchema,
});
export type OfficialText = z.infer<typeof officialTextSchema>;

export const matchReasonSchema = z.enum([
  'polygon',
  'forecast_zone',
  'county',
  'county_outside_polygon',
  'point_query',
]);
export type MatchReason = z.infer<typeof matchReasonSchema>;

export const updateReasonSchema = z.enum([
  'upgraded',
  'other_event',
  'higher_severity',
  'later_end',
  'earlier_onset',
  'more_snow',
  'ice',
]);
export type UpdateReason = z.infer<typeof updateReasonSchema>;

const feedStatusSchema = z.object({
  source: weatherSourceSchema,
  /** The last poll that gave a usable result. Null until one has. */
  lastSuccessAt: timestampSchema.nullable(),
  /** True when no poll has succeeded in the last 5 minutes, so that drafts may be missing. */
  isStale: z.boolean(),
});
export type FeedStatus = z.infer<typeof feedStatusSchema>;

const weatherStatusSchema = z.object({
  /** The server's time, so that a feed's age does not depend on the device's clock. */
  checkedAt: timestampSchema,
  feeds: z.array(feedStatusSchema),
  /** The caller's sites that were saved while the lookup was down, and lie outside NWS coverage. */
  uncoveredSiteNames: z.array(z.string()),
});
export type WeatherStatus = z.infer<typeof weatherStatusSchema>;

export const weatherRoutes = {
  getWeatherStatus: {
    method: 'GET',
    path: '/weather/status',
    access: 'lead',
    summary: "Get when each of the organization's weather sources last answered",
    response: weatherStatusSchema,
  },
} satisfies RouteTable;
