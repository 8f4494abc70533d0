import { sql } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/db/database';

/** Excludes matching and archiving from `siteIds` until the transaction ends. Locks in a fixed order. */
export async function lockSiteMatching(transaction: Executor, siteIds: string[]): Promise<void> {
  await transaction.execute(sql`
    select pg_advisory_xact_lock(hashtext('match_site'), site_key)
    from (
      select hashtext(site_id::text) as site_key from unnest(${sql.param(siteIds)}::uuid[]) as site_id order by 1
    ) as site_keys`);
}
