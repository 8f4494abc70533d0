import { buildRequest, routes, type MapContent } from '@frostcall/contract';
import { api } from './api';

export const mapApi = api.injectEndpoints({
  endpoints: build => ({
    getMap: build.query<MapContent, void>({
      query: () => buildRequest(routes.getMap, {}),
      providesTags: ['Map'],
    }),
  }),
});

export const { useGetMapQuery } = mapApi;
