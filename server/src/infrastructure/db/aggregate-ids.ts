import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Selects every row's id as one array, because 10,000 row objects cost megabytes of garbage. */
export function aggregateIds(idColumn: SQLWrapper): SQL<string[]> {
  return sql`coalesce(json_agg(${idColumn}), '[]')`;
}
