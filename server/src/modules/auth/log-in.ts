import { ApiError, type Credentials, type LoginResult } from '@frostcall/contract';
import { verify } from '@node-rs/argon2';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { getAccount } from '../account/get-account';
import { users } from '../account/schema';
import { memberships } from '../memberships/schema';
import { organizations } from '../organizations/schema';
import { createSession, hasAccess } from './sessions';

export async function logIn(
  context: Context,
  { email, password }: Credentials,
): Promise<LoginResult> {
  const [member] = await context.db
    .select({ membershipId: memberships.id, passwordHash: users.passwordHash })
    .from(users)
    .innerJoin(memberships, eq(memberships.userId, users.id))
    .innerJoin(organizations, eq(organizations.id, memberships.orgId))
    .where(and(eq(users.email, email), hasAccess));
  if (!member)
    throw new ApiError('not_set_up', 'email has no active membership in a subscribed organization');
  if (!(await verify(member.passwordHash, password))) {
    throw new ApiError('invalid_credentials', 'password does not match');
  }

  const tokens = await createSession(context, member.membershipId);
  return { ...tokens, ...(await getAccount(context.db, member.membershipId)) };
}
