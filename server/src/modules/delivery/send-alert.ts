import { idSchema } from '@frostcall/contract';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Job } from '../../infrastructure/jobs/job';
import { alerts } from '../alerts/schema';
import { findSentAlert } from '../alerts/sent-alerts';
import { recordAuditEvents } from '../audit/record-audit-events';
import { listSiteMembers } from '../memberships/site-members';

export const sendAlertJob: Job<{ alertId: string }> = {
  name: 'send-alert',
  payloadSchema: z.object({ alertId: idSchema }),
  workerPool: 'urgent',
};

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
  });
}

/** Safe to run again after a crash: a device displays each push id once. */
export async function sendAlert(context: Context, alertId: string): Promise<void> {
  await markAlertSent(context, alertId);
  const alert = await findSentAlert(context.db, alertId);
  if (!alert) return;

  context.realtime.emitToSiteMembers(alert.siteId, 'alert:sent', alert);
  if (!alert.channels.includes('push')) return;
  const members = await listSiteMembers(context.db, alert.siteId);
  await context.pushSender.send(
    members.filter(member => member.notificationsEnabled).map(member => member.userId),
    {
      id: alertId,
      kind: 'alert',
      alertId,
      title: alert.title,
      body: alert.siteName,
      severity: alert.severity,
    },
  );
}
