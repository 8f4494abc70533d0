import type { draftRoutes } from '@frostcall/contract';
import type { Context } from '../../context';
import type { ServerModule } from '../module';
import { approveDraft } from './approve-draft';
import { changeDraftStatus } from './change-draft-status';
import { editDraft } from './edit-draft';
import { createMatchingJobHandlers } from './matching/job-handlers';
import { listDrafts } from './select-drafts';

export function createDraftModule(context: Context): ServerModule<typeof draftRoutes> {
  return {
    handlers: {
      listDrafts: ({ caller, query }) => listDrafts(context, caller, query),
      editDraft: ({ caller, params, body }) => editDraft(context, caller, params.id, body),
      approveDraft: ({ caller, params, body }) => approveDraft(context, caller, params.id, body),
      holdDraft: ({ caller, params }) => changeDraftStatus(context, caller, params.id, 'held'),
      releaseDraft: ({ caller, params }) =>
        changeDraftStatus(context, caller, params.id, 'pending'),
      discardDraft: ({ caller, params }) =>
        changeDraftStatus(context, caller, params.id, 'discarded'),
    },
    jobHandlers: createMatchingJobHandlers(context),
  };
}
