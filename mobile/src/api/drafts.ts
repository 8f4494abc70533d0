import { buildRequest, routes, type Draft } from '@frostcall/contract';
import { api } from './api';
import { fetchAllPages } from './fetch-all-pages';

export const draftsApi = api.injectEndpoints({
  endpoints: build => ({
    listDrafts: build.query<Draft[], void>({
      queryFn: (_argument, _api, _options, baseQuery) =>
        fetchAllPages<Draft>(baseQuery, query => buildRequest(routes.listDrafts, { query })),
      providesTags: ['Draft'],
    }),
  }),
});

export const { useListDraftsQuery } = draftsApi;
