import {
  buildRequest,
  routes,
  type AuditCategory,
  type AuditEvent,
  type Dashboard,
  type HelpRequest,
  type Page,
  type ReminderResult,
  type ResponseFilter,
} from '@frostcall/contract';
import { api, cursorPagination } from './api';
import { fetchAllPages } from './fetch-all-pages';

const PAGE_SIZE = 50;
const EXPORT_TIMEOUT_MS = 120_000;

interface DashboardArguments {
  alertId: string;
  response?: ResponseFilter;
  search?: string;
}

export const checkInsApi = api.injectEndpoints({
  endpoints: build => ({
    listCheckIns: build.infiniteQuery<Dashboard, DashboardArguments, string>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg: { alertId, ...filters }, pageParam }) =>
        buildRequest(routes.listCheckIns, {
          params: { id: alertId },
          query: { ...filters, cursor: pageParam, limit: PAGE_SIZE },
        }),
      providesTags: ['Dashboard'],
    }),
    remindMembers: build.mutation<ReminderResult, string>({
      query: id => buildRequest(routes.remindMembers, { params: { id } }),
      invalidatesTags: ['Dashboard'],
    }),
    listHelpRequests: build.query<HelpRequest[], void>({
      queryFn: (_argument, _api, _options, baseQuery) =>
        fetchAllPages<HelpRequest>(baseQuery, query =>
          buildRequest(routes.listHelpRequests, { query }),
        ),
      providesTags: ['HelpRequest'],
    }),
    acknowledgeHelpRequest: build.mutation<HelpRequest, string>({
      query: id => buildRequest(routes.acknowledgeHelpRequest, { params: { id } }),
      invalidatesTags: ['HelpRequest', 'Dashboard'],
    }),
    resolveHelpRequest: build.mutation<HelpRequest, string>({
      query: id => buildRequest(routes.resolveHelpRequest, { params: { id } }),
      invalidatesTags: ['HelpRequest', 'Dashboard'],
    }),
    listAuditEvents: build.infiniteQuery<
      Page<AuditEvent>,
      { alertId: string; category?: AuditCategory },
      string
    >({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg: { alertId, category }, pageParam }) =>
        buildRequest(routes.listAuditEvents, {
          params: { id: alertId },
          query: { category, cursor: pageParam, limit: PAGE_SIZE },
        }),
      providesTags: ['Dashboard', 'Delivery'],
    }),
    exportAlertRecord: build.mutation<string, string>({
      query: id => ({
        ...buildRequest(routes.exportAlertRecord, { params: { id } }),
        timeout: EXPORT_TIMEOUT_MS,
      }),
      // Decoding the response can drop the byte order mark, by which Excel recognizes UTF-8.
      transformResponse: (csv: string) => csv.replace(/^\uFEFF?/, '\uFEFF'),
    }),
  }),
});

export const {
  useListCheckInsInfiniteQuery,
  useRemindMembersMutation,
  useListHelpRequestsQuery,
  useAcknowledgeHelpRequestMutation,
  useResolveHelpRequestMutation,
  useListAuditEventsInfiniteQuery,
  useExportAlertRecordMutation,
} = checkInsApi;
