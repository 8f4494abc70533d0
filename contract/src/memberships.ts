import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';
import type { RouteTable } from './route';

export const roleSchema = z.enum(['employee', 'lead']);
export type Role = z.infer<typeof roleSchema>;

export const membershipStatusSchema = z.enum(['invited', 'active', 'deactivated']);
export type MembershipStatus = z.infer<typeof membershipStatusSchema>;

export const membershipSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  /** Null until the invite is accepted. */
  userId: idSchema.nullable(),
  role: roleSchema,
  siteIds: z.array(idSchema),
  status: membershipStatusSchema,
  invitedAt: timestampSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

export const membershipErrorStatuses = {} as const;

export const membershipRoutes = {} satisfies RouteTable;
