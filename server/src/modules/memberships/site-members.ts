import type { Role } from '@frostcall/contract';
import { and, eq, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/db/database';
import { users } from '../account/schema';
import { memberships } from './schema';

/** The condition on `memberships` for the active members of a site, leads included. */
export function isActiveSiteMember(siteId: string | AnyColumn): SQL {
  return sql`${memberships.status} = 'active' and ${memberships.siteIds} @> array[${siteId}]::uuid[]`;
}

export interface SiteMember {
  userId: string;
  notificationsEnabled: boolean;
}

export function listSiteMembers(
  executor: Executor,
  siteId: string,
  role?: Role,
): Promise<SiteMember[]> {
  return executor
    .select({ userId: users.id, notificationsEnabled: users.notificationsEnabled })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(isActiveSiteMember(siteId), role && eq(memberships.role, role)));
}
