import type { Account } from '@frostcall/contract';
import { eq } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/db/database';
import { getRowOrNotFound } from '../../infrastructure/db/rows';
import { memberships } from '../memberships/schema';
import { organizations } from '../organizations/schema';
import { users } from './schema';

export async function getAccount(executor: Executor, membershipId: string): Promise<Account> {
  const rows = await executor
    .select({ user: users, membership: memberships, organization: organizations })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(organizations, eq(organizations.id, memberships.orgId))
    .where(eq(memberships.id, membershipId));
  const { user, membership, organization } = getRowOrNotFound(rows, 'Account');
  const { passwordHash, pushToken, ...profile } = user;
  return {
    user: { ...profile, createdAt: user.createdAt.toISOString() },
    membership: { ...membership, invitedAt: membership.invitedAt.toISOString() },
    organization: { ...organization, createdAt: organization.createdAt.toISOString() },
  };
}
