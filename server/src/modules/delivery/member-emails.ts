import { randomUUID } from 'node:crypto';
import { idSchema, type SentAlert } from '@frostcall/contract';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Executor } from '../../infrastructure/db/database';
import { enqueueJobs, type Job } from '../../infrastructure/jobs/job';
import { getRejectionKind } from '../../infrastructure/mail/mailer';
import type { EmailContent } from '../../infrastructure/mail/render-email';
import { users } from '../account/schema';
import { findSentAlert } from '../alerts/sent-alerts';
import { buildEmailContent } from '../channels/messages/email-content';
import { buildAlertMessage } from '../channels/messages/message';
import { createCheckInUrl } from './check-in-link';
import { listEmailRecipients } from './email-recipients';
import { receipts } from './schema';

const emailBatchSchema = z.object({
  alertId: idSchema,
  userIds: z.array(idSchema),
  /** Absent for the fallback email. */
  reminderId: idSchema.optional(),
});
type EmailBatch = z.infer<typeof emailBatchSchema>;

export const emailMembersJob: Job<EmailBatch> = {
  name: 'email-members',
  payloadSchema: emailBatchSchema,
  workerPool: 'background',
  // After weather polling and matching, and before invitations.
  priority: 50,
  maxAttempts: 10,
};

/** Small, so that a worker is soon free for a job of higher priority. */
const BATCH_SIZE = 20;

export function enqueueMemberEmails(
  executor: Executor,
  { userIds, ...batchFields }: EmailBatch,
): Promise<void> {
  const batches = Array.from({ length: Math.ceil(userIds.length / BATCH_SIZE) }, (_, index) => ({
    ...batchFields,
    userIds: userIds.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  }));
  return enqueueJobs(executor, emailMembersJob, batches);
}

/** Emails each of `userIds` who has notifications on and has still not checked in by then. */
export function enqueueReminderEmails(
  transaction: Executor,
  alertId: string,
  userIds: string[],
): Promise<void> {
  return enqueueMemberEmails(transaction, { alertId, userIds, reminderId: randomUUID() });
}

function buildMemberEmail(alert: SentAlert, isReminder: boolean): EmailContent {
  const content = buildEmailContent(buildAlertMessage(alert));
  if (!isReminder) return content;
  return {
    ...content,
    subject: `Please check in: ${content.subject}`,
    sections: [{ text: "Your safety team hasn't heard from you yet." }, ...content.sections],
  };
}

/** Selects from `users`, so that an account deleted meanwhile is skipped without an error. */
async function recordEmail(
  { db, clock }: Context,
  { alertId, reminderId }: EmailBatch,
  userId: string,
): Promise<void> {
  await db
    .insert(receipts)
    .select(
      sql`select ${alertId}::uuid, ${users.id}, null, ${clock.now()}::timestamptz, ${reminderId ?? null}::uuid
        from ${users} where ${users.id} = ${userId}`,
    )
    .onConflictDoUpdate({
      target: [receipts.alertId, receipts.userId],
      set: {
        emailedAt: sql`coalesce(${receipts.emailedAt}, excluded.emailed_at)`,
        emailedReminderId: reminderId,
      },
    });
}

/**
 * Sends one email at a time and records each, so a job that runs again skips those already sent.
 * A refused recipient is passed over. A failure of the mail server ends the attempt at once.
 */
export async function emailMembers(context: Context, batch: EmailBatch): Promise<void> {
  const { db, mailer, logger, realtime } = context;
  const { alertId, reminderId } = batch;
  const alert = await findSentAlert(db, alertId);
  if (!alert) return;
  const content = buildMemberEmail(alert, reminderId !== undefined);
  let deferredCount = 0;

  for (const { userId, membershipId, email } of await listEmailRecipients(db, alert, batch)) {
    try {
      await mailer.send({
        ...content,
        to: email,
        messageKey: `alert.${reminderId ?? alertId}.${userId}`,
        action: { label: 'Check in', url: createCheckInUrl(context, { alertId, membershipId }) },
      });
    } catch (error) {
      const rejectionKind = getRejectionKind(error);
      if (!rejectionKind) throw error;
      logger.warn({ alertId, userId, rejectionKind }, 'The mail server refused a recipient');
      if (rejectionKind === 'temporary') deferredCount += 1;
      continue;
    }
    await recordEmail(context, batch, userId);
    realtime.emitToSiteLeadsThrottled(alert.siteId, 'checkin:updated', { alertId });
  }
  if (deferredCount > 0) throw new Error(`The mail server deferred ${deferredCount} recipients`);
}
