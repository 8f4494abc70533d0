import { ApiError } from '@frostcall/contract';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/db/database';
import type { Actor } from '../auth/caller';
import { organizations } from '../organizations/schema';
import { sites } from '../sites/schema';
import { memberships } from './schema';

/** What a lead may manage. */
export interface LeadScope {
  orgId: string;
  /** Every unarchived site of the organization, by id. */
  siteNames: Map<string, string>;
  heldSiteIds: Set<string>;
  /** The rest of the lead's own `siteIds`. */
  archivedSiteIds: Set<string>;
}

export async function loadLeadScope(
  executor: Executor,
  { orgId, siteIds }: Pick<Actor, 'orgId' | 'siteIds'>,
): Promise<LeadScope> {
  const rows = await executor
    .select({ id: sites.id, name: sites.name })
    .from(sites)
    .where(and(eq(sites.orgId, orgId), isNull(sites.archivedAt)));
  const siteNames = new Map(rows.map(site => [site.id, site.name]));
  return {
    orgId,
    siteNames,
    heldSiteIds: new Set(siteIds.filter(id => siteNames.has(id))),
    archivedSiteIds: new Set(siteIds.filter(id => !siteNames.has(id))),
  };
}

/**
 * Serializes the organization's changes to people and sites until the transaction ends.
 * The caller is read again under the lock, because the previous holder may have changed their access.
 */
export async function lockLeadScope(transaction: Executor, caller: Actor): Promise<LeadScope> {
  // Unlike `for update`, this mode does not block inserts that reference the organization.
  await transaction
    .select({ id: organizations.id })
    .from(organizations)
    .where(eq(organizations.id, caller.orgId))
    .for('no key update');
  const [membership] = await transaction
    .select()
    .from(memberships)
    .where(eq(memberships.id, caller.membershipId));
  if (membership?.role !== 'lead' || membership.status !== 'active') {
    throw new ApiError('forbidden', 'The caller is no longer an active lead');
  }
  return loadLeadScope(transaction, membership);
}

function hasAnySite(siteIds: Iterable<string>): SQL {
  return sql`${memberships.siteIds} && ${sql.param([...siteIds])}::uuid[]`;
}

/** The condition for members of a held site, and for members with no site, whom any lead manages. */
export function isMemberInScope(scope: LeadScope): SQL {
  return sql`${memberships.orgId} = ${scope.orgId} and (${hasAnySite(scope.heldSiteIds)} or not ${hasAnySite(scope.siteNames.keys())})`;
}

/** A change of role or status affects every site of a member, so it requires all of them. */
export function holdsAllSites(scope: LeadScope, siteIds: string[]): boolean {
  return siteIds.every(id => scope.heldSiteIds.has(id) || !scope.siteNames.has(id));
}

export function assertHoldsAllSites(scope: LeadScope, siteIds: string[]): void {
  if (!holdsAllSites(scope, siteIds)) {
    throw new ApiError(
      'sites_not_held',
      "A change of role or status requires holding all of the member's sites",
    );
  }
}

/** Drops repeats and the lead's archived sites. Throws a 404 for a site that the lead does not hold. */
export function toGrantedSiteIds(scope: LeadScope, siteIds: string[]): string[] {
  const grantedIds = [...new Set(siteIds)].filter(id => !scope.archivedSiteIds.has(id));
  const unknownId = grantedIds.find(id => !scope.heldSiteIds.has(id));
  if (unknownId) throw new ApiError('not_found', `Site ${unknownId} not found`);
  return grantedIds;
}
