import {
  ApiError,
  idSchema,
  REMINDER_INTERVAL_MINUTES,
  type ReminderResult,
} from '@frostcall/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import { lte } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Executor } from '../../infrastructure/db/database';
import { enqueueJob, type Job } from '../../infrastructure/jobs/job';
import { findSentAlert } from '../alerts/sent-alerts';
import { recordAuditEvents } from '../audit/record-audit-events';
import type { Actor } from '../auth/caller';
import { enqueueReminderEmails } from '../delivery/member-emails';
import { getAlertSummary } from './alert-summary';
import { listRoster, type SiteAlert } from './roster';
import { reminders } from './schema';

const reminderPushSchema = z.object({ alertId: idSchema, remindedAtMs: z.int() });
type ReminderPush = z.infer<typeof reminderPushSchema>;

export const pushReminderJob: Job<ReminderPush> = {
  name: 'push-reminder',
  payloadSchema: reminderPushSchema,
  workerPool: 'urgent',
};

export function getNextReminderTime(remindedAt: Date): Date {
  return addMinutes(remindedAt, REMINDER_INTERVAL_MINUTES);
}

async function listReminderRecipients(
  executor: Executor,
  alert: SiteAlert,
): Promise<{ userIds: string[]; mutedCount: number }> {
  const members = await listRoster(executor, alert, { response: 'no_response' });
  const userIds = members
    .filter(member => member.notificationsEnabled)
    .map(member => member.userId);
  return { userIds, mutedCount: members.length - userIds.length };
}

/** Notifies the members with no response. A call that finds none does not start the interval. */
export async function remindMembers(
  { db, clock, realtime }: Context,
  caller: Actor,
  alertId: string,
): Promise<ReminderResult> {
  const alert = await getAlertSummary(db, caller, alertId);
  const { userIds, mutedCount } = await listReminderRecipients(db, alert);
  if (userIds.length === 0) return { remindedCount: 0, mutedCount };

  await db.transaction(async transaction => {
    const now = clock.now();
    // The upsert locks the row, so only one of several concurrent requests passes the condition.
    const { rowCount } = await transaction
      .insert(reminders)
      .values({ alertId, remindedAt: now })
      .onConflictDoUpdate({
        target: reminders.alertId,
        set: { remindedAt: now },
        setWhere: lte(reminders.remindedAt, subMinutes(now, REMINDER_INTERVAL_MINUTES)),
      });
    if (rowCount === 0) {
      throw new ApiError(
        'reminder_too_soon',
        `Alert ${alertId} had a reminder in the last ${REMINDER_INTERVAL_MINUTES} minutes`,
      );
    }
    await recordAuditEvents(transaction, [
      {
        alertId,
        type: 'reminded',
        actorUserId: caller.userId,
        details: { recipientCount: userIds.length },
        createdAt: now,
      },
    ]);
    await enqueueJob(transaction, pushReminderJob, { alertId, remindedAtMs: now.getTime() });
    await enqueueReminderEmails(transaction, alertId, userIds);
  });
  realtime.emitToSiteLeads(alert.siteId, 'checkin:updated', { alertId });
  return { remindedCount: userIds.length, mutedCount };
}

export async function pushReminder(
  { db, pushSender }: Context,
  { alertId, remindedAtMs }: ReminderPush,
): Promise<void> {
  const alert = await findSentAlert(db, alertId);
  if (!alert) return;
  const { userIds } = await listReminderRecipients(db, alert);
  await pushSender.send(userIds, {
    id: `reminder.${alertId}.${remindedAtMs}`,
    kind: 'reminder',
    alertId,
    title: 'Please check in',
    body: `${alert.siteName} · ${alert.title}`,
    severity: alert.severity,
  });
}
