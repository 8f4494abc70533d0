import {
  createTextSchema,
  idSchema,
  LIMITS,
  type Page,
  type PageQuery,
  type Site,
} from '@frostcall/contract';
import { and, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { decodeCursor, toPage } from '../../infrastructure/db/pagination';
import { isInScope, type Caller } from '../auth/caller';
import { sites } from './schema';

const sortKeySchema = z.tuple([createTextSchema(LIMITS.nameLength), idSchema]);

export async function listSites(
  { db }: Context,
  caller: Caller,
  { cursor, limit }: PageQuery,
): Promise<Page<Site>> {
  const sortKey = cursor ? decodeCursor(cursor, sortKeySchema) : undefined;
  const rows = await db
    .select()
    .from(sites)
    .where(
      and(
        isInScope(caller, { orgId: sites.orgId, siteId: sites.id }),
        isNull(sites.archivedAt),
        sortKey &&
          sql`(lower(${sites.name}), ${sites.id}) > (lower(${sortKey[0]}), ${sortKey[1]}::uuid)`,
      ),
    )
    .orderBy(sql`lower(${sites.name})`, sites.id)
    .limit(limit + 1);
  return toPage(rows, limit, site => [site.name, site.id]);
}
