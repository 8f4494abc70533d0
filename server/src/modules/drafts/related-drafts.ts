import { MAX_ADDITIONAL_DRAFT_COUNT, isDraftStatus } from '@frostcall/contract';
import { and, eq, inArray, ne } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/db/database';
import { alerts } from '../alerts/schema';
import type { Caller } from '../auth/caller';
import { isOpenDraft, selectDrafts, type DraftRecord } from './select-drafts';

/**
 * Lists the drafts that can be approved together with `draft`: unedited, pending and from the same
 * source event. With `draftIds`, lists only those among them.
 */
export async function listRelatedDrafts(
  executor: Executor,
  caller: Caller,
  now: Date,
  draft: DraftRecord,
  draftIds?: string[],
): Promise<DraftRecord[]> {
  if (!draft.sourceEventId || !isDraftStatus(draft.status)) return [];
  const condition = and(
    isOpenDraft(now),
    eq(alerts.sourceEventId, draft.sourceEventId),
    eq(alerts.status, 'pending'),
    eq(alerts.isEdited, false),
    ne(alerts.id, draft.id),
    // The text of an all-clear must never go to a site that is being warned, nor the reverse.
    draft.kind === 'all_clear' ? eq(alerts.kind, 'all_clear') : ne(alerts.kind, 'all_clear'),
    draftIds && inArray(alerts.id, draftIds),
  );
  const drafts = await selectDrafts(executor, caller, now, condition, MAX_ADDITIONAL_DRAFT_COUNT);
  return drafts.sort((first, second) =>
    first.siteName.localeCompare(second.siteName, 'en', { numeric: true }),
  );
}
