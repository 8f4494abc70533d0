import { z } from 'zod';
import { alertSchema } from './alerts';
import { deliveryTypeSchema } from './channels';
import { createTextSchema, idParamsSchema, idSchema, timestampSchema } from './fields';
import { LIMITS } from './limits';
import { createPageSchema, pageQuerySchema } from './pagination';
import type { Route, RouteTable } from './route';
import { matchReasonSchema, updateReasonSchema } from './weather';

const versionSchema = z.int32().min(1);

/** An alert as its leads see it. Routes that change a draft return it with its new status. */
export const draftSchema = alertSchema.extend({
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

export const draftContentSchema = z.object({
  title: createTextSchema(LIMITS.alertTitleLength).min(1),
  body: createTextSchema(LIMITS.alertBodyLength).min(1),
  channels: z.array(deliveryTypeSchema).min(1).max(deliveryTypeSchema.options.length),
});
export type DraftContent = z.infer<typeof draftContentSchema>;

export const draftEditSchema = draftContentSchema.extend({ version: versionSchema });
export type DraftEdit = z.infer<typeof draftEditSchema>;

export const draftApprovalSchema = draftContentSchema.partial().extend({ version: versionSchema });
export type DraftApproval = z.infer<typeof draftApprovalSchema>;

export const draftErrorStatuses = { version_conflict: 409, invalid_status: 409 } as const;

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
    summary: 'Approve a draft for delivery',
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
