import { ApiError, type LoginResult, type SessionTokens } from '@frostcall/contract';
import { subDays } from 'date-fns/subDays';
import { and, eq, gt, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { isAnyOf } from '../../infrastructure/db/conditions';
import type { Executor } from '../../infrastructure/db/database';
import { getAccount } from '../account/get-account';
import { memberships } from '../memberships/schema';
import { organizations } from '../organizations/schema';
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

export async function createLoginResult(
  context: SessionContext,
  membershipId: string,
): Promise<LoginResult> {
  const tokens = await createSession(context, membershipId);
  return { ...tokens, ...(await getAccount(context.db, membershipId)) };
}

function hasRefreshTokenHash(tokenHash: string): SQL | undefined {
  return or(
    eq(sessions.refreshTokenHash, tokenHash),
    eq(sessions.previousRefreshTokenHash, tokenHash),
  );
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
        hasRefreshTokenHash(tokenHash),
        gt(sessions.refreshedAt, subDays(now, REFRESH_TOKEN_LIFETIME_DAYS)),
        eq(memberships.id, sessions.membershipId),
        hasAccess,
      ),
    )
    .returning({ id: sessions.id });
  if (refreshedRows.length === 0) {
    throw new ApiError('unauthorized', 'refreshToken is invalid, expired or revoked');
  }
  return tokens;
}

/** Does nothing for an unknown token, so a sign-out can be repeated. */
export async function revokeSession(
  { config, db, realtime }: Context,
  refreshToken: string,
): Promise<void> {
  const [session] = await db
    .select({ id: sessions.id, userId: memberships.userId })
    .from(sessions)
    .innerJoin(memberships, eq(memberships.id, sessions.membershipId))
    .where(hasRefreshTokenHash(hashToken(config.SESSION_SECRET, refreshToken)));
  if (!session?.userId) return;
  await db.delete(sessions).where(eq(sessions.id, session.id));
  realtime.disconnectUsers([session.userId]);
}

/** After the transaction commits, the caller must disconnect the members' sockets. */
export async function revokeMembershipSessions(
  executor: Executor,
  membershipIds: string[],
): Promise<void> {
  await executor.delete(sessions).where(isAnyOf(sessions.membershipId, membershipIds));
}
