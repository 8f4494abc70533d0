import { ApiError, canTransition, type Draft } from '@frostcall/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { emitDraftEvents } from '../alerts/draft-events';
import { alerts } from '../alerts/schema';
import { recordAuditEvents } from '../audit/record-audit-events';
import type { Caller } from '../auth/caller';
import { lockDraft } from './lock-draft';
import { getDraft } from './select-drafts';

const AUDIT_EVENT_TYPES = { held: 'held', pending: 'released', discarded: 'discarded' } as const;

/** Holds, releases or discards a draft. */
export async function changeDraftStatus(
  { db, clock, realtime }: Context,
  caller: Caller,
  draftId: string,
  status: keyof typeof AUDIT_EVENT_TYPES,
): Promise<Draft> {
  const changedDraft = await db.transaction(async transaction => {
    const now = clock.now();
    const draft = await lockDraft(transaction, caller, now, draftId);
    if (!canTransition(draft.status, status)) {
      throw new ApiError(
        'invalid_status',
        `Draft ${draftId} cannot change from ${draft.status} to ${status}`,
      );
    }
    await transaction
      .update(alerts)
      .set({ status, version: draft.version + 1 })
      .where(eq(alerts.id, draftId));
    await recordAuditEvents(transaction, [
      {
        alertId: draftId,
        type: AUDIT_EVENT_TYPES[status],
        actorUserId: caller.userId,
        createdAt: now,
      },
    ]);
    return getDraft(transaction, caller, now, draftId);
  });
  emitDraftEvents(realtime, 'draft:updated', [changedDraft]);
  return changedDraft;
}
