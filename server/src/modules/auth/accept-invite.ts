import {
  ApiError,
  INVITE_LIFETIME_DAYS,
  type Invite,
  type InviteAcceptance,
  type LoginResult,
} from '@frostcall/contract';
import { hash } from '@node-rs/argon2';
import { addDays } from 'date-fns/addDays';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { isUniqueViolation } from '../../infrastructure/db/errors';
import { getOnlyRow } from '../../infrastructure/db/rows';
import { users } from '../account/schema';
import { memberships } from '../memberships/schema';
import { organizations } from '../organizations/schema';
import { INVITE_TOKEN_PURPOSE } from './invites';
import { invites } from './schema';
import { createLoginResult } from './sessions';
import { deleteAccountCounters } from './throttle';
import { verifySignedValue } from './tokens';

interface OpenInvite extends Invite {
  id: string;
  membershipId: string;
}

function createInvalidInviteError(): ApiError {
  return new ApiError('invite_invalid', 'token is unknown, replaced or revoked');
}

/** Returns the invite of `token`, or throws the reason why it cannot be accepted. */
export async function getOpenInvite(
  { config, db, clock }: Context,
  token: string,
): Promise<OpenInvite> {
  const id = verifySignedValue(config.SESSION_SECRET, INVITE_TOKEN_PURPOSE, token);
  if (!id) throw createInvalidInviteError();
  const [row] = await db
    .select({ invite: invites, membership: memberships, organization: organizations })
    .from(invites)
    .innerJoin(memberships, eq(memberships.id, invites.membershipId))
    .innerJoin(organizations, eq(organizations.id, memberships.orgId))
    .where(eq(invites.id, id));
  if (!row) throw createInvalidInviteError();

  const { invite, membership, organization } = row;
  if (invite.acceptedAt) throw new ApiError('invite_used', 'token was already accepted');
  if (membership.status !== 'invited') throw createInvalidInviteError();
  if (!organization.subscriptionActive) {
    throw new ApiError('not_set_up', "The organization's subscription is inactive");
  }
  if (clock.now() >= addDays(membership.invitedAt, INVITE_LIFETIME_DAYS)) {
    throw new ApiError('invite_expired', `token is older than ${INVITE_LIFETIME_DAYS} days`);
  }

  const { email, role } = membership;
  return { id, membershipId: membership.id, email, role, organizationName: organization.name };
}

/**
 * Creates the user, or takes over a former member's. Returns false when a concurrent request used or
 * revoked the invite.
 */
function activateMembership(
  { config, db, clock }: Context,
  { id, membershipId, email }: OpenInvite,
  profile: { displayName: string; passwordHash: string },
): Promise<boolean> {
  return db.transaction(async transaction => {
    const isMembership = eq(memberships.id, membershipId);
    const lockedRows = await transaction
      .select({ id: memberships.id })
      .from(memberships)
      .where(and(isMembership, eq(memberships.status, 'invited')))
      .for('update');
    if (lockedRows.length === 0) return false;
    const acceptedRows = await transaction
      .update(invites)
      .set({ acceptedAt: clock.now() })
      .where(eq(invites.id, id))
      .returning();
    if (acceptedRows.length === 0) return false;

    const user = getOnlyRow(
      await transaction
        .insert(users)
        .values({ email, ...profile, createdAt: clock.now() })
        .onConflictDoUpdate({ target: users.email, set: profile })
        .returning({ id: users.id }),
    );
    // A user has one active membership. A second violates an index and rolls `profile` back.
    await transaction
      .update(memberships)
      .set({ userId: user.id, status: 'active' })
      .where(isMembership);
    await deleteAccountCounters(transaction, config.SESSION_SECRET, email);
    return true;
  });
}

export async function acceptInvite(
  context: Context,
  { token, displayName, password }: InviteAcceptance,
): Promise<LoginResult> {
  const invite = await getOpenInvite(context, token);
  const profile = { displayName, passwordHash: await hash(password) };
  const isActivated = await activateMembership(context, invite, profile).catch((error: unknown) => {
    if (!isUniqueViolation(error)) throw error;
    throw new ApiError('other_membership_active', 'email is active in another organization');
  });
  if (!isActivated) throw new ApiError('invite_used', 'token was accepted or revoked concurrently');
  return createLoginResult(context, invite.membershipId);
}
