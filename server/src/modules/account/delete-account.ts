import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Executor } from '../../infrastructure/db/database';
import { alerts } from '../alerts/schema';
import type { Caller } from '../auth/caller';
import { deleteAccountCounters } from '../auth/throttle';
import { emitHelpChange, listHelpRecipients, type HelpChange } from '../check-ins/help/recipients';
import { helpRequests } from '../check-ins/schema';
import { removeEmailAddress } from '../delivery/remove-email-address';
import { memberships } from '../memberships/schema';
import { getAccount } from './get-account';
import { users } from './schema';

/** The alerts for which the user has an unresolved help request, with the leads who see it. */
async function listHelpChanges(executor: Executor, userId: string): Promise<HelpChange[]> {
  const origins = await executor
    .selectDistinct({
      orgId: alerts.orgId,
      siteId: alerts.siteId,
      alertId: alerts.id,
      userId: helpRequests.userId,
    })
    .from(helpRequests)
    .innerJoin(alerts, eq(alerts.id, helpRequests.alertId))
    .where(and(eq(helpRequests.userId, userId), ne(helpRequests.status, 'resolved')));
  const changes: HelpChange[] = [];
  for (const origin of origins) {
    changes.push({ ...origin, recipients: await listHelpRecipients(executor, origin) });
  }
  return changes;
}

export async function deleteAccount(
  { config, db, realtime }: Context,
  caller: Caller,
): Promise<void> {
  const helpChanges = await db.transaction(async transaction => {
    const { user } = await getAccount(transaction, caller.membershipId);
    const changes = await listHelpChanges(transaction, user.id);

    // By email, to include other organizations' pending invites, which have no user id.
    await transaction.delete(memberships).where(eq(memberships.email, user.email));
    // Foreign keys delete the user's check-ins, help requests, receipts and issue reports.
    await transaction.delete(users).where(eq(users.id, user.id));
    await removeEmailAddress(transaction, user.email);
    await deleteAccountCounters(transaction, config.SESSION_SECRET, user.email);
    return changes;
  });

  realtime.disconnectUsers([caller.userId]);
  for (const change of helpChanges) emitHelpChange(realtime, change);
}
