import {
  buildRequest,
  routes,
  type Site,
  type SiteInput,
  type WeatherRule,
  type WeatherRuleInput,
} from '@frostcall/contract';
import { api, type TagType } from './api';
import { fetchAllPages } from './fetch-all-pages';

/** Everything that shows a site's name or location, or depends on which sites exist. */
const SITE_DEPENDENT_TAGS: TagType[] = ['Site', 'Account', 'Alert', 'Draft', 'Map', 'Person'];

export const sitesApi = api.injectEndpoints({
  endpoints: build => ({
    listSites: build.query<Site[], void>({
      queryFn: (_argument, _api, _options, baseQuery) =>
        fetchAllPages<Site>(baseQuery, query => buildRequest(routes.listSites, { query })),
      providesTags: ['Site'],
    }),
    /** Creates the site when `id` is undefined. */
    saveSite: build.mutation<Site, { id: string | undefined; body: SiteInput }>({
      query: ({ id, body }) =>
        id
          ? buildRequest(routes.updateSite, { params: { id }, body })
          : buildRequest(routes.createSite, { body }),
      invalidatesTags: (_site, error) => (error ? [] : SITE_DEPENDENT_TAGS),
    }),
    archiveSite: build.mutation<void, string>({
      query: id => buildRequest(routes.archiveSite, { params: { id } }),
      invalidatesTags: (_result, error) => (error ? [] : SITE_DEPENDENT_TAGS),
    }),
    updateWeatherRule: build.mutation<WeatherRule, { id: string; body: WeatherRuleInput }>({
      query: ({ id, body }) => buildRequest(routes.updateWeatherRule, { params: { id }, body }),
      invalidatesTags: (_rule, error) => (error ? [] : ['Site', 'Rule']),
    }),
  }),
});

export const {
  useListSitesQuery,
  useSaveSiteMutation,
  useArchiveSiteMutation,
  useUpdateWeatherRuleMutation,
} = sitesApi;
