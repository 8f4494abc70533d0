import { z } from 'zod';
import { auditRoutes } from './audit';
import { checkInResponseSchema, helpRequestStatusSchema } from './check-in-status';
import { dashboardRoutes } from './dashboard';
import { createTextSchema, idParamsSchema, idSchema, timestampSchema } from './fields';
import { helpRequestRoutes } from './help-requests';
import { LIMITS } from './limits';
import type { RouteTable } from './route';

export * from './audit';
export * from './check-in-status';
export * from './dashboard';
export * from './help-requests';

/** A help request as the member who opened it sees it. */
const ownHelpRequestSchema = z.object({
  status: helpRequestStatusSchema,
  /** The lead who acknowledged or resolved it. */
  leadName: z.string().nullable(),
  /** False when the organization had no other active lead to notify. */
  hasRecipients: z.boolean(),
});
export type OwnHelpRequest = z.infer<typeof ownHelpRequestSchema>;

export const checkInSchema = z.object({
  /** `<alertId>_<userId>` */
  id: z.string(),
  alertId: idSchema,
  userId: idSchema,
  response: checkInResponseSchema,
  note: z.string().nullable(),
  updatedAt: timestampSchema,
  /** The member's most recent help request for the alert. */
  helpRequest: ownHelpRequestSchema.nullable(),
});
export type CheckIn = z.infer<typeof checkInSchema>;

export const MAX_SUPERSEDED_REQUEST_IDS = 20;

export const checkInInputSchema = z.object({
  /** Identifies one tap. The server ignores a repeat. */
  requestId: idSchema,
  response: checkInResponseSchema,
  note: createTextSchema(LIMITS.checkInNoteLength).nullish(),
  /** The device's time of the tap. */
  updatedAt: timestampSchema,
  /** Earlier taps that the device stopped retrying. One that still arrives is only logged. */
  supersededRequestIds: z.array(idSchema).max(MAX_SUPERSEDED_REQUEST_IDS).optional(),
});
export type CheckInInput = z.infer<typeof checkInInputSchema>;

export const checkInErrorStatuses = { reminder_too_soon: 429 } as const;

export const checkInRoutes = {
  ...auditRoutes,
  ...dashboardRoutes,
  ...helpRequestRoutes,
  getCheckIn: {
    method: 'GET',
    path: '/alerts/:id/checkin',
    access: 'member',
    summary: "Get the caller's response to an alert, or null when there is none",
    params: idParamsSchema,
    response: checkInSchema.nullable(),
  },
  putCheckIn: {
    method: 'PUT',
    path: '/alerts/:id/checkin',
    access: 'member',
    summary: "Record the caller's response to an alert",
    params: idParamsSchema,
    body: checkInInputSchema,
    response: checkInSchema,
  },
} satisfies RouteTable;
