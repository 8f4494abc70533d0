import { ApiError } from '@frostcall/contract';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { memberships } from '../memberships/schema';
import { organizations } from '../organizations/schema';
import type { Caller } from './caller';
import { sessions } from './schema';
import { hasAccess, SESSION_TOKEN_LIFETIME_MINUTES } from './sessions';
import { hashToken } from './tokens';

/** Returns the function that loads the caller of a session token, or throws a 401. */
export function createSessionAuthenticator({
  config,
  db,
  clock,
}: Pick<Context, 'config' | 'db' | 'clock'>): (sessionToken: string) => Promise<Caller> {
  const selectCaller = db
    .select({
      sessionId: sessions.id,
      previousRefreshTokenHash: sessions.previousRefreshTokenHash,
      userId: memberships.userId,
      membershipId: memberships.id,
      orgId: memberships.orgId,
      role: memberships.role,
      siteIds: memberships.siteIds,
    })
    .from(sessions)
    .innerJoin(memberships, eq(memberships.id, sessions.membershipId))
    .innerJoin(organizations, eq(organizations.id, memberships.orgId))
    .where(
      and(
        eq(sessions.sessionTokenHash, sql.placeholder('tokenHash')),
        sql`${sessions.refreshedAt} > ${sql.placeholder('minRefreshedAt')}`,
        hasAccess,
      ),
    )
    .prepare('select_caller');

  return async sessionToken => {
    const tokenHash = hashToken(config.SESSION_SECRET, sessionToken);
    const minRefreshedAt = subMinutes(clock.now(), SESSION_TOKEN_LIFETIME_MINUTES);
    const [row] = await selectCaller.execute({ tokenHash, minRefreshedAt });
    if (!row?.userId)
      throw new ApiError('unauthorized', 'The session token is missing, expired or revoked');

    const { previousRefreshTokenHash, ...caller } = row;
    if (previousRefreshTokenHash) {
      // Using the new token proves that the refresh reply arrived.
      await db
        .update(sessions)
        .set({ previousRefreshTokenHash: null })
        .where(eq(sessions.sessionTokenHash, tokenHash));
    }
    return { ...caller, userId: row.userId };
  };
}
