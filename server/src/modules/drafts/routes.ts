import type { draftRoutes } from '@frostcall/contract';
import type { Context } from '../../context';
import { createJobHandler, createRecurringJobHandler } from '../../infrastructure/jobs/job';
import type { ServerModule } from '../module';
import { approveDraft } from './approve-draft';
import { changeDraftStatus } from './change-draft-status';
import { createDraft } from './create-draft';
import { editDraft } from './edit-draft';
import { getDraftDetail } from './get-draft-detail';
import { createMatchingJobHandlers } from './matching/job-handlers';
import { listDrafts } from './select-drafts';
import {
  enqueueWaitingEmails,
  WAITING_DRAFT_CHECK_INTERVAL_MS,
} from './waiting-emails/enqueue-waiting-emails';
import { reviewPagePlugin } from './waiting-emails/review-page';
import { sendWaitingEmail, sendWaitingEmailJob } from './waiting-emails/send-waiting-email';

export function createDraftModule(context: Context): ServerModule<typeof draftRoutes> {
  return {
    handlers: {
      listDrafts: ({ caller, query }) => listDrafts(context, caller, query),
      createDraft: ({ caller, body }) => createDraft(context, caller, body),
      getDraft: ({ caller, params }) => getDraftDetail(context, caller, params.id),
      editDraft: ({ caller, params, body }) => editDraft(context, caller, params.id, body),
      approveDraft: ({ caller, params, body }) => approveDraft(context, caller, params.id, body),
      holdDraft: ({ caller, params }) => changeDraftStatus(context, caller, params.id, 'held'),
      releaseDraft: ({ caller, params }) =>
        changeDraftStatus(context, caller, params.id, 'pending'),
      discardDraft: ({ caller, params }) =>
        changeDraftStatus(context, caller, params.id, 'discarded'),
    },
    jobHandlers: [
      ...createMatchingJobHandlers(context),
      createRecurringJobHandler('check-waiting-drafts', WAITING_DRAFT_CHECK_INTERVAL_MS, () =>
        enqueueWaitingEmails(context),
      ),
      createJobHandler(sendWaitingEmailJob, payload => sendWaitingEmail(context, payload)),
    ],
    pagesPlugin: reviewPagePlugin,
  };
}
