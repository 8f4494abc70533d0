import type { Page } from '@frostcall/contract';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ApiClient, ApiRequest } from './api-client';
import { toRequestError, type RequestError } from './request-error';

export const TAG_TYPES = [
  'Account',
  'Alert',
  'Channel',
  'Dashboard',
  'Delivery',
  'Draft',
  'HelpRequest',
  'Map',
  'Person',
  'Rule',
  'Site',
  'WeatherStatus',
] as const;
export type TagType = (typeof TAG_TYPES)[number];

const baseQuery: BaseQueryFn<ApiRequest, unknown, RequestError> = async (request, { extra }) => {
  try {
    return { data: await (extra as { apiClient: ApiClient }).apiClient.sendRequest(request) };
  } catch (error) {
    return { error: toRequestError(error) };
  }
};

/** Each resource's file adds its endpoints with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** The `infiniteQueryOptions` of every paged list. An empty cursor requests the first page. */
export const cursorPagination = {
  initialPageParam: '',
  getNextPageParam: (lastPage: Page<unknown>): string | null => lastPage.nextCursor,
};

export function flattenPages<Item>(data: { pages: Page<Item>[] } | undefined): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}
