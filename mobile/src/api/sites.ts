import { buildRequest, routes, type Site } from '@frostcall/contract';
import { api } from './api';
import { fetchAllPages } from './fetch-all-pages';

export const sitesApi = api.injectEndpoints({
  endpoints: build => ({
    listSites: build.query<Site[], void>({
      queryFn: (_argument, _api, _options, baseQuery) =>
        fetchAllPages<Site>(baseQuery, query => buildRequest(routes.listSites, { query })),
      providesTags: ['Site'],
    }),
  }),
});

export const { useListSitesQuery } = sitesApi;
