import { z } from 'zod';
import { createTextSchema, emailSchema, idParamsSchema, idSchema, timestampSchema } from './fields';
import { LIMITS } from './limits';
import { createPageSchema, pageQuerySchema } from './pagination';
import { importErrorStatuses, importRoutes } from './people-import';
import { roleSchema } from './role';
import type { Route, RouteTable } from './route';

export * from './people-import';
export * from './role';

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

/** A membership as a lead sees it. `siteIds` omits archived sites. */
const personSchema = membershipSchema.extend({
  email: z.string(),
  /** Null until the invite is accepted. */
  displayName: z.string().nullable(),
  /** Null unless `status` is `invited`. */
  inviteExpiresAt: timestampSchema.nullable(),
});
export type Person = z.infer<typeof personSchema>;

const peopleFilterSchema = z.object({
  /** Literal text that the name or the email address contains, in any letter case. */
  search: createTextSchema(LIMITS.emailLength).optional(),
  role: roleSchema.optional(),
  status: membershipStatusSchema.optional(),
});
export type PeopleFilter = z.infer<typeof peopleFilterSchema>;

const peoplePageSchema = createPageSchema(personSchema).extend({
  /** The number of people who match the filter, on all pages. */
  totalCount: z.int(),
});
export type PeoplePage = z.infer<typeof peoplePageSchema>;

const siteIdsSchema = z.array(idSchema);

export const personInviteSchema = z.object({
  email: emailSchema,
  role: roleSchema,
  siteIds: siteIdsSchema.min(1),
});
export type PersonInvite = z.infer<typeof personInviteSchema>;

/** An omitted field keeps its value, and so does every site that the caller does not hold. */
const personChangeSchema = z
  .object({ role: roleSchema, siteIds: siteIdsSchema, status: membershipStatusSchema })
  .partial();
export type PersonChange = z.infer<typeof personChangeSchema>;

/** Counts over the caller's sites, for the Manage tab and the set-up checklist. */
const setupStatusSchema = z.object({
  siteCount: z.int(),
  /** Active and invited people, the caller included. */
  personCount: z.int(),
  invitedCount: z.int(),
  channelCount: z.int(),
  /** Channels whose latest test succeeded. */
  testedChannelCount: z.int(),
  hasSentAlert: z.boolean(),
});
export type SetupStatus = z.infer<typeof setupStatusSchema>;

export const membershipErrorStatuses = {
  sites_not_held: 403,
  last_lead: 409,
  active_elsewhere: 409,
  invite_not_pending: 409,
  ...importErrorStatuses,
} as const;

const personAction = { access: 'lead', params: idParamsSchema } satisfies Partial<Route>;

export const membershipRoutes = {
  listPeople: {
    method: 'GET',
    path: '/people',
    access: 'lead',
    summary: "List the people at the caller's sites, and those with no site, by name",
    query: pageQuerySchema.extend(peopleFilterSchema.shape),
    response: peoplePageSchema,
  },
  getPerson: {
    ...personAction,
    method: 'GET',
    path: '/people/:id',
    summary: 'Get one person',
    response: personSchema,
  },
  invitePerson: {
    method: 'POST',
    path: '/people',
    access: 'lead',
    summary: 'Invite a person by email. For an existing member, add the sites',
    body: personInviteSchema,
    response: personSchema,
  },
  updatePerson: {
    ...personAction,
    method: 'PUT',
    path: '/people/:id',
    summary: "Change a person's role, sites or status",
    body: personChangeSchema,
    response: personSchema,
  },
  resendInvite: {
    ...personAction,
    method: 'POST',
    path: '/people/:id/resend-invite',
    summary: 'Email a new invite link, which replaces the earlier one',
    response: personSchema,
  },
  revokeInvite: {
    ...personAction,
    method: 'DELETE',
    path: '/people/:id',
    summary: 'Revoke an invite that was never accepted, and remove the person',
  },
  ...importRoutes,
  getSetupStatus: {
    method: 'GET',
    path: '/setup-status',
    access: 'lead',
    summary: "Count the caller's sites, people and channels",
    response: setupStatusSchema,
  },
} satisfies RouteTable;
