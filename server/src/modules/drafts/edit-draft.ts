import type { Draft, DraftContent, DraftEdit } from '@frostcall/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Executor } from '../../infrastructure/db/database';
import { alerts, type AlertRow } from '../alerts/schema';
import { recordAuditEvents } from '../audit/record-audit-events';
import type { Caller } from '../auth/caller';
import { lockDraft } from './lock-draft';
import { getDraft } from './select-drafts';

/** Writes `content` to a locked draft and increments its version. Omitted fields keep their value. */
export async function applyContent(
  transaction: Executor,
  caller: Caller,
  draft: AlertRow,
  content: Partial<DraftContent>,
  now: Date,
): Promise<void> {
  const { title = draft.title, body = draft.body, channels = draft.channels } = content;
  const isTextChanged = title !== draft.title || body !== draft.body;
  await transaction
    .update(alerts)
    .set({
      title,
      body,
      channels: [...new Set(channels)],
      version: draft.version + 1,
      ...(isTextChanged && { isEdited: true, editedBy: caller.userId, editedSourceEventId: null }),
    })
    .where(eq(alerts.id, draft.id));
  if (isTextChanged) {
    await recordAuditEvents(transaction, [
      { alertId: draft.id, type: 'edited', actorUserId: caller.userId, createdAt: now },
    ]);
  }
}

export async function editDraft(
  { db, clock, realtime }: Context,
  caller: Caller,
  draftId: string,
  { version, ...content }: DraftEdit,
): Promise<Draft> {
  const editedDraft = await db.transaction(async transaction => {
    const draft = await lockDraft(transaction, caller, draftId, version);
    await applyContent(transaction, caller, draft, content, clock.now());
    return getDraft(transaction, caller, draftId);
  });
  realtime.emitToSiteLeads(editedDraft.siteId, 'draft:updated', {
    draftId,
    siteId: editedDraft.siteId,
  });
  return editedDraft;
}
