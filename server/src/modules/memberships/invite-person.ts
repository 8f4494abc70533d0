import { ApiError, type Person, type PersonChange, type PersonInvite } from '@frostcall/contract';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Executor } from '../../infrastructure/db/database';
import { getOnlyRow } from '../../infrastructure/db/rows';
import type { Caller } from '../auth/caller';
import { issueInvites } from '../auth/invites';
import { applyMembershipChange, lockMembership } from './change-membership';
import { assertHoldsAllSites, lockLeadScope, toGrantedSiteIds, type LeadScope } from './lead-scope';
import { memberships, type MembershipRow } from './schema';
import { getChangedPerson } from './select-people';

/** Reads no user and no other organization, so the result says nothing about the address. */
async function insertInvitee(
  transaction: Executor,
  orgId: string,
  invite: PersonInvite,
  now: Date,
): Promise<MembershipRow> {
  const invitee = getOnlyRow(
    await transaction
      .insert(memberships)
      .values({ ...invite, orgId, status: 'invited' })
      .returning(),
  );
  await issueInvites(transaction, [invitee.id], now);
  return invitee;
}

/** Adds the sites and reactivates the member. An active lead is never demoted by an invite. */
async function repeatInvite(
  transaction: Executor,
  scope: LeadScope,
  member: MembershipRow,
  invite: PersonInvite,
  now: Date,
): Promise<string[]> {
  const change: PersonChange = {
    role: member.status === 'active' && member.role === 'lead' ? 'lead' : invite.role,
    siteIds: [...member.siteIds, ...invite.siteIds],
    status: 'active',
  };
  const changedUserIds = await applyMembershipChange(transaction, scope, member, change, now);
  if (member.status === 'invited') await issueInvites(transaction, [member.id], now);
  return changedUserIds;
}

export async function invitePerson(
  { db, clock, realtime }: Context,
  caller: Caller,
  input: PersonInvite,
): Promise<Person> {
  const now = clock.now();
  const { person, changedUserIds } = await db.transaction(async transaction => {
    const scope = await lockLeadScope(transaction, caller);
    const siteIds = toGrantedSiteIds(scope, input.siteIds);
    if (siteIds.length === 0) {
      throw new ApiError('not_found', 'body.siteIds: every site is archived');
    }
    const invite = { ...input, siteIds };

    const [member] = await transaction
      .select()
      .from(memberships)
      .where(and(eq(memberships.orgId, scope.orgId), eq(memberships.email, invite.email)))
      .for('no key update');
    const { id } = member ?? (await insertInvitee(transaction, scope.orgId, invite, now));
    return {
      changedUserIds: member ? await repeatInvite(transaction, scope, member, invite, now) : [],
      person: await getChangedPerson(transaction, scope, id),
    };
  });
  realtime.disconnectUsers(changedUserIds);
  return person;
}

export function resendInvite({ db, clock }: Context, caller: Caller, id: string): Promise<Person> {
  return db.transaction(async transaction => {
    const scope = await lockLeadScope(transaction, caller);
    const member = await lockMembership(transaction, scope, id);
    if (member.status !== 'invited') {
      throw new ApiError('invite_not_pending', `Person ${id} has status ${member.status}`);
    }
    await issueInvites(transaction, [id], clock.now());
    return getChangedPerson(transaction, scope, id);
  });
}

export function revokeInvite({ db }: Context, caller: Caller, id: string): Promise<void> {
  return db.transaction(async transaction => {
    const scope = await lockLeadScope(transaction, caller);
    const member = await lockMembership(transaction, scope, id);
    if (member.userId && member.status !== 'invited') {
      throw new ApiError(
        'invite_not_pending',
        `Person ${id} has accepted the invite. Set status to deactivated instead`,
      );
    }
    assertHoldsAllSites(scope, member.siteIds);
    // A former member who was invited again keeps their history, and returns to `deactivated`.
    await (member.userId
      ? transaction.update(memberships).set({ status: 'deactivated' }).where(eq(memberships.id, id))
      : transaction.delete(memberships).where(eq(memberships.id, id)));
  });
}
