import type { SentAlert } from '@frostcall/contract';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { aggregateIds } from '../../infrastructure/db/aggregate-ids';
import { isAnyOf } from '../../infrastructure/db/conditions';
import type { Executor } from '../../infrastructure/db/database';
import { getOnlyRow } from '../../infrastructure/db/rows';
import { users } from '../account/schema';
import { hasAccess } from '../auth/sessions';
import { checkIns } from '../check-ins/schema';
import { memberships } from '../memberships/schema';
import { isActiveSiteMember } from '../memberships/site-members';
import { organizations } from '../organizations/schema';
import { receipts } from './schema';

type SiteAlert = Pick<SentAlert, 'id' | 'siteId'>;

interface EmailRecipient {
  userId: string;
  membershipId: string;
  email: string;
}

interface RecipientFilter {
  /** Defaults to every member of the alert's site. */
  userIds?: string[];
  /** Selects the members who lack this reminder, in place of those who lack a receipt. */
  reminderId?: string;
}

/** The members who still need an email: notifications on, no check-in, and not reached yet. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the columns.
function buildRecipients(
  executor: Executor,
  alert: SiteAlert,
  { userIds, reminderId }: RecipientFilter,
) {
  const isUnreached = reminderId
    ? sql`${receipts.emailedReminderId} is distinct from ${reminderId}`
    : and(isNull(receipts.receivedAt), isNull(receipts.emailedAt));
  return executor
    .select({
      userId: sql<string>`${users.id}`.as('user_id'),
      membershipId: memberships.id,
      email: users.email,
    })
    .from(memberships)
    .innerJoin(organizations, eq(organizations.id, memberships.orgId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(receipts, and(eq(receipts.alertId, alert.id), eq(receipts.userId, users.id)))
    .leftJoin(checkIns, and(eq(checkIns.alertId, alert.id), eq(checkIns.userId, users.id)))
    .where(
      and(
        userIds && isAnyOf(memberships.userId, userIds),
        isActiveSiteMember(alert.siteId),
        hasAccess,
        eq(users.notificationsEnabled, true),
        isNull(checkIns.userId),
        isUnreached,
      ),
    )
    .as('recipients');
}

export function listEmailRecipients(
  executor: Executor,
  alert: SiteAlert,
  filter: RecipientFilter,
): Promise<EmailRecipient[]> {
  return executor.select().from(buildRecipients(executor, alert, filter));
}

export async function listEmailRecipientIds(
  executor: Executor,
  alert: SiteAlert,
  filter: RecipientFilter = {},
): Promise<string[]> {
  const recipients = buildRecipients(executor, alert, filter);
  const rows = await executor.select({ userIds: aggregateIds(recipients.userId) }).from(recipients);
  return getOnlyRow(rows).userIds;
}
