import { ApiError } from '@frostcall/contract';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { createBatchLoader } from '../../infrastructure/db/batch-loader';
import { memberships } from '../memberships/schema';
import { organizations } from '../organizations/schema';
import type { Caller } from './caller';
import { sessions } from './schema';
import { hasAccess, SESSION_TOKEN_LIFETIME_MINUTES } from './sessions';
import { hashToken } from './tokens';

interface SessionAuthenticator {
  /** Loads the caller of a session token, or throws a 401. */
  authenticateToken: (sessionToken: string) => Promise<Caller>;
  /** Loads the caller of each session that is still valid, whatever the age of its token. */
  listSessionIdentities: (sessionIds: string[]) => Promise<Caller[]>;
}

interface SessionRow {
  caller: Caller;
  tokenHash: string;
  previousRefreshTokenHash: string | null;
}

export function createSessionAuthenticator({
  config,
  db,
  clock,
}: Pick<Context, 'config' | 'db' | 'clock'>): SessionAuthenticator {
  function prepareSessionQuery(
    name: string,
    condition: SQL,
  ): { execute(values: Record<string, unknown>): Promise<SessionRow[]> } {
    return db
      .select({
        caller: {
          sessionId: sessions.id,
          // An active membership always has a user.
          userId: sql<string>`${memberships.userId}`,
          membershipId: memberships.id,
          orgId: memberships.orgId,
          role: memberships.role,
          siteIds: memberships.siteIds,
        },
        tokenHash: sessions.sessionTokenHash,
        previousRefreshTokenHash: sessions.previousRefreshTokenHash,
      })
      .from(sessions)
      .innerJoin(memberships, eq(memberships.id, sessions.membershipId))
      .innerJoin(organizations, eq(organizations.id, memberships.orgId))
      .where(and(condition, hasAccess))
      .prepare(name);
  }

  const selectByIds = prepareSessionQuery(
    'select_sessions_by_ids',
    sql`${sessions.id} = any(${sql.placeholder('sessionIds')})`,
  );
  const selectByTokenHashes = prepareSessionQuery(
    'select_sessions_by_token_hashes',
    sql`${sessions.sessionTokenHash} = any(${sql.placeholder('tokenHashes')})
      and ${sessions.refreshedAt} > ${sql.placeholder('minRefreshedAt')}`,
  );

  // When every phone reconnects at once, batching keeps their lookups from filling the pool's queue.
  const loadCaller = createBatchLoader(async (tokenHashes: string[]) => {
    const minRefreshedAt = subMinutes(clock.now(), SESSION_TOKEN_LIFETIME_MINUTES);
    const rows = await selectByTokenHashes.execute({ tokenHashes, minRefreshedAt });

    // Using a new session token proves that the refresh reply arrived.
    const firstUsedHashes = rows
      .filter(row => row.previousRefreshTokenHash)
      .map(row => row.tokenHash);
    if (firstUsedHashes.length > 0) {
      await db
        .update(sessions)
        .set({ previousRefreshTokenHash: null })
        .where(sql`${sessions.sessionTokenHash} = any(${sql.param(firstUsedHashes)})`);
    }

    const callersByHash = new Map(rows.map(row => [row.tokenHash, row.caller]));
    return tokenHashes.map(tokenHash => callersByHash.get(tokenHash));
  });

  return {
    async authenticateToken(sessionToken) {
      const caller = await loadCaller(hashToken(config.SESSION_SECRET, sessionToken));
      if (!caller) {
        throw new ApiError('unauthorized', 'The session token is missing, expired or revoked');
      }
      return caller;
    },
    async listSessionIdentities(sessionIds) {
      return (await selectByIds.execute({ sessionIds })).map(row => row.caller);
    },
  };
}
