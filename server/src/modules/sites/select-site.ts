import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/db/database';
import { getRowOrNotFound } from '../../infrastructure/db/rows';
import { isInScope, type Actor } from '../auth/caller';
import { sites, type SiteRow } from './schema';

/** The condition on `sites` for the caller's unarchived sites. */
export function isCallerSite(caller: Actor): SQL | undefined {
  return and(isInScope(caller, { orgId: sites.orgId, siteId: sites.id }), isNull(sites.archivedAt));
}

export async function getSite(executor: Executor, caller: Actor, id: string): Promise<SiteRow> {
  const rows = await executor
    .select()
    .from(sites)
    .where(and(eq(sites.id, id), isCallerSite(caller)));
  return getRowOrNotFound(rows, 'Site');
}

/**
 * Locks a site until the transaction ends, so that archiving and a new message exclude each other.
 * `for update` would also block an approval's foreign key check, and deadlock with that approval.
 */
export async function lockSite(transaction: Executor, caller: Actor, id: string): Promise<SiteRow> {
  const rows = await transaction
    .select()
    .from(sites)
    .where(and(eq(sites.id, id), isCallerSite(caller)))
    .for('no key update');
  return getRowOrNotFound(rows, 'Site');
}
