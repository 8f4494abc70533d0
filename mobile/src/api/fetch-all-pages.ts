import { LIMITS, type Page } from '@frostcall/contract';
import type { ApiRequest } from './api-client';
import type { RequestError } from './request-error';

type QueryResult<Data> = { data: Data } | { error: RequestError };
type BaseQuery = (
  request: ApiRequest,
) =>
  { data?: unknown; error?: RequestError } | PromiseLike<{ data?: unknown; error?: RequestError }>;

/** Follows `nextCursor` to the end, for a `queryFn` whose list is always shown whole. */
export async function fetchAllPages<Item>(
  baseQuery: BaseQuery,
  buildPageRequest: (query: { cursor?: string; limit: number }) => ApiRequest,
): Promise<QueryResult<Item[]>> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const { data, error } = await baseQuery(
      buildPageRequest({ cursor, limit: LIMITS.maxPageSize }),
    );
    if (error) return { error };
    const page = data as Page<Item>;
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return { data: items };
}
