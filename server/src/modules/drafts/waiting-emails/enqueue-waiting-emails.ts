import { randomUUID } from 'node:crypto';
import { subMinutes } from 'date-fns/subMinutes';
import { subSeconds } from 'date-fns/subSeconds';
import { and, eq, inArray, isNull, lte, max, min, or, sql } from 'drizzle-orm';
import type { Context } from '../../../context';
import type { Executor } from '../../../infrastructure/db/database';
import { enqueueJobs } from '../../../infrastructure/jobs/job';
import { alerts } from '../../alerts/schema';
import { memberships } from '../../memberships/schema';
import { draftNotifications } from '../schema';
import { REMINDER_DELAY_MINUTES, sendWaitingEmailJob } from './send-waiting-email';

export const WAITING_DRAFT_CHECK_INTERVAL_MS = 5000;
/** An organization's batch is complete once no draft has joined it for this duration... */
const DEBOUNCE_SECONDS = 3;
/** ...or once its oldest draft has reached this age. */
const MAX_DEBOUNCE_SECONDS = 10;

const isPending = eq(alerts.status, 'pending');
const hasNotification = eq(draftNotifications.alertId, alerts.id);

/** Records a notification for each draft of a complete batch, and returns the ids of those drafts. */
async function claimNewDrafts(transaction: Executor, now: Date): Promise<string[]> {
  const batches = await transaction
    .select({ draftIds: sql<string[]>`array_agg(${alerts.id})` })
    .from(alerts)
    .leftJoin(draftNotifications, hasNotification)
    .where(and(isPending, isNull(draftNotifications.alertId)))
    .groupBy(alerts.orgId)
    .having(
      or(
        lte(max(alerts.createdAt), subSeconds(now, DEBOUNCE_SECONDS)),
        lte(min(alerts.createdAt), subSeconds(now, MAX_DEBOUNCE_SECONDS)),
      ),
    );
  const draftIds = batches.flatMap(batch => batch.draftIds).sort();
  if (draftIds.length > 0) {
    await transaction
      .insert(draftNotifications)
      .select(sql`select unnest(${sql.param(draftIds)}::uuid[]), ${now}::timestamptz, null`);
  }
  return draftIds;
}

/** Records a reminder for each Severe or Extreme draft that is due one, and returns their ids. */
async function claimOverdueDrafts(transaction: Executor, now: Date): Promise<string[]> {
  const rows = await transaction
    .update(draftNotifications)
    .set({ remindedAt: now })
    .from(alerts)
    .where(
      and(
        hasNotification,
        isPending,
        inArray(alerts.severity, ['Severe', 'Extreme']),
        isNull(draftNotifications.remindedAt),
        lte(draftNotifications.notifiedAt, subMinutes(now, REMINDER_DELAY_MINUTES)),
      ),
    )
    .returning({ alertId: draftNotifications.alertId });
  return rows.map(row => row.alertId);
}

async function enqueueLeadEmails(
  transaction: Executor,
  draftIds: string[],
  isReminder: boolean,
): Promise<void> {
  if (draftIds.length === 0) return;
  // Leads are selected first, so that the join never visits a site's employees once per draft.
  const { rows: leads } = await transaction.execute<{
    membershipId: string;
    draftIds: string[];
  }>(sql`
    with drafts as (
      select id, org_id, site_id from ${alerts} where id = any(${sql.param(draftIds)}::uuid[])
    ), lead_sites as materialized (
      select id, unnest(site_ids) as site_id from ${memberships}
      where org_id in (select org_id from drafts) and role = 'lead' and status = 'active'
    )
    select lead_sites.id as "membershipId", array_agg(drafts.id) as "draftIds"
    from drafts join lead_sites using (site_id)
    group by lead_sites.id`);
  await enqueueJobs(
    transaction,
    sendWaitingEmailJob,
    leads.map(lead => ({ ...lead, emailId: randomUUID(), isReminder })),
  );
}

/** Enqueues one email per lead for the new drafts, and one for the drafts that are due a reminder. */
export async function enqueueWaitingEmails({ db, clock }: Context): Promise<void> {
  await db.transaction(async transaction => {
    const now = clock.now();
    await enqueueLeadEmails(transaction, await claimNewDrafts(transaction, now), false);
    await enqueueLeadEmails(transaction, await claimOverdueDrafts(transaction, now), true);
  });
}
