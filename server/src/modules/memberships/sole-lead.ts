import { and, eq, isNull, ne, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Executor } from '../../infrastructure/db/database';
import { sites } from '../sites/schema';
import { memberships } from './schema';
import { isActiveLead } from './site-members';

const otherLeads = alias(memberships, 'other_leads');

/** The unarchived sites whose only active lead is `membershipId`, by name. */
export function listSolelyLedSites(
  executor: Executor,
  membershipId: string,
): Promise<{ id: string; name: string }[]> {
  const otherSiteLeads = executor
    .select({ id: otherLeads.id })
    .from(otherLeads)
    .where(
      and(
        eq(otherLeads.orgId, sites.orgId),
        ne(otherLeads.id, membershipId),
        eq(otherLeads.role, 'lead'),
        eq(otherLeads.status, 'active'),
        sql`${otherLeads.siteIds} @> array[${sites.id}]`,
      ),
    );
  return executor
    .select({ id: sites.id, name: sites.name })
    .from(memberships)
    .innerJoin(sites, sql`${sites.id} = any(${memberships.siteIds})`)
    .where(
      and(
        eq(memberships.id, membershipId),
        isActiveLead,
        isNull(sites.archivedAt),
        notExists(otherSiteLeads),
      ),
    )
    .orderBy(sql`lower(${sites.name})`);
}
