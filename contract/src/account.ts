import { z } from 'zod';
import { createTextSchema, idSchema, nameSchema, timestampSchema } from './fields';
import { membershipSchema } from './memberships';
import type { RouteTable } from './route';

const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  phone: z.string().nullable(),
  biometricEnabled: z.boolean(),
  notificationsEnabled: z.boolean(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

const organizationSchema = z.object({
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

/** 7 to 15 digits, with an optional leading plus and the usual separators. */
const PHONE_PATTERN = /^\+?[ ().-]*(\d[ ().-]*){7,15}$/;

export const profileSchema = z.object({
  displayName: nameSchema,
  /** An empty string or null removes the number. */
  phone: createTextSchema(30)
    .refine(phone => phone === '' || PHONE_PATTERN.test(phone))
    .nullable()
    .transform(phone => phone || null),
});

const accountUpdateSchema = profileSchema
  .extend({
    biometricEnabled: z.boolean(),
    notificationsEnabled: z.boolean(),
    pushToken: createTextSchema(4096).min(1).nullable(),
  })
  .partial();
export type AccountUpdate = z.infer<typeof accountUpdateSchema>;

export const DELETE_CONFIRMATION = 'DELETE';

const solelyLedSitesSchema = z.object({
  sites: z.array(z.object({ id: idSchema, name: z.string() })),
});
export type SolelyLedSites = z.infer<typeof solelyLedSitesSchema>;

export const accountRoutes = {
  getAccount: {
    method: 'GET',
    path: '/account',
    access: 'member',
    summary: "Get the caller's user, membership and organization",
    response: accountSchema,
  },
  updateAccount: {
    method: 'PUT',
    path: '/account',
    access: 'member',
    summary: "Change the given fields of the caller's user",
    body: accountUpdateSchema,
    response: accountSchema,
  },
  listSolelyLedSites: {
    method: 'GET',
    path: '/account/solely-led-sites',
    access: 'member',
    summary: 'List the sites that have no active lead other than the caller',
    response: solelyLedSitesSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/account',
    access: 'member',
    summary: "Delete the caller's user and personal data",
    body: z.object({ confirmation: z.literal(DELETE_CONFIRMATION) }),
  },
} satisfies RouteTable;
