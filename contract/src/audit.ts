import { z } from 'zod';
import { deliveryTypeSchema } from './channels';
import { checkInResponseSchema } from './check-in-status';
import { idParamsSchema, timestampSchema } from './fields';
import { createPageSchema, pageQuerySchema } from './pagination';
import type { RouteTable } from './route';

export const auditCategorySchema = z.enum(['alert', 'response', 'help']);
export type AuditCategory = z.infer<typeof auditCategorySchema>;

export const AUDIT_TYPES_BY_CATEGORY = {
  alert: [
    'drafted',
    'refreshed',
    'edited',
    'held',
    'released',
    'discarded',
    'expired',
    'approved',
    'sent',
    'delivered',
    'delivery_failed',
    'delivery_retried',
    'reminded',
  ],
  response: ['responded'],
  help: ['help_requested', 'help_acknowledged', 'help_resolved'],
} as const satisfies Record<AuditCategory, readonly string[]>;

export const auditEventTypeSchema = z.enum(Object.values(AUDIT_TYPES_BY_CATEGORY).flat());
export type AuditEventType = z.infer<typeof auditEventTypeSchema>;

/** `displayName` is null once the account has been deleted. */
const auditUserSchema = z.object({ displayName: z.string().nullable() });
export type AuditUser = z.infer<typeof auditUserSchema>;

export const auditDetailsSchema = z.object({
  response: checkInResponseSchema.optional(),
  /** The time of a response as the device reported it, before clamping. */
  deviceTime: timestampSchema.optional(),
  channelType: deliveryTypeSchema.optional(),
  recipientCount: z.int().optional(),
  /** Set on a `help_resolved` event that neither a lead nor the member's `safe` caused. */
  resolution: z.literal('account_deleted').optional(),
});

const auditEventSchema = z.object({
  id: z.int(),
  type: auditEventTypeSchema,
  /** Null for the server's own actions. */
  actor: auditUserSchema.nullable(),
  /** The member whose help request a lead handled. */
  subject: auditUserSchema.nullable(),
  details: auditDetailsSchema,
  /** The server's time. */
  createdAt: timestampSchema,
});
export type AuditEvent = z.infer<typeof auditEventSchema>;

const auditQuerySchema = pageQuerySchema.extend({
  category: auditCategorySchema.optional(),
});
export type AuditQuery = z.infer<typeof auditQuerySchema>;

export const auditRoutes = {
  listAuditEvents: {
    method: 'GET',
    path: '/alerts/:id/audit-events',
    access: 'lead',
    summary: "List a sent alert's audit log, oldest first",
    params: idParamsSchema,
    query: auditQuerySchema,
    response: createPageSchema(auditEventSchema),
  },
  exportAlertRecord: {
    method: 'GET',
    path: '/alerts/:id/export',
    access: 'lead',
    summary: "Export each member's response and the audit log as CSV",
    params: idParamsSchema,
    response: z.string(),
    responseMediaType: 'text/csv; charset=utf-8',
  },
} satisfies RouteTable;
