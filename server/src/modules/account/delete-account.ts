import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../../context';
import { alerts } from '../alerts/schema';
import type { Caller } from '../auth/caller';
import { deleteAccountCounters } from '../auth/throttle';
import { helpRequests } from '../check-ins/schema';
import { removeEmailAddress } from '../delivery/remove-email-address';
import { memberships } from '../memberships/schema';
import { getAccount } from './get-account';
import { users } from './schema';

export async function deleteAccount(
  { config, db, realtime }: Context,
  caller: Caller,
): Promise<void> {
  const unresolvedRequests = await db.transaction(async transaction => {
    const { user } = await getAccount(transaction, caller.membershipId);
    const requests = await transaction
      .selectDistinct({ alertId: alerts.id, siteId: alerts.siteId })
      .from(helpRequests)
      .innerJoin(alerts, eq(alerts.id, helpRequests.alertId))
      .where(and(eq(helpRequests.userId, user.id), ne(helpRequests.status, 'resolved')));

    // By email, to include other organizations' pending invites, which have no user id.
    await transaction.delete(memberships).where(eq(memberships.email, user.email));
    // Foreign keys delete the user's check-ins, help requests, receipts and issue reports.
    await transaction.delete(users).where(eq(users.id, user.id));
    await removeEmailAddress(transaction, user.email);
    await deleteAccountCounters(transaction, config.SESSION_SECRET, user.email);
    return requests;
  });

  realtime.disconnectUsers([caller.userId]);
  for (const { alertId, siteId } of unresolvedRequests)
    realtime.emitToSiteLeads(siteId, 'help:updated', { alertId });
}
