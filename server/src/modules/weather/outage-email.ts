import { idSchema, weatherSourceSchema, type WeatherSource } from '@frostcall/contract';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { enqueueJobs, type Job } from '../../infrastructure/jobs/job';
import { memberships } from '../memberships/schema';
import { isActiveLead } from '../memberships/site-members';
import { organizations } from '../organizations/schema';
import { feedStates } from './schema';

const OUTAGE_EMAIL_AFTER_MINUTES = 15;

const SOURCE_TEXTS: Record<WeatherSource, { name: string; alternative: string }> = {
  nws: { name: 'the National Weather Service', alternative: 'weather.gov' },
  ipaws: { name: 'the federal public alert system', alternative: 'your local officials' },
};

interface OutageEmailPayload {
  membershipId: string;
  source: WeatherSource;
}

export const sendOutageEmailJob: Job<OutageEmailPayload> = {
  name: 'send-outage-email',
  payloadSchema: z.object({ membershipId: idSchema, source: weatherSourceSchema }),
  workerPool: 'background',
  maxAttempts: 8,
};

/** Enqueues one email per affected lead, once per outage. */
export async function notifyOutageIfDue(
  { db, clock }: Context,
  source: WeatherSource,
): Promise<void> {
  const now = clock.now();
  const outageStart = sql`coalesce(${feedStates.lastSuccessAt}, ${feedStates.firstAttemptAt})`;
  await db.transaction(async transaction => {
    const dueStates = await transaction
      .update(feedStates)
      .set({ outageNotifiedAt: now })
      .where(
        and(
          eq(feedStates.source, source),
          isNull(feedStates.outageNotifiedAt),
          sql`${outageStart} <= ${subMinutes(now, OUTAGE_EMAIL_AFTER_MINUTES)}`,
        ),
      )
      .returning();
    if (dueStates.length === 0) return;

    const leads = await transaction
      .select({ membershipId: memberships.id })
      .from(memberships)
      .innerJoin(organizations, eq(organizations.id, memberships.orgId))
      .where(
        and(
          isActiveLead,
          eq(organizations.subscriptionActive, true),
          source === 'ipaws' ? eq(organizations.publicAlertsEnabled, true) : undefined,
        ),
      );
    await enqueueJobs(
      transaction,
      sendOutageEmailJob,
      leads.map(lead => ({ ...lead, source })),
    );
  });
}

export async function sendOutageEmail(
  { db, mailer }: Context,
  { membershipId, source }: OutageEmailPayload,
): Promise<void> {
  const [row] = await db
    .select({ email: memberships.email, notifiedAt: feedStates.outageNotifiedAt })
    .from(memberships)
    .innerJoin(feedStates, eq(feedStates.source, source))
    .where(and(eq(memberships.id, membershipId), isActiveLead));
  // The source can recover, or the lead leave, while the job waits.
  if (!row?.notifiedAt) return;

  const { name, alternative } = SOURCE_TEXTS[source];
  await mailer.send({
    to: row.email,
    messageKey: `outage-${source}-${row.notifiedAt.getTime()}-${membershipId}`,
    subject: `Frostcall can't reach ${name}`,
    heading: 'New alerts may be missing from your drafts',
    sections: [
      {
        text: `Frostcall has had no answer from ${name} for more than ${OUTAGE_EMAIL_AFTER_MINUTES} minutes. Until it answers, its new alerts won't be drafted for your sites.`,
      },
      {
        label: 'WHAT TO DO',
        text: `Check ${alternative} for alerts at your sites. You can still write and send your own message from the Drafts tab.`,
      },
    ],
    footnote:
      'Frostcall keeps trying, and the Drafts tab shows when the source answers again. This is the only email about this outage.',
  });
}
