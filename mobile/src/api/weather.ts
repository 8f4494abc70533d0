import { buildRequest, routes, type WeatherStatus } from '@frostcall/contract';
import { api } from './api';

export const weatherApi = api.injectEndpoints({
  endpoints: build => ({
    getWeatherStatus: build.query<WeatherStatus, void>({
      query: () => buildRequest(routes.getWeatherStatus, {}),
      providesTags: ['WeatherStatus'],
    }),
  }),
});

export const { useGetWeatherStatusQuery } = weatherApi;
