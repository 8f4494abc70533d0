import { buildAlertPush, channelTypeSchema, idSchema } from '@frostcall/contract';
import { and, eq, inArray } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Executor } from '../../infrastructure/db/database';
import { enqueueJob, enqueueJobs, type Job } from '../../infrastructure/jobs/job';
import { alerts, type AlertRow } from '../alerts/schema';
import { findSentAlert } from '../alerts/sent-alerts';
import { recordAuditEvents } from '../audit/record-audit-events';
import { channels } from '../channels/schema';
import { listPushRecipientIds } from '../memberships/site-members';
import { attemptDeliveryJob } from './attempt-delivery';
import { planFallbackEmailsJob } from './fallback-emails';
import { deliveries } from './schema';

export const sendAlertJob: Job<{ alertId: string }> = {
  name: 'send-alert',
  payloadSchema: z.object({ alertId: idSchema }),
  workerPool: 'urgent',
};

/** Creates one delivery, with its job, for each channel of a type that the lead chose. */
async function createDeliveries(transaction: Executor, alert: AlertRow, now: Date): Promise<void> {
  const channelTypes = channelTypeSchema.options.filter(type => alert.channels.includes(type));
  if (channelTypes.length === 0) return;
  const channelRows = await transaction
    .select({ channelId: channels.id, channelType: channels.type })
    .from(channels)
    .where(and(eq(channels.siteId, alert.siteId), inArray(channels.type, channelTypes)))
    .for('key share');
  if (channelRows.length === 0) return;

  const deliveryRows = await transaction
    .insert(deliveries)
    .values(channelRows.map(row => ({ ...row, alertId: alert.id, updatedAt: now })))
    .returning({ id: deliveries.id });
  await enqueueJobs(
    transaction,
    attemptDeliveryJob,
    deliveryRows.map(({ id }) => ({ deliveryId: id, attemptNumber: 1 })),
  );
}

/** The only function that sets the status `sent`. It does nothing unless the alert is approved. */
async function markAlertSent({ db, clock }: Context, alertId: string): Promise<void> {
  await db.transaction(async transaction => {
    const sentAt = clock.now();
    const [alert] = await transaction
      .update(alerts)
      .set({ status: 'sent', sentAt })
      .where(and(eq(alerts.id, alertId), eq(alerts.status, 'approved')))
      .returning();
    if (!alert) return;

    if (alert.previousAlertId) {
      await transaction
        .update(alerts)
        .set({ replacedByAlertId: alertId })
        .where(eq(alerts.id, alert.previousAlertId));
    }
    await recordAuditEvents(transaction, [{ alertId, type: 'sent', createdAt: sentAt }]);
    await createDeliveries(transaction, alert, sentAt);
  });
}

/** Safe to run again after a crash: a device displays each push id once. */
export async function sendAlert(context: Context, alertId: string): Promise<void> {
  const { db, realtime, pushSender } = context;
  await markAlertSent(context, alertId);
  const alert = await findSentAlert(db, alertId);
  if (!alert) return;

  realtime.emitToSiteMembers(alert.siteId, 'alert:sent', alert);
  if (!alert.channels.includes('push')) return;

  await pushSender.send(await listPushRecipientIds(db, alert.siteId), buildAlertPush(alert));
  // Enqueued last, so that its queries do not compete with the broadcast.
  await enqueueJob(db, planFallbackEmailsJob, { alertId }, { jobKey: `fallback:${alertId}` });
}
