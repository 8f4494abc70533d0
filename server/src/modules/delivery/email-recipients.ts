import type { SentAlert } from '@frostcall/contract';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { isAnyOf } from '../../infrastructure/db/conditions';
import type { Executor } from '../../infrastructure/db/database';
import { users } from '../account/schema';
import { hasAccess } from '../auth/sessions';
import { checkIns } from '../check-ins/schema';
import { memberships } from '../memberships/schema';
import { isActiveSiteMember } from '../memberships/site-members';
import { organizations } from '../organizations/schema';
import { receipts } from './schema';

export interface EmailRecipient {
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
export function listEmailRecipients(
  executor: Executor,
  alert: Pick<SentAlert, 'id' | 'siteId'>,
  { userIds, reminderId }: RecipientFilter = {},
): Promise<EmailRecipient[]> {
  const isUnreached = reminderId
    ? sql`${receipts.emailedReminderId} is distinct from ${reminderId}`
    : and(isNull(receipts.receivedAt), isNull(receipts.emailedAt));
  return executor
    .select({ userId: users.id, membershipId: memberships.id, email: users.email })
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
    );
}
