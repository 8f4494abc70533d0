import {
  ApiError,
  type MembershipStatus,
  type Person,
  type PersonChange,
} from '@frostcall/contract';
import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Executor } from '../../infrastructure/db/database';
import { isUniqueViolation } from '../../infrastructure/db/errors';
import { getRowOrNotFound } from '../../infrastructure/db/rows';
import type { Caller } from '../auth/caller';
import { issueInvites } from '../auth/invites';
import { revokeMembershipSessions } from '../auth/sessions';
import {
  assertHoldsAllSites,
  isMemberInScope,
  lockLeadScope,
  toGrantedSiteIds,
  type LeadScope,
} from './lead-scope';
import { memberships, type MembershipRow } from './schema';
import { getChangedPerson } from './select-people';
import { isActiveLead } from './site-members';
import { listSolelyLedSites } from './sole-lead';

type MembershipValues = Pick<MembershipRow, 'role' | 'siteIds' | 'status'>;

export async function lockMembership(
  transaction: Executor,
  scope: LeadScope,
  id: string,
): Promise<MembershipRow> {
  const rows = await transaction
    .select()
    .from(memberships)
    .where(and(eq(memberships.id, id), isMemberInScope(scope)))
    .for('no key update');
  return getRowOrNotFound(rows, 'Person');
}

/** Only accepting an invite makes an invitee active, so a reactivated invitee is `invited` again. */
function resolveStatus(member: MembershipRow, requestedStatus: MembershipStatus): MembershipStatus {
  if (requestedStatus === 'deactivated') return 'deactivated';
  if (member.status !== 'deactivated') return member.status;
  return member.userId ? 'active' : 'invited';
}

/** Applies `requestedSiteIds` to the held sites. Archived sites and other leads' sites stay. */
function resolveSiteIds(
  scope: LeadScope,
  member: MembershipRow,
  requestedSiteIds: string[],
): string[] {
  const currentIds = new Set(member.siteIds);
  const requestedIds = new Set(requestedSiteIds);
  const addedIds = toGrantedSiteIds(
    scope,
    requestedSiteIds.filter(id => !currentIds.has(id)),
  );
  const keptIds = member.siteIds.filter(id => requestedIds.has(id) || !scope.heldSiteIds.has(id));
  return [...keptIds, ...addedIds];
}

function canLead({ role, status }: MembershipValues): boolean {
  return role === 'lead' && status === 'active';
}

async function assertLeadsRemain(
  transaction: Executor,
  member: MembershipRow,
  values: MembershipValues,
): Promise<void> {
  const ledSiteIds = new Set(canLead(values) ? values.siteIds : []);
  const solelyLedSites = await listSolelyLedSites(transaction, member.id);
  const leadlessSite = solelyLedSites.find(site => !ledSiteIds.has(site.id));
  if (leadlessSite) {
    throw new ApiError('last_lead', `The member is the last lead of site ${leadlessSite.id}`);
  }
  if (canLead(values)) return;

  const otherLeadCount = await transaction.$count(
    memberships,
    and(eq(memberships.orgId, member.orgId), ne(memberships.id, member.id), isActiveLead),
  );
  if (otherLeadCount === 0) {
    throw new ApiError('last_lead', 'The member is the last lead of the organization');
  }
}

/**
 * Checks and stores `change`, with `scope` and `member` locked.
 * Returns the ids of the users whose sockets must be disconnected after the commit.
 */
export async function applyMembershipChange(
  transaction: Executor,
  scope: LeadScope,
  member: MembershipRow,
  change: PersonChange,
  now: Date,
): Promise<string[]> {
  const values: MembershipValues = {
    role: change.role ?? member.role,
    status: resolveStatus(member, change.status ?? member.status),
    siteIds: resolveSiteIds(scope, member, change.siteIds ?? member.siteIds),
  };
  if (values.role !== member.role || values.status !== member.status) {
    assertHoldsAllSites(scope, member.siteIds);
  } else if (values.siteIds.join() === member.siteIds.join()) return [];
  if (canLead(member)) await assertLeadsRemain(transaction, member, values);

  try {
    await transaction.update(memberships).set(values).where(eq(memberships.id, member.id));
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    throw new ApiError('active_elsewhere', 'The user is active in another organization');
  }
  if (values.status === 'deactivated') await revokeMembershipSessions(transaction, [member.id]);
  if (values.status === 'invited' && member.status === 'deactivated') {
    await issueInvites(transaction, [member.id], now);
  }
  return member.status === 'active' && member.userId ? [member.userId] : [];
}

export async function updatePerson(
  { db, clock, realtime }: Context,
  caller: Caller,
  id: string,
  change: PersonChange,
): Promise<Person> {
  const { person, changedUserIds } = await db.transaction(async transaction => {
    const scope = await lockLeadScope(transaction, caller);
    const member = await lockMembership(transaction, scope, id);
    return {
      changedUserIds: await applyMembershipChange(transaction, scope, member, change, clock.now()),
      person: await getChangedPerson(transaction, scope, id),
    };
  });
  realtime.disconnectUsers(changedUserIds);
  return person;
}
