import type { Draft, NewDraft } from '@frostcall/contract';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { getOnlyRow, getRowOrNotFound } from '../../infrastructure/db/rows';
import { alerts } from '../alerts/schema';
import { recordAuditEvents } from '../audit/record-audit-events';
import { isInScope, type Caller } from '../auth/caller';
import { loadDeliveryTypes } from '../channels/delivery-types';
import { sites } from '../sites/schema';
import { emitDraftEvents } from './matching/apply-draft-changes';
import { getDraft } from './select-drafts';

/** Creates a pending draft from a lead's own message. It needs approval like any other. */
export async function createDraft(
  { db, clock, realtime }: Context,
  caller: Caller,
  values: NewDraft,
): Promise<Draft> {
  const draft = await db.transaction(async transaction => {
    const now = clock.now();
    const siteRows = await transaction
      .select({ id: sites.id })
      .from(sites)
      .where(
        and(
          eq(sites.id, values.siteId),
          isInScope(caller, { orgId: sites.orgId, siteId: sites.id }),
          isNull(sites.archivedAt),
        ),
      )
      // Waits for an archival that is under way, which would miss the new draft.
      .for('share');
    const site = getRowOrNotFound(siteRows, 'Site');
    const getDeliveryTypes = await loadDeliveryTypes(transaction, [site.id]);
    const { id } = getOnlyRow(
      await transaction
        .insert(alerts)
        .values({
          ...values,
          orgId: caller.orgId,
          kind: 'manual',
          channels: getDeliveryTypes(site.id),
          createdAt: now,
        })
        .returning({ id: alerts.id }),
    );
    await recordAuditEvents(transaction, [
      { alertId: id, type: 'drafted', actorUserId: caller.userId, createdAt: now },
    ]);
    return getDraft(transaction, caller, now, id);
  });
  emitDraftEvents(realtime, 'draft:new', [draft]);
  return draft;
}
