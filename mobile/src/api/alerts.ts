import {
  buildRequest,
  routes,
  type Page,
  type SentAlert,
  type SentAlertDetail,
} from '@frostcall/contract';
import { api, cursorPagination } from './api';

export interface FeedFilter {
  siteId?: string;
}

export const alertsApi = api.injectEndpoints({
  endpoints: build => ({
    listAlerts: build.infiniteQuery<Page<SentAlert>, FeedFilter, string>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) =>
        buildRequest(routes.listAlerts, { query: { ...queryArg, cursor: pageParam } }),
      providesTags: ['Alert'],
    }),
    getAlert: build.query<SentAlertDetail, string>({
      query: id => buildRequest(routes.getAlert, { params: { id } }),
      providesTags: ['Alert'],
    }),
  }),
});

export const { useListAlertsInfiniteQuery, useGetAlertQuery } = alertsApi;
