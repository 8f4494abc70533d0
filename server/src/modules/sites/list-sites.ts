import {
  createTextSchema,
  idSchema,
  LIMITS,
  type Page,
  type PageQuery,
  type Site,
} from '@frostcall/contract';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { decodeCursor, toPage } from '../../infrastructure/db/pagination';
import type { Caller } from '../auth/caller';
import { sites, weatherRules } from './schema';
import { isCallerSite } from './select-site';

const sortKeySchema = z.tuple([createTextSchema(LIMITS.nameLength), idSchema]);

export async function listSites(
  { db }: Context,
  caller: Caller,
  { cursor, limit }: PageQuery,
): Promise<Page<Site>> {
  const sortKey = cursor ? decodeCursor(cursor, sortKeySchema) : undefined;
  const rows = await db
    .select({ site: sites, rule: weatherRules })
    .from(sites)
    .leftJoin(weatherRules, eq(weatherRules.siteId, sites.id))
    .where(
      and(
        isCallerSite(caller),
        sortKey &&
          sql`(lower(${sites.name}), ${sites.id}) > (lower(${sortKey[0]}), ${sortKey[1]}::uuid)`,
      ),
    )
    .orderBy(sql`lower(${sites.name})`, sites.id)
    .limit(limit + 1);
  const items = rows.map(({ site, rule }) =>
    rule && caller.role === 'lead' ? { ...site, rule } : site,
  );
  return toPage(items, limit, site => [site.name, site.id]);
}
