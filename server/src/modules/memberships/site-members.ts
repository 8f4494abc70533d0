import { and, eq, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import { aggregateIds } from '../../infrastructure/db/aggregate-ids';
import type { Executor } from '../../infrastructure/db/database';
import { getOnlyRow } from '../../infrastructure/db/rows';
import { users } from '../account/schema';
import { memberships } from './schema';

/** The condition on `memberships` for the active members of a site, leads included. */
export function isActiveSiteMember(siteId: string | AnyColumn): SQL {
  return sql`${memberships.status} = 'active' and ${memberships.siteIds} @> array[${siteId}]::uuid[]`;
}

/** The condition on `memberships` for active leads. */
export const isActiveLead = sql`${memberships.role} = 'lead' and ${memberships.status} = 'active'`;

/** The site's active members who have notifications on. */
export async function listPushRecipientIds(executor: Executor, siteId: string): Promise<string[]> {
  const rows = await executor
    .select({ userIds: aggregateIds(users.id) })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(isActiveSiteMember(siteId), eq(users.notificationsEnabled, true)));
  return getOnlyRow(rows).userIds;
}
