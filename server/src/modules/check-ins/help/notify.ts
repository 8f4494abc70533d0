import { eq } from 'drizzle-orm';
import type { Context } from '../../../context';
import { enqueueJob, enqueueJobs } from '../../../infrastructure/jobs/job';
import type { EmailContent } from '../../../infrastructure/mail/render-email';
import { users } from '../../account/schema';
import { helpRequests } from '../schema';
import {
  notifyHelpRequestJob,
  sendHelpEmailJob,
  type HelpEmail,
  type HelpNotification,
  type HelpUpdate,
} from './jobs';
import { buildHelpEmail, buildHelpPushText, type HelpTopic } from './messages';
import { emitHelpChange, listHelpRecipients, type HelpRecipient } from './recipients';
import { findHelpRequest, type HelpRequestDetail } from './select-help-requests';

const REPEAT_INTERVAL_MS = 5 * 60 * 1000;
const MAX_REPEAT_COUNT = 12;

/**
 * Ignores the leads' notification setting. Safe to run again after a crash: `notificationId`
 * identifies both the push and the emails.
 */
async function notifyLeads(
  { db, pushSender }: Context,
  request: HelpRequestDetail,
  recipients: HelpRecipient[],
  { topic, notificationId }: { topic: HelpTopic; notificationId: string },
): Promise<void> {
  if (recipients.length === 0) return;
  const leadUserIds = recipients.map(lead => lead.userId);
  await enqueueJobs(
    db,
    sendHelpEmailJob,
    leadUserIds.map(leadUserId => ({
      helpRequestId: request.id,
      leadUserId,
      topic,
      notificationId,
    })),
  );
  await pushSender.send(leadUserIds, {
    id: notificationId,
    kind: topic === 'member_safe' ? 'help_update' : 'help_request',
    alertId: request.alertId,
    severity: request.severity,
    ...buildHelpPushText(request, topic),
  });
}

/** Sends one notification of a series and schedules the next. The first is sent in any status. */
export async function notifyHelpRequest(
  context: Context,
  { helpRequestId, tapCount, repeatIndex }: HelpNotification,
): Promise<void> {
  const { db, realtime } = context;
  const request = await findHelpRequest(db, helpRequestId);
  if (!request) return;
  const isSeriesActive = request.status === 'open' && request.tapCount === tapCount;
  if (repeatIndex > 0 && !isSeriesActive) return;

  const seriesId = `help.${helpRequestId}.${tapCount}`;
  if (isSeriesActive && repeatIndex < MAX_REPEAT_COUNT) {
    await enqueueJob(
      db,
      notifyHelpRequestJob,
      { helpRequestId, tapCount, repeatIndex: repeatIndex + 1 },
      { delayMs: REPEAT_INTERVAL_MS, jobKey: `${seriesId}.${repeatIndex + 1}` },
    );
  }

  // The organization's leads can change while a request is open.
  const recipients = await listHelpRecipients(db, request);
  const hasRecipients = recipients.length > 0;
  if (hasRecipients !== request.hasRecipients) {
    await db.update(helpRequests).set({ hasRecipients }).where(eq(helpRequests.id, helpRequestId));
  }
  if (repeatIndex > 0) emitHelpChange(realtime, { ...request, recipients });
  await notifyLeads(context, request, recipients, {
    topic: repeatIndex === 0 ? 'requested' : 'repeated',
    notificationId: `${seriesId}.${repeatIndex}`,
  });
}

/** Tells the leads that the member is safe, or tells the member which lead took the request. */
export async function notifyHelpUpdate(
  context: Context,
  { helpRequestId, update }: HelpUpdate,
): Promise<void> {
  const request = await findHelpRequest(context.db, helpRequestId);
  if (!request) return;
  const notificationId = `help.${helpRequestId}.${request.tapCount}.${update}`;

  if (update === 'member_safe') {
    const recipients = await listHelpRecipients(context.db, request);
    await notifyLeads(context, request, recipients, { topic: update, notificationId });
  } else if (request.status === 'acknowledged') {
    await context.pushSender.send([request.userId], {
      id: notificationId,
      kind: 'help_update',
      alertId: request.alertId,
      severity: request.severity,
      title: `${request.leadName ?? 'Your safety team'} is on it`,
      body: 'Your request for help was seen. In an emergency, call 911.',
    });
  }
}

/** Sends nothing once the lead's account has been deleted. */
export async function emailLead(
  { db, mailer }: Context,
  leadUserId: string,
  notificationId: string,
  content: EmailContent,
): Promise<void> {
  const [lead] = await db
    .select({ email: users.email })
    .from(users)
    .where(eq(users.id, leadUserId));
  if (!lead) return;
  await mailer.send({ ...content, to: lead.email, messageKey: `${notificationId}.${leadUserId}` });
}

export async function sendHelpEmail(
  context: Context,
  { helpRequestId, leadUserId, topic, notificationId }: HelpEmail,
): Promise<void> {
  const request = await findHelpRequest(context.db, helpRequestId);
  if (!request || (topic === 'repeated' && request.status !== 'open')) return;
  await emailLead(context, leadUserId, notificationId, buildHelpEmail(request, topic));
}
