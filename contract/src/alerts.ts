import { z } from 'zod';
import { alertStatusSchema } from './alert-status';
import { deliveryTypeSchema } from './channels';
import { checkInSchema } from './check-ins';
import { idParamsSchema, idSchema, timestampSchema } from './fields';
import { createPageSchema, pageQuerySchema } from './pagination';
import type { RouteTable } from './route';
import { severitySchema } from './severity';
import { officialTextSchema, sourceSummarySchema } from './weather';

/** `initial`, `update` and `all_clear` come from a source event; `manual` is a lead's own message. */
export const alertKindSchema = z.enum(['initial', 'update', 'all_clear', 'manual']);

/** The fields that an alert has in every status. */
export const alertSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  siteId: idSchema,
  siteName: z.string(),
  siteTimeZone: z.string().nullable(),
  sourceEventId: z.string().nullable(),
  sourceEvent: sourceSummarySchema.nullable(),
  kind: alertKindSchema,
  title: z.string(),
  body: z.string(),
  severity: severitySchema,
  status: alertStatusSchema,
  channels: z.array(deliveryTypeSchema),
  /** True when a lead changed the text that was generated from the source event. */
  isEdited: z.boolean(),
  /** The source credit, which the server appends and a lead cannot edit. */
  attribution: z.string(),
  createdAt: timestampSchema,
  editedBy: idSchema.nullable(),
  approvedBy: idSchema.nullable(),
  sentAt: timestampSchema.nullable(),
});
export type Alert = z.infer<typeof alertSchema>;

export const sentAlertSchema = alertSchema.extend({
  sentAt: timestampSchema,
  /** The alert that this one replaced. */
  previousAlertId: idSchema.nullable(),
  /** The sent follow-up that replaced this alert. */
  replacedByAlertId: idSchema.nullable(),
  /** The caller's check-in. */
  checkIn: checkInSchema.nullable(),
});
export type SentAlert = z.infer<typeof sentAlertSchema>;

const sentAlertDetailSchema = sentAlertSchema.extend({
  officialText: officialTextSchema.nullable(),
});
export type SentAlertDetail = z.infer<typeof sentAlertDetailSchema>;

type AlertPhase = 'upcoming' | 'active' | 'ended' | 'replaced';

/** A lead's own message has no end time, and counts as active for this duration. */
export const MANUAL_ALERT_DURATION_MS = 24 * 60 * 60 * 1000;

export function getAlertPhase(
  alert: Pick<SentAlert, 'kind' | 'sentAt' | 'sourceEvent' | 'replacedByAlertId'>,
  now: Date,
): AlertPhase {
  if (alert.replacedByAlertId) return 'replaced';
  if (alert.kind === 'all_clear') return 'ended';
  const endTime = alert.sourceEvent
    ? Date.parse(alert.sourceEvent.endsAt)
    : Date.parse(alert.sentAt) + MANUAL_ALERT_DURATION_MS;
  if (endTime <= now.getTime()) return 'ended';
  const isUpcoming = alert.sourceEvent && Date.parse(alert.sourceEvent.startsAt) > now.getTime();
  return isUpcoming ? 'upcoming' : 'active';
}

export const alertRoutes = {
  listAlerts: {
    method: 'GET',
    path: '/alerts',
    access: 'member',
    summary: "List the sent alerts of the caller's sites, newest first",
    query: pageQuerySchema.extend({ siteId: idSchema.optional() }),
    response: createPageSchema(sentAlertSchema),
  },
  getAlert: {
    method: 'GET',
    path: '/alerts/:id',
    access: 'member',
    summary: 'Get a sent alert with its official text',
    params: idParamsSchema,
    response: sentAlertDetailSchema,
  },
} satisfies RouteTable;
