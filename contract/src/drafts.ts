import { z } from 'zod';
import { alertSchema } from './alerts';
import { deliveryTypeSchema, type DeliveryType } from './channels';
import { createTextSchema, idParamsSchema, idSchema, timestampSchema } from './fields';
import { LIMITS } from './limits';
import { createPageSchema, pageQuerySchema } from './pagination';
import type { Route, RouteTable } from './route';
import { ratedSeveritySchema } from './severity';
import {
  matchReasonSchema,
  officialTextSchema,
  sourceSummarySchema,
  updateReasonSchema,
} from './weather';

/** The most drafts that one approval can include beside the reviewed draft. */
export const MAX_ADDITIONAL_DRAFT_COUNT = 200;

const versionSchema = z.int32().min(1);

/** An alert as its leads see it. Routes that change a draft return it with its new status. */
const draftSchema = alertSchema.extend({
  version: versionSchema,
  /** The number of active members at the site. */
  memberCount: z.int(),
  matchReason: matchReasonSchema.nullable(),
  /** Why a draft of kind `update` was created. */
  updateReasons: z.array(updateReasonSchema),
  /** The event that this draft's event replaces, such as the watch before a warning. */
  replacedEvent: z.string().nullable(),
  /** Set while the source's feed omits the hazard without having ended it. */
  unlistedAt: timestampSchema.nullable(),
});
export type Draft = z.infer<typeof draftSchema>;

/** Another site's unedited pending draft from the same source event. */
const relatedDraftSchema = draftSchema
  .pick({
    id: true,
    version: true,
    siteId: true,
    siteName: true,
    memberCount: true,
    matchReason: true,
  })
  .extend({ availableChannels: z.array(deliveryTypeSchema) });
export type RelatedDraft = z.infer<typeof relatedDraftSchema>;

/** Active members who belong to the same sites. Each member is in exactly one group. */
const memberGroupSchema = z.object({ siteIds: z.array(idSchema), memberCount: z.int() });
export type MemberGroup = z.infer<typeof memberGroupSchema>;

const sourceSnapshotSchema = z.object({
  sourceEvent: sourceSummarySchema,
  officialText: officialTextSchema,
});
export type SourceSnapshot = z.infer<typeof sourceSnapshotSchema>;

const draftDetailSchema = draftSchema.extend({
  officialText: officialTextSchema.nullable(),
  /** The source event that a lead's edit was based on, once a newer one has replaced it. */
  editedSource: sourceSnapshotSchema.nullable(),
  /** Push, and the types of the site's channels. */
  availableChannels: z.array(deliveryTypeSchema),
  /** The drafts that an approval accepts as `additionalDrafts`, by site name. */
  relatedDrafts: z.array(relatedDraftSchema),
  /** The members of this draft's site and of the related drafts' sites. */
  memberGroups: z.array(memberGroupSchema),
});
export type DraftDetail = z.infer<typeof draftDetailSchema>;

/** Counts the members of `siteIds`. A member of several of those sites counts once. */
export function countMembers(memberGroups: MemberGroup[], siteIds: string[]): number {
  const siteIdSet = new Set(siteIds);
  return memberGroups
    .filter(group => group.siteIds.some(siteId => siteIdSet.has(siteId)))
    .reduce((total, group) => total + group.memberCount, 0);
}

/** The delivery types that a site gets: those of `chosenChannels` that it has. */
export function getSiteChannels(
  chosenChannels: DeliveryType[],
  availableChannels: DeliveryType[],
): DeliveryType[] {
  return availableChannels.filter(type => chosenChannels.includes(type));
}

const draftTextSchema = z.object({
  title: createTextSchema(LIMITS.alertTitleLength)
    .min(1)
    .overwrite(title => title.replace(/[\r\n]+/g, ' ')),
  body: createTextSchema(LIMITS.alertBodyLength).min(1),
});
export type DraftText = z.infer<typeof draftTextSchema>;

export const newDraftSchema = draftTextSchema.extend({
  siteId: idSchema,
  severity: ratedSeveritySchema,
});
export type NewDraft = z.infer<typeof newDraftSchema>;

export const draftContentSchema = draftTextSchema.extend({
  channels: z.array(deliveryTypeSchema).min(1).max(deliveryTypeSchema.options.length),
});
export type DraftContent = z.infer<typeof draftContentSchema>;

const draftEditSchema = draftContentSchema.extend({ version: versionSchema });
export type DraftEdit = z.infer<typeof draftEditSchema>;

/**
 * Every draft of an approval gets the reviewed draft's text, and those of `channels` that its site
 * has. Without `channels`, each draft keeps its own.
 */
const draftApprovalSchema = draftContentSchema.partial().extend({
  version: versionSchema,
  additionalDrafts: z
    .array(z.object({ id: idSchema, version: versionSchema }))
    .max(MAX_ADDITIONAL_DRAFT_COUNT)
    .optional(),
});
export type DraftApproval = z.infer<typeof draftApprovalSchema>;

export const draftErrorStatuses = {
  version_conflict: 409,
  invalid_status: 409,
  no_available_channel: 409,
} as const;

const draftAction = {
  method: 'POST',
  access: 'lead',
  params: idParamsSchema,
  response: draftSchema,
} satisfies Partial<Route>;

export const draftRoutes = {
  listDrafts: {
    method: 'GET',
    path: '/drafts',
    access: 'lead',
    summary: "List the pending and held drafts of the caller's sites, newest first",
    query: pageQuerySchema.extend({ siteId: idSchema.optional() }),
    response: createPageSchema(draftSchema),
  },
  createDraft: {
    method: 'POST',
    path: '/drafts',
    access: 'lead',
    summary: "Create a pending draft from a lead's own message",
    body: newDraftSchema,
    response: draftSchema,
  },
  getDraft: {
    method: 'GET',
    path: '/drafts/:id',
    access: 'lead',
    summary: 'Get a draft in its current status, with what a lead needs to review it',
    params: idParamsSchema,
    response: draftDetailSchema,
  },
  editDraft: {
    ...draftAction,
    method: 'PUT',
    path: '/drafts/:id',
    summary: "Save a draft's text and channels",
    body: draftEditSchema,
  },
  approveDraft: {
    ...draftAction,
    path: '/drafts/:id/approve',
    summary: 'Approve a draft for delivery, and any additional drafts in the same transaction',
    body: draftApprovalSchema,
  },
  holdDraft: { ...draftAction, path: '/drafts/:id/hold', summary: 'Hold a pending draft' },
  releaseDraft: {
    ...draftAction,
    path: '/drafts/:id/release',
    summary: 'Return a held draft to pending',
  },
  discardDraft: {
    ...draftAction,
    path: '/drafts/:id/discard',
    summary: 'Discard a draft permanently',
  },
} satisfies RouteTable;
