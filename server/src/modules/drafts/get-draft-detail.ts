import type { DraftDetail, SourceSnapshot } from '@frostcall/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Executor } from '../../infrastructure/db/database';
import { getOnlyRow } from '../../infrastructure/db/rows';
import { alertColumns } from '../alerts/alert-columns';
import type { Caller } from '../auth/caller';
import { loadDeliveryTypes } from '../channels/delivery-types';
import { getOfficialText } from '../weather/official-text';
import { sourceEvents } from '../weather/schema';
import { createMemberCounter, listMemberGroups } from './member-groups';
import { listRelatedDrafts } from './related-drafts';
import { getDraftRecord } from './select-drafts';

async function getSourceSnapshot(
  executor: Executor,
  sourceEventId: string | null,
): Promise<SourceSnapshot | null> {
  const officialText = await getOfficialText(executor, sourceEventId);
  if (!sourceEventId || !officialText) return null;
  const row = getOnlyRow(
    await executor
      .select(alertColumns.sourceEvent)
      .from(sourceEvents)
      .where(eq(sourceEvents.id, sourceEventId)),
  );
  return {
    officialText,
    sourceEvent: { ...row, startsAt: row.startsAt.toISOString(), endsAt: row.endsAt.toISOString() },
  };
}

export async function getDraftDetail(
  { db, clock }: Context,
  caller: Caller,
  draftId: string,
): Promise<DraftDetail> {
  const now = clock.now();
  const draft = await getDraftRecord(db, caller, now, draftId);
  const relatedDrafts = await listRelatedDrafts(db, caller, now, draft);
  const siteIds = [draft, ...relatedDrafts].map(({ siteId }) => siteId);
  const [memberGroups, getDeliveryTypes, officialText, editedSource] = await Promise.all([
    listMemberGroups(db, siteIds),
    loadDeliveryTypes(db, siteIds),
    getOfficialText(db, draft.sourceEventId),
    getSourceSnapshot(db, draft.editedSourceEventId),
  ]);
  const addMemberCount = createMemberCounter(memberGroups);

  return {
    ...addMemberCount(draft),
    officialText,
    editedSource,
    availableChannels: getDeliveryTypes(draft.siteId),
    relatedDrafts: relatedDrafts.map(relatedDraft => ({
      ...addMemberCount(relatedDraft),
      availableChannels: getDeliveryTypes(relatedDraft.siteId),
    })),
    memberGroups,
  };
}
