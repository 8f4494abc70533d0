import {
  buildRequest,
  routes,
  type Page,
  type SentAlert,
  type SentAlertDetail,
} from '@frostcall/contract';
import { z } from 'zod';
import { api, cursorPagination } from './api';
import type { RequestError } from './request-error';

export interface FeedFilter {
  siteId?: string;
}

export const alertsApi = api.injectEndpoints({
  endpoints: build => ({
    listAlerts: build.infiniteQuery<Page<SentAlert>, FeedFilter, string>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) =>
        buildRequest(routes.listAlerts, { query: { ...queryArg, cursor: pageParam } }),
      // These checks keep a captive portal's page from replacing the cached alerts.
      rawResponseSchema: z.looseObject({ items: z.array(z.unknown()) }),
      catchSchemaFailure: toSchemaFailureError,
      providesTags: ['Alert'],
    }),
    getAlert: build.query<SentAlertDetail, string>({
      query: id => buildRequest(routes.getAlert, { params: { id } }),
      rawResponseSchema: z.looseObject({ id: z.string() }),
      catchSchemaFailure: toSchemaFailureError,
      providesTags: ['Alert'],
    }),
  }),
});

function toSchemaFailureError({ message }: Error): RequestError {
  return { code: 'service_unavailable', status: 200, message };
}

export const { useListAlertsInfiniteQuery, useGetAlertQuery } = alertsApi;
