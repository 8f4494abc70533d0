import { ApiError, type Draft, type DraftApproval } from '@frostcall/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { enqueueJob } from '../../infrastructure/jobs/job';
import { alerts } from '../alerts/schema';
import { recordAuditEvents } from '../audit/record-audit-events';
import type { Caller } from '../auth/caller';
import { sendAlertJob } from '../delivery/send-alert';
import { applyContent } from './edit-draft';
import { lockDraft } from './lock-draft';
import { getDraft } from './select-drafts';

/** Expiry runs on a timer, so a draft can outlast its hazard by a moment. */
function hasHazardEnded({ kind, sourceEvent }: Draft, now: Date): boolean {
  return kind !== 'all_clear' && sourceEvent !== null && new Date(sourceEvent.endsAt) <= now;
}

/** The only function that sets the status `approved`. */
export async function approveDraft(
  { db, clock, realtime }: Context,
  caller: Caller,
  draftId: string,
  { version, ...content }: DraftApproval,
): Promise<Draft> {
  const approvedDraft = await db.transaction(async transaction => {
    const now = clock.now();
    const draft = await lockDraft(transaction, caller, draftId, version);
    await applyContent(transaction, caller, draft, content, now);
    await transaction
      .update(alerts)
      .set({ status: 'approved', approvedBy: caller.userId, approvedAt: now })
      .where(eq(alerts.id, draftId));
    await recordAuditEvents(transaction, [
      { alertId: draftId, type: 'approved', actorUserId: caller.userId, createdAt: now },
    ]);
    await enqueueJob(transaction, sendAlertJob, { alertId: draftId });

    const result = await getDraft(transaction, caller, draftId);
    if (hasHazardEnded(result, now))
      throw new ApiError('invalid_status', `The hazard of draft ${draftId} has ended`);
    return result;
  });
  realtime.emitToSiteLeads(approvedDraft.siteId, 'draft:updated', {
    draftId,
    siteId: approvedDraft.siteId,
  });
  return approvedDraft;
}
