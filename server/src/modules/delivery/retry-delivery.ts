import type { Delivery } from '@frostcall/contract';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { enqueueJob } from '../../infrastructure/jobs/job';
import { recordAuditEvents } from '../audit/record-audit-events';
import type { Caller } from '../auth/caller';
import { attemptDeliveryJob } from './attempt-delivery';
import { deliveries } from './schema';
import { getDelivery } from './select-deliveries';

/** Two leads who retry at once start one round of attempts. */
export async function retryDelivery(
  { db, clock, realtime }: Context,
  caller: Caller,
  deliveryId: string,
): Promise<Delivery> {
  const { alertId, siteId, channelType } = await getDelivery(db, caller, deliveryId);
  const delivery = await db.transaction(async transaction => {
    const now = clock.now();
    const [restartedRow] = await transaction
      .update(deliveries)
      .set({ status: 'pending', failureCause: null, failedAddresses: [], updatedAt: now })
      .where(and(eq(deliveries.id, deliveryId), eq(deliveries.status, 'failed')))
      .returning();

    if (restartedRow) {
      const attemptNumber = restartedRow.attemptCount + 1;
      await enqueueJob(transaction, attemptDeliveryJob, { deliveryId, attemptNumber });
      await recordAuditEvents(transaction, [
        {
          alertId,
          type: 'delivery_retried',
          actorUserId: caller.userId,
          details: { deliveryId, channelType },
          createdAt: now,
        },
      ]);
    }
    return getDelivery(transaction, caller, deliveryId);
  });
  realtime.emitToSiteLeads(siteId, 'delivery:updated', { alertId });
  return delivery;
}
