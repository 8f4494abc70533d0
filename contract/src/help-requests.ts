import { z } from 'zod';
import { checkInResponseSchema, helpRequestStatusSchema } from './check-in-status';
import { idParamsSchema, idSchema, timestampSchema } from './fields';
import { createPageSchema, pageQuerySchema } from './pagination';
import type { RouteTable } from './route';

/** A help request as the leads who can act on it see it. */
export const helpRequestSchema = z.object({
  id: idSchema,
  alertId: idSchema,
  alertTitle: z.string(),
  siteName: z.string(),
  userId: idSchema,
  displayName: z.string(),
  phone: z.string().nullable(),
  note: z.string().nullable(),
  status: helpRequestStatusSchema,
  /** The time of the member's latest `need_help`. */
  requestedAt: timestampSchema,
  /** The member's current check-in, which can differ from `need_help`. */
  response: checkInResponseSchema.nullable(),
  /** The lead who acknowledged or resolved it. */
  handledBy: idSchema.nullable(),
  leadName: z.string().nullable(),
  handledAt: timestampSchema.nullable(),
});
export type HelpRequest = z.infer<typeof helpRequestSchema>;

export const helpRequestRoutes = {
  listHelpRequests: {
    method: 'GET',
    path: '/help-requests',
    access: 'lead',
    summary: 'List the unresolved help requests that the caller can act on, newest first',
    query: pageQuerySchema,
    response: createPageSchema(helpRequestSchema),
  },
  acknowledgeHelpRequest: {
    method: 'POST',
    path: '/help-requests/:id/acknowledge',
    access: 'lead',
    summary: 'Take an open help request, which stops its repeated notifications',
    params: idParamsSchema,
    response: helpRequestSchema,
  },
  resolveHelpRequest: {
    method: 'POST',
    path: '/help-requests/:id/resolve',
    access: 'lead',
    summary: 'Resolve a help request',
    params: idParamsSchema,
    response: helpRequestSchema,
  },
} satisfies RouteTable;
