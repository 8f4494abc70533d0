import {
  ApiError,
  getSiteChannels,
  type DeliveryType,
  type Draft,
  type DraftApproval,
} from '@frostcall/contract';
import { inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Executor } from '../../infrastructure/db/database';
import { enqueueJobs } from '../../infrastructure/jobs/job';
import { emitDraftEvents } from '../alerts/draft-events';
import { alerts } from '../alerts/schema';
import { recordAuditEvents } from '../audit/record-audit-events';
import type { Caller } from '../auth/caller';
import { loadDeliveryTypes } from '../channels/delivery-types';
import { sendAlertJob } from '../delivery/send-alert';
import { applyText } from './edit-draft';
import { lockAlerts, lockDraft } from './lock-draft';
import { listRelatedDrafts } from './related-drafts';
import { getDraft, type DraftRecord } from './select-drafts';

type VersionedDraft = Pick<Draft, 'id' | 'version'>;

const getIds = (drafts: VersionedDraft[]): string[] => drafts.map(draft => draft.id);

/** Returns the locked drafts of `references`. Throws unless each is related to `draft` and unchanged. */
async function getAdditionalDrafts(
  transaction: Executor,
  caller: Caller,
  now: Date,
  draft: DraftRecord,
  references: VersionedDraft[],
): Promise<DraftRecord[]> {
  const relatedDrafts = await listRelatedDrafts(
    transaction,
    caller,
    now,
    draft,
    getIds(references),
  );
  return references.map(({ id, version }) => {
    const relatedDraft = relatedDrafts.find(candidate => candidate.id === id);
    if (relatedDraft?.version === version) return relatedDraft;
    throw new ApiError(
      'version_conflict',
      `Draft ${id} is not an unedited pending draft with version ${version} from the source event of draft ${draft.id}`,
    );
  });
}

/** Gives `targetDrafts` the text of `draft`, and with it the same attribution. */
async function copyText(
  transaction: Executor,
  caller: Caller,
  now: Date,
  { id, title, body, isEdited, editedBy }: DraftRecord,
  targetDrafts: DraftRecord[],
): Promise<void> {
  await transaction
    .update(alerts)
    .set({ title, body, isEdited, editedBy })
    .where(inArray(alerts.id, getIds(targetDrafts)));
  if (!isEdited) return;
  await recordAuditEvents(
    transaction,
    targetDrafts.map(targetDraft => ({
      alertId: targetDraft.id,
      type: 'edited',
      actorUserId: caller.userId,
      details: { copiedFromAlertId: id },
      createdAt: now,
    })),
  );
}

/** Limits each draft's channels to those that its site has. Throws if that leaves a draft with none. */
async function applyChannels(
  transaction: Executor,
  drafts: DraftRecord[],
  chosenChannels: DeliveryType[] | undefined,
): Promise<void> {
  const getDeliveryTypes = await loadDeliveryTypes(
    transaction,
    drafts.map(draft => draft.siteId),
  );
  const rows = drafts.map(({ id, siteId, channels: savedChannels }) => {
    const requestedChannels = chosenChannels ?? savedChannels;
    const channels = getSiteChannels(requestedChannels, getDeliveryTypes(siteId));
    if (channels.length > 0) return { id, channels };
    throw new ApiError(
      'no_available_channel',
      `Site ${siteId} has none of the channels ${requestedChannels.join(', ')}`,
    );
  });
  await transaction
    .update(alerts)
    .set({ channels: sql`chosen.channels` })
    .from(
      sql`jsonb_to_recordset(${JSON.stringify(rows)}::jsonb) as chosen(id uuid, channels text[])`,
    )
    .where(sql`${alerts.id} = chosen.id`);
}

/** The only function that sets the status `approved`. It approves all of the drafts, or none. */
export async function approveDraft(
  { db, clock, realtime }: Context,
  caller: Caller,
  draftId: string,
  { version, channels, additionalDrafts: references = [], ...text }: DraftApproval,
): Promise<Draft> {
  const draftIds = [draftId, ...getIds(references)];
  if (new Set(draftIds).size < draftIds.length) {
    throw new ApiError(
      'invalid_request',
      'body.additionalDrafts: a draft id occurs more than once',
    );
  }

  const { approvedDraft, additionalDrafts } = await db.transaction(async transaction => {
    await lockAlerts(transaction, caller, draftIds);
    const now = clock.now();
    const draft = await lockDraft(transaction, caller, now, draftId, version);
    const additionalDrafts = await getAdditionalDrafts(transaction, caller, now, draft, references);

    const editedDraft = await applyText(transaction, caller, now, draft, text);
    await copyText(transaction, caller, now, editedDraft, additionalDrafts);
    await applyChannels(transaction, [draft, ...additionalDrafts], channels);
    await transaction
      .update(alerts)
      .set({
        status: 'approved',
        approvedBy: caller.userId,
        approvedAt: now,
        version: sql`${alerts.version} + 1`,
      })
      .where(inArray(alerts.id, draftIds));
    await recordAuditEvents(
      transaction,
      draftIds.map(alertId => ({
        alertId,
        type: 'approved',
        actorUserId: caller.userId,
        createdAt: now,
      })),
    );
    await enqueueJobs(
      transaction,
      sendAlertJob,
      draftIds.map(alertId => ({ alertId })),
    );
    return { approvedDraft: await getDraft(transaction, caller, now, draftId), additionalDrafts };
  });

  emitDraftEvents(realtime, 'draft:updated', [approvedDraft, ...additionalDrafts]);
  return approvedDraft;
}
