import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';
import { membershipSchema } from './memberships';
import type { RouteTable } from './route';

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  phone: z.string().nullable(),
  biometricEnabled: z.boolean(),
  notificationsEnabled: z.boolean(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const organizationSchema = z.object({
  id: idSchema,
  name: z.string(),
  subscriptionActive: z.boolean(),
  publicAlertsEnabled: z.boolean(),
  createdAt: timestampSchema,
});
export type Organization = z.infer<typeof organizationSchema>;

export const accountSchema = z.object({
  user: userSchema,
  membership: membershipSchema,
  organization: organizationSchema,
});
export type Account = z.infer<typeof accountSchema>;

export const accountRoutes = {
  getAccount: {
    method: 'GET',
    path: '/account',
    access: 'member',
    summary: "Get the caller's user, membership and organization",
    response: accountSchema,
  },
} satisfies RouteTable;
