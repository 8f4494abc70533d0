import { ApiError, isDraftStatus } from '@frostcall/contract';
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/db/database';
import { getRowOrNotFound } from '../../infrastructure/db/rows';
import { alerts, type AlertRow } from '../alerts/schema';
import { isInScope, type Caller } from '../auth/caller';

/** Locks a draft until the transaction ends. Throws unless it is open and has `expectedVersion`. */
export async function lockDraft(
  transaction: Executor,
  caller: Caller,
  draftId: string,
  expectedVersion?: number,
): Promise<AlertRow> {
  const rows = await transaction
    .select()
    .from(alerts)
    .where(and(eq(alerts.id, draftId), isInScope(caller, alerts)))
    .for('update');
  const draft = getRowOrNotFound(rows, 'Draft');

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
