import { buildRequest, routes, type Account, type AccountUpdate } from '@frostcall/contract';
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
  }),
});

export const { useGetAccountQuery, useUpdateAccountMutation } = accountApi;
