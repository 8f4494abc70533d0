import { DRAFT_STATUSES } from '@frostcall/contract';
import { and, inArray, sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../infrastructure/db/conditions';
import type { Executor } from '../../infrastructure/db/database';
import { recordAuditEvents } from '../audit/record-audit-events';
import type { DraftReference } from './draft-events';
import { alerts } from './schema';

/** Locks the drafts that meet `condition`. Every writer locks in id order, which prevents a deadlock. */
export function lockDrafts(
  transaction: Executor,
  condition: SQL | undefined,
): Promise<DraftReference[]> {
  return transaction
    .select({ id: alerts.id, siteId: alerts.siteId })
    .from(alerts)
    .where(and(inArray(alerts.status, DRAFT_STATUSES), condition))
    .orderBy(alerts.id)
    .for('no key update');
}

/** The only function that sets the status `expired`. The caller holds the row lock of each draft. */
export async function expireDrafts(
  transaction: Executor,
  drafts: DraftReference[],
  now: Date,
  actorUserId?: string,
): Promise<void> {
  if (drafts.length === 0) return;
  const draftIds = drafts.map(draft => draft.id);
  await transaction
    .update(alerts)
    .set({ status: 'expired', version: sql`${alerts.version} + 1` })
    .where(isAnyOf(alerts.id, draftIds));
  await recordAuditEvents(
    transaction,
    draftIds.map(alertId => ({ alertId, type: 'expired', actorUserId, createdAt: now })),
  );
}
