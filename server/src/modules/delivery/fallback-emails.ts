import { idSchema } from '@frostcall/contract';
import { z } from 'zod';
import type { Context } from '../../context';
import { enqueueJob, type Job } from '../../infrastructure/jobs/job';
import { findSentAlert } from '../alerts/sent-alerts';
import { listEmailRecipientIds } from './email-recipients';
import { enqueueMemberEmails } from './member-emails';

const RECEIPT_TIMEOUT_MS = 60_000;

export const planFallbackEmailsJob: Job<{ alertId: string }> = {
  name: 'plan-fallback-emails',
  payloadSchema: z.object({ alertId: idSchema }),
  workerPool: 'background',
};

interface AwaitedReceipts {
  alertId: string;
  userIds: string[];
}

export const checkReceiptsJob: Job<AwaitedReceipts> = {
  name: 'check-receipts',
  payloadSchema: z.object({ alertId: idSchema, userIds: z.array(idSchema) }),
  workerPool: 'background',
};

/**
 * Emails the members with no connected device now, and checks the others' receipts after the
 * timeout. The two sets are disjoint, so a backlog of the first never causes a second email.
 */
export async function planFallbackEmails(
  { db, clock, realtime }: Context,
  alertId: string,
): Promise<void> {
  const alert = await findSentAlert(db, alertId);
  if (!alert) return;
  const connectedUserIds = new Set(await realtime.listConnectedUserIds(alert.siteId));
  const userIds = await listEmailRecipientIds(db, alert);
  const awaitedUserIds = userIds.filter(userId => connectedUserIds.has(userId));
  const disconnectedUserIds = userIds.filter(userId => !connectedUserIds.has(userId));
  const delayMs = Date.parse(alert.sentAt) + RECEIPT_TIMEOUT_MS - clock.now().getTime();

  await db.transaction(async transaction => {
    await enqueueMemberEmails(transaction, { alertId, userIds: disconnectedUserIds });
    if (awaitedUserIds.length === 0) return;
    const payload = { alertId, userIds: awaitedUserIds };
    await enqueueJob(transaction, checkReceiptsJob, payload, { delayMs });
  });
}

export async function emailMembersWithoutReceipt(
  { db }: Context,
  { alertId, userIds }: AwaitedReceipts,
): Promise<void> {
  const alert = await findSentAlert(db, alertId);
  if (!alert) return;
  const recipientIds = await listEmailRecipientIds(db, alert, { userIds });
  await enqueueMemberEmails(db, { alertId, userIds: recipientIds });
}
