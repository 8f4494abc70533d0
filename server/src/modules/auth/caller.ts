import type { Role } from '@frostcall/contract';
import { sql, type AnyColumn, type SQL } from 'drizzle-orm';

/** An active member on whose behalf an operation runs. */
export interface Actor {
  userId: string;
  membershipId: string;
  orgId: string;
  role: Role;
  siteIds: string[];
}

/** The authenticated member behind a request, loaded from the database for every request. */
export interface Caller extends Actor {
  sessionId: string;
}

/** The condition that limits a query to the caller's organization and sites. */
export function isInScope(caller: Actor, columns: { orgId: AnyColumn; siteId: AnyColumn }): SQL {
  return sql`${columns.orgId} = ${caller.orgId} and ${columns.siteId} = any(${sql.param(caller.siteIds)}::uuid[])`;
}
