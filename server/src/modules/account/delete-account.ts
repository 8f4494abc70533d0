import { ApiError } from '@frostcall/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { enqueueJob } from '../../infrastructure/jobs/job';
import type { Caller } from '../auth/caller';
import { disconnectUsersJob } from '../auth/disconnect-users-job';
import { deleteAccountCounters } from '../auth/throttle';
import { closeHelpRequests } from '../check-ins/help/close-help-requests';
import { removeEmailAddress } from '../delivery/remove-email-address';
import { memberships } from '../memberships/schema';
import { getAccount } from './get-account';
import { users } from './schema';

/** Deletes the user, memberships and invites of `email`, in any status, with their personal data. */
export function deleteAccountByEmail(
  { config, db, clock }: Pick<Context, 'config' | 'db' | 'clock'>,
  email: string,
): Promise<void> {
  return db.transaction(async transaction => {
    const { rowCount: membershipCount } = await transaction
      .delete(memberships)
      .where(eq(memberships.email, email));
    // The lock waits for a check-in that is under way, so that its help request is closed too.
    const [user] = await transaction
      .select({ id: users.id })
      .from(users)
      .where(eq(users.email, email))
      .for('update');
    if (!user && !membershipCount) {
      throw new ApiError('not_found', 'email has no account and no invite');
    }

    if (user) {
      await closeHelpRequests(transaction, user.id, clock.now());
      // Foreign keys delete the user's check-ins, receipts and issue reports.
      await transaction.delete(users).where(eq(users.id, user.id));
      await enqueueJob(transaction, disconnectUsersJob, { userIds: [user.id] });
    }
    await removeEmailAddress(transaction, email);
    await deleteAccountCounters(transaction, config.SESSION_SECRET, email);
  });
}

export async function deleteAccount(context: Context, caller: Caller): Promise<void> {
  const { user } = await getAccount(context.db, caller.membershipId);
  await deleteAccountByEmail(context, user.email);
}
