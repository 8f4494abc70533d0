import { buildRequest, routes, type Account } from '@frostcall/contract';
import { api } from './api';

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    getAccount: build.query<Account, void>({
      query: () => buildRequest(routes.getAccount, {}),
      providesTags: ['Account'],
    }),
  }),
});

export const { useGetAccountQuery } = accountApi;
