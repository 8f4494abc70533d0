import { sql, type AnyColumn, type SQL } from 'drizzle-orm';

/** Unlike `inArray`, passes `values` as one parameter, so their number is not limited. */
export function isAnyOf(column: AnyColumn, values: string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}
