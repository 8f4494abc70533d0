import { ApiError, type SessionTokens } from '@frostcall/contract';
import { subDays } from 'date-fns/subDays';
import { and, eq, gt, or, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Executor } from '../../infrastructure/db/database';
import { memberships } from '../memberships/schema';
import { organizations } from '../organizations/schema';
import type { Caller } from './caller';
import { sessions } from './schema';
import { deriveToken, generateToken, hashToken } from './tokens';

export const SESSION_TOKEN_LIFETIME_MINUTES = 15;
/** Long enough for a phone that is not opened between two winters. */
export const REFRESH_TOKEN_LIFETIME_DAYS = 400;

/** The condition on `memberships` joined with `organizations` for a member who may use the app. */
export const hasAccess = sql`${memberships.status} = 'active' and ${organizations.subscriptionActive}`;

type SessionContext = Pick<Context, 'config' | 'db' | 'clock'>;

/** The next pair is a function of the previous refresh token, so a repeated refresh returns the same pair. */
function deriveSessionTokens(secret: string, seed: string): SessionTokens {
  return {
    sessionToken: deriveToken(secret, 'session', seed),
    refreshToken: deriveToken(secret, 'refresh', seed),
  };
}

function hashSessionTokens(
  secret: string,
  tokens: SessionTokens,
): { sessionTokenHash: string; refreshTokenHash: string } {
  return {
    sessionTokenHash: hashToken(secret, tokens.sessionToken),
    refreshTokenHash: hashToken(secret, tokens.refreshToken),
  };
}

export async function createSession(
  { config, db, clock }: SessionContext,
  membershipId: string,
): Promise<SessionTokens> {
  const tokens = deriveSessionTokens(config.SESSION_SECRET, generateToken());
  await db.insert(sessions).values({
    membershipId,
    refreshedAt: clock.now(),
    ...hashSessionTokens(config.SESSION_SECRET, tokens),
  });
  return tokens;
}

export async function refreshSession(
  { config, db, clock }: SessionContext,
  refreshToken: string,
): Promise<SessionTokens> {
  const now = clock.now();
  const tokenHash = hashToken(config.SESSION_SECRET, refreshToken);
  const tokens = deriveSessionTokens(config.SESSION_SECRET, refreshToken);
  const refreshedRows = await db
    .update(sessions)
    .set({
      previousRefreshTokenHash: tokenHash,
      refreshedAt: now,
      ...hashSessionTokens(config.SESSION_SECRET, tokens),
    })
    .from(memberships)
    .innerJoin(organizations, eq(organizations.id, memberships.orgId))
    .where(
      and(
        or(
          eq(sessions.refreshTokenHash, tokenHash),
          eq(sessions.previousRefreshTokenHash, tokenHash),
        ),
        gt(sessions.refreshedAt, subDays(now, REFRESH_TOKEN_LIFETIME_DAYS)),
        eq(memberships.id, sessions.membershipId),
        hasAccess,
      ),
    )
    .returning({ id: sessions.id });
  if (refreshedRows.length === 0)
    throw new ApiError('unauthorized', 'refreshToken is invalid, expired or revoked');
  return tokens;
}

export async function revokeSession({ db, realtime }: Context, caller: Caller): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, caller.sessionId));
  realtime.disconnectUsers([caller.userId]);
}

/** After the transaction commits, the caller must disconnect the members' sockets. */
export async function revokeMembershipSessions(
  executor: Executor,
  membershipIds: string[],
): Promise<void> {
  await executor
    .delete(sessions)
    .where(sql`${sessions.membershipId} = any(${sql.param(membershipIds)}::uuid[])`);
}
