import type { Draft, NewDraft } from '@frostcall/contract';
import type { Context } from '../../context';
import { getOnlyRow } from '../../infrastructure/db/rows';
import { emitDraftEvents } from '../alerts/draft-events';
import { alerts } from '../alerts/schema';
import { recordAuditEvents } from '../audit/record-audit-events';
import { type Caller } from '../auth/caller';
import { loadDeliveryTypes } from '../channels/delivery-types';
import { lockSite } from '../sites/select-site';
import { getDraft } from './select-drafts';

/** Creates a pending draft from a lead's own message. It needs approval like any other. */
export async function createDraft(
  { db, clock, realtime }: Context,
  caller: Caller,
  values: NewDraft,
): Promise<Draft> {
  const draft = await db.transaction(async transaction => {
    const now = clock.now();
    const site = await lockSite(transaction, caller, values.siteId);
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
