import {
  buildRequest,
  routes,
  type Account,
  type AccountUpdate,
  type SolelyLedSites,
} from '@frostcall/contract';
import { api } from './api';

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    getAccount: build.query<Account, void>({
      query: () => buildRequest(routes.getAccount, {}),
      providesTags: ['Account'],
    }),
    updateAccount: build.mutation<Account, AccountUpdate>({
      query: body => buildRequest(routes.updateAccount, { body }),
      invalidatesTags: ['Account'],
    }),
    listSolelyLedSites: build.query<SolelyLedSites, void>({
      query: () => buildRequest(routes.listSolelyLedSites, {}),
      providesTags: ['Person', 'Site'],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useGetAccountQuery, useUpdateAccountMutation, useListSolelyLedSitesQuery } =
  accountApi;
