import type { Draft, DraftEdit, DraftText } from '@frostcall/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Executor } from '../../infrastructure/db/database';
import { emitDraftEvents } from '../alerts/draft-events';
import { alerts } from '../alerts/schema';
import { recordAuditEvents } from '../audit/record-audit-events';
import type { Caller } from '../auth/caller';
import { lockDraft } from './lock-draft';
import { getDraft, type DraftRecord } from './select-drafts';

/** Writes `text` to a locked draft as the caller's edit, unless it equals the stored text. */
export async function applyText(
  transaction: Executor,
  caller: Caller,
  now: Date,
  draft: DraftRecord,
  { title = draft.title, body = draft.body }: Partial<DraftText>,
): Promise<DraftRecord> {
  if (title === draft.title && body === draft.body) return draft;
  const values = {
    title,
    body,
    isEdited: true,
    editedBy: caller.userId,
    editedSourceEventId: null,
  };
  await transaction.update(alerts).set(values).where(eq(alerts.id, draft.id));
  await recordAuditEvents(transaction, [
    { alertId: draft.id, type: 'edited', actorUserId: caller.userId, createdAt: now },
  ]);
  return { ...draft, ...values };
}

export async function editDraft(
  { db, clock, realtime }: Context,
  caller: Caller,
  draftId: string,
  { version, channels, ...text }: DraftEdit,
): Promise<Draft> {
  const editedDraft = await db.transaction(async transaction => {
    const now = clock.now();
    const draft = await lockDraft(transaction, caller, now, draftId, version);
    await applyText(transaction, caller, now, draft, text);
    await transaction
      .update(alerts)
      .set({ channels: [...new Set(channels)], version: version + 1 })
      .where(eq(alerts.id, draftId));
    return getDraft(transaction, caller, now, draftId);
  });
  emitDraftEvents(realtime, 'draft:updated', [editedDraft]);
  return editedDraft;
}
