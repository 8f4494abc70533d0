import { getSeverityRank, idSchema, type Severity } from '@frostcall/contract';
import { and, eq, notExists } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../../context';
import { isAnyOf } from '../../../infrastructure/db/conditions';
import type { Job } from '../../../infrastructure/jobs/job';
import type { EmailContent } from '../../../infrastructure/mail/render-email';
import { alerts } from '../../alerts/schema';
import { auditEvents } from '../../audit/schema';
import { getSeverityLabel } from '../../channels/messages/message';
import { memberships } from '../../memberships/schema';
import { isActiveSiteMember } from '../../memberships/site-members';
import { organizations } from '../../organizations/schema';
import { sites } from '../../sites/schema';
import { sourceEvents } from '../../weather/schema';
import { isOpenDraft } from '../select-drafts';
import { REVIEW_PAGE_PATH } from './review-page';

export const REMINDER_DELAY_MINUTES = 15;
const MAX_LISTED_SITE_COUNT = 10;

const payloadSchema = z.object({
  emailId: idSchema,
  membershipId: idSchema,
  draftIds: z.array(idSchema),
  isReminder: z.boolean(),
});
type WaitingEmailPayload = z.infer<typeof payloadSchema>;

export const sendWaitingEmailJob: Job<WaitingEmailPayload> = {
  name: 'send-waiting-drafts-email',
  payloadSchema,
  workerPool: 'channel',
  // Approved alerts go first.
  priority: 10,
  maxAttempts: 6,
};

/** The only fields of a draft that the email can use. Its text is not approved, so it is not among them. */
interface WaitingDraft {
  siteName: string;
  severity: Severity;
}

function formatSiteNames(drafts: WaitingDraft[]): string {
  const siteNames = [...new Set(drafts.map(draft => draft.siteName))];
  const omittedCount = siteNames.length - MAX_LISTED_SITE_COUNT;
  const lines = siteNames.slice(0, MAX_LISTED_SITE_COUNT);
  return (omittedCount > 0 ? [...lines, `and ${omittedCount} more`] : lines).join('\n');
}

function buildWaitingEmail(
  drafts: WaitingDraft[],
  isReminder: boolean,
  publicUrl: string,
): EmailContent {
  const draftCountText = drafts.length === 1 ? '1 draft is' : `${drafts.length} drafts are`;
  const heading = `${draftCountText} ${isReminder ? 'still waiting' : 'waiting'} for review`;
  const highestSeverity = drafts
    .map(draft => draft.severity)
    .reduce((highest, severity) =>
      getSeverityRank(severity) > getSeverityRank(highest) ? severity : highest,
    );
  return {
    subject: isReminder ? `Reminder: ${heading}` : heading,
    heading,
    subheading: 'Nothing is sent to your people until a safety lead approves it.',
    sections: [
      { label: 'SITES', text: formatSiteNames(drafts) },
      { label: 'HIGHEST SEVERITY', text: getSeverityLabel(highestSeverity) },
    ],
    action: { label: 'Review in Frostcall', url: `${publicUrl}${REVIEW_PAGE_PATH}` },
    footnote: isReminder
      ? `No one has approved, held or discarded ${drafts.length === 1 ? 'it' : 'them'} in ${REMINDER_DELAY_MINUTES} minutes. This is the last reminder.`
      : 'You get this email because you are a safety lead.',
  };
}

/** Emails a lead about those of `draftIds` that are still pending, in scope and not the lead's own. */
export async function sendWaitingEmail(
  { db, clock, config, mailer }: Context,
  { emailId, membershipId, draftIds, isReminder }: WaitingEmailPayload,
): Promise<void> {
  const authorEvent = db
    .select({ id: auditEvents.id })
    .from(auditEvents)
    .where(
      and(
        eq(auditEvents.alertId, alerts.id),
        eq(auditEvents.type, 'drafted'),
        eq(auditEvents.actorUserId, memberships.userId),
      ),
    );
  const drafts = await db
    .select({ leadEmail: memberships.email, siteName: sites.name, severity: alerts.severity })
    .from(alerts)
    .innerJoin(sites, eq(sites.id, alerts.siteId))
    .leftJoin(sourceEvents, eq(sourceEvents.id, alerts.sourceEventId))
    .innerJoin(organizations, eq(organizations.id, alerts.orgId))
    .innerJoin(memberships, eq(memberships.id, membershipId))
    .where(
      and(
        isAnyOf(alerts.id, draftIds),
        eq(alerts.status, 'pending'),
        isOpenDraft(clock.now()),
        eq(organizations.subscriptionActive, true),
        eq(memberships.role, 'lead'),
        isActiveSiteMember(alerts.siteId),
        notExists(authorEvent),
      ),
    )
    .orderBy(sites.name);
  const [firstDraft] = drafts;
  if (!firstDraft) return;

  await mailer.send({
    to: firstDraft.leadEmail,
    messageKey: `waiting-drafts-${emailId}`,
    ...buildWaitingEmail(drafts, isReminder, config.PUBLIC_URL),
  });
}
