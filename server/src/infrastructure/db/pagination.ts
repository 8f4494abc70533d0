import { ApiError, idSchema, timestampSchema, type Page } from '@frostcall/contract';
import { sql, type AnyColumn, type SQL } from 'drizzle-orm';
import { z } from 'zod';

/** Decodes a cursor into the sort key of the previous page's last item. */
export function decodeCursor<Key>(cursor: string, keySchema: z.ZodType<Key>): Key {
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_request', 'query.cursor: not a cursor that this route returned');
  }
}

/** Builds a page from a query that fetched `limit + 1` items. */
export function toPage<Item>(
  items: Item[],
  limit: number,
  getSortKey: (item: Item) => unknown[],
): Page<Item> {
  const lastItem = items.length > limit ? items[limit - 1] : undefined;
  return {
    items: items.slice(0, limit),
    nextCursor: lastItem
      ? Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url')
      : null,
  };
}

const timeKeySchema = z.tuple([timestampSchema, idSchema]);

/** The condition for the next page of a list ordered by `timeColumn desc, idColumn desc`. */
export function isBeforeCursor(
  timeColumn: AnyColumn,
  idColumn: AnyColumn,
  cursor: string | undefined,
): SQL | undefined {
  if (!cursor) return undefined;
  const [time, id] = decodeCursor(cursor, timeKeySchema);
  return sql`(${timeColumn}, ${idColumn}) < (${new Date(time)}::timestamptz, ${id}::uuid)`;
}
