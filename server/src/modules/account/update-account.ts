import type { Account, AccountUpdate } from '@frostcall/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Caller } from '../auth/caller';
import { getAccount } from './get-account';
import { users } from './schema';

export async function updateAccount(
  { db, pushSender }: Context,
  caller: Caller,
  changes: AccountUpdate,
): Promise<Account> {
  if (Object.keys(changes).length > 0) {
    await db.update(users).set(changes).where(eq(users.id, caller.userId));
  }
  if (changes.pushToken) await pushSender.register(changes.pushToken);
  return getAccount(db, caller.membershipId);
}
