import type { MemberGroup } from '@frostcall/contract';
import { and, count, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/db/database';
import { memberships } from '../memberships/schema';

/** Groups the active members of `siteIds` by their sites, in one query. No other site is named. */
export async function listMemberGroups(
  executor: Executor,
  siteIds: string[],
): Promise<MemberGroup[]> {
  const siteIdSet = new Set(siteIds);
  const groups = await executor
    .select({ siteIds: memberships.siteIds, memberCount: count() })
    .from(memberships)
    .where(
      and(
        eq(memberships.status, 'active'),
        sql`${memberships.siteIds} && ${sql.param([...siteIdSet])}::uuid[]`,
      ),
    )
    .groupBy(memberships.siteIds);
  return groups.map(group => ({
    ...group,
    siteIds: group.siteIds.filter(siteId => siteIdSet.has(siteId)),
  }));
}

/** Returns a function that adds the member count of its site to a draft. */
export function createMemberCounter(
  memberGroups: MemberGroup[],
): <Item extends { siteId: string }>(draft: Item) => Item & { memberCount: number } {
  const memberCounts = new Map<string, number>();
  for (const { siteIds, memberCount } of memberGroups) {
    for (const siteId of new Set(siteIds)) {
      memberCounts.set(siteId, (memberCounts.get(siteId) ?? 0) + memberCount);
    }
  }
  return draft => ({ ...draft, memberCount: memberCounts.get(draft.siteId) ?? 0 });
}
