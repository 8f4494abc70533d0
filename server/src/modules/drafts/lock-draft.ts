import { ApiError, isDraftStatus } from '@frostcall/contract';
import { and, inArray } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/db/database';
import { alerts } from '../alerts/schema';
import { isInScope, type Caller } from '../auth/caller';
import { getDraftRecord, type DraftRecord } from './select-drafts';

/**
 * Locks distinct alerts until the transaction ends, in id order so that overlapping transactions
 * cannot deadlock. Throws unless all are in the caller's scope.
 */
export async function lockAlerts(
  transaction: Executor,
  caller: Caller,
  alertIds: string[],
): Promise<void> {
  const rows = await transaction
    .select({ id: alerts.id })
    .from(alerts)
    .where(and(inArray(alerts.id, alertIds), isInScope(caller, alerts)))
    .orderBy(alerts.id)
    .for('no key update');
  if (rows.length < alertIds.length) throw new ApiError('not_found', 'Draft not found');
}

/** Locks a draft until the transaction ends. Throws unless it is open and has `expectedVersion`. */
export async function lockDraft(
  transaction: Executor,
  caller: Caller,
  now: Date,
  draftId: string,
  expectedVersion?: number,
): Promise<DraftRecord> {
  await lockAlerts(transaction, caller, [draftId]);
  const draft = await getDraftRecord(transaction, caller, now, draftId);

  if (!isDraftStatus(draft.status)) {
    throw new ApiError('invalid_status', `Draft ${draftId} has status ${draft.status}`);
  }
  if (expectedVersion !== undefined && draft.version !== expectedVersion) {
    throw new ApiError(
      'version_conflict',
      `Draft ${draftId} has version ${draft.version}, not ${expectedVersion}`,
    );
  }
  return draft;
}
