import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../../../context';
import type { Executor } from '../../../infrastructure/db/database';
import { enqueueJobs } from '../../../infrastructure/jobs/job';
import { findSentAlert } from '../../alerts/sent-alerts';
import { recordAuditEvents } from '../../audit/record-audit-events';
import { helpRequests } from '../schema';
import {
  notifyHelpClosureJob,
  sendHelpClosureEmailJob,
  type HelpClosure,
  type HelpClosureEmail,
} from './jobs';
import { buildClosureEmail, buildClosurePushText } from './messages';
import { emailLead } from './notify';
import { emitHelpChange, listHelpRecipients } from './recipients';

const getNotificationId = ({ helpRequestId }: HelpClosure): string =>
  `help.${helpRequestId}.closed`;

/** Deletes the unresolved help requests of an account that is being deleted, logs why, and tells the leads. */
export async function closeHelpRequests(
  transaction: Executor,
  userId: string,
  now: Date,
): Promise<void> {
  const closures = await transaction
    .delete(helpRequests)
    .where(and(eq(helpRequests.userId, userId), ne(helpRequests.status, 'resolved')))
    .returning({
      helpRequestId: helpRequests.id,
      alertId: helpRequests.alertId,
      userId: helpRequests.userId,
    });
  await recordAuditEvents(
    transaction,
    closures.map(({ alertId }) => ({
      alertId,
      type: 'help_resolved',
      subjectUserId: userId,
      details: { resolution: 'account_deleted' },
      createdAt: now,
    })),
  );
  await enqueueJobs(transaction, notifyHelpClosureJob, closures);
}

export async function notifyHelpClosure(
  { db, realtime, pushSender }: Context,
  closure: HelpClosure,
): Promise<void> {
  const alert = await findSentAlert(db, closure.alertId);
  if (!alert) return;
  const origin = { ...closure, orgId: alert.orgId, siteId: alert.siteId };
  const recipients = await listHelpRecipients(db, origin);
  emitHelpChange(realtime, { ...origin, recipients });
  if (recipients.length === 0) return;

  const leadUserIds = recipients.map(lead => lead.userId);
  await enqueueJobs(
    db,
    sendHelpClosureEmailJob,
    leadUserIds.map(leadUserId => ({ ...closure, leadUserId })),
  );
  await pushSender.send(leadUserIds, {
    id: getNotificationId(closure),
    kind: 'help_update',
    alertId: alert.id,
    severity: alert.severity,
    ...buildClosurePushText(alert),
  });
}

export async function sendHelpClosureEmail(
  context: Context,
  { leadUserId, ...closure }: HelpClosureEmail,
): Promise<void> {
  const alert = await findSentAlert(context.db, closure.alertId);
  if (!alert) return;
  await emailLead(context, leadUserId, getNotificationId(closure), buildClosureEmail(alert));
}
