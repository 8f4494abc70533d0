import { z } from 'zod';
import { checkInResponseSchema } from './check-in-status';
import { createTextSchema, idParamsSchema, idSchema, timestampSchema } from './fields';
import { helpRequestSchema } from './help-requests';
import { LIMITS } from './limits';
import { createPageSchema, pageQuerySchema } from './pagination';
import type { RouteTable } from './route';

export const REMINDER_INTERVAL_MINUTES = 10;

const responseFilterSchema = z.enum([...checkInResponseSchema.options, 'no_response']);
export type ResponseFilter = z.infer<typeof responseFilterSchema>;

const responseCountsSchema = z.record(responseFilterSchema, z.int());
export type ResponseCounts = z.infer<typeof responseCountsSchema>;

/** An active member of the alert's site, or a former member who responded. */
const dashboardRowSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  /** Null when the member has no check-in. */
  response: checkInResponseSchema.nullable(),
  note: z.string().nullable(),
  updatedAt: timestampSchema.nullable(),
  /** False after the member was deactivated or moved to another site. */
  isSiteMember: z.boolean(),
  /** When the member's app confirmed the alert. */
  receivedAt: timestampSchema.nullable(),
  emailedAt: timestampSchema.nullable(),
  /** The member's most recent help request for the alert. */
  helpRequest: helpRequestSchema.nullable(),
});
export type DashboardRow = z.infer<typeof dashboardRowSchema>;

const dashboardQuerySchema = pageQuerySchema.extend({
  /** `need_help` also selects members who responded again while their help request is unresolved. */
  response: responseFilterSchema.optional(),
  /** Literal text that the name contains, in any letter case. */
  search: createTextSchema(LIMITS.nameLength).optional(),
});
export type DashboardQuery = z.infer<typeof dashboardQuerySchema>;

const dashboardSchema = createPageSchema(dashboardRowSchema).extend({
  alertTitle: z.string(),
  siteName: z.string(),
  /** Covers the whole alert, whatever the filter and page. */
  counts: responseCountsSchema,
  /** People invited to the site who have not joined. They are in no other count. */
  invitedCount: z.int(),
  /** Null when a reminder can be sent now. */
  nextReminderAt: timestampSchema.nullable(),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

const reminderResultSchema = z.object({
  remindedCount: z.int(),
  /** Members with no response who have turned notifications off, and so get no reminder. */
  mutedCount: z.int(),
});
export type ReminderResult = z.infer<typeof reminderResultSchema>;

export const dashboardRoutes = {
  listCheckIns: {
    method: 'GET',
    path: '/alerts/:id/checkins',
    access: 'lead',
    summary: "List each member's response, with help requests first and the rest by name",
    params: idParamsSchema,
    query: dashboardQuerySchema,
    response: dashboardSchema,
  },
  remindMembers: {
    method: 'POST',
    path: '/alerts/:id/remind',
    access: 'lead',
    summary: 'Notify the members who have not responded',
    params: idParamsSchema,
    response: reminderResultSchema,
  },
} satisfies RouteTable;
