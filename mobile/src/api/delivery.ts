import { buildRequest, routes, type Delivery } from '@frostcall/contract';
import { api } from './api';
import { fetchAllPages } from './fetch-all-pages';

export const deliveryApi = api.injectEndpoints({
  endpoints: build => ({
    listDeliveries: build.query<Delivery[], string>({
      queryFn: (alertId, _api, _options, baseQuery) =>
        fetchAllPages<Delivery>(baseQuery, query =>
          buildRequest(routes.listDeliveries, { params: { id: alertId }, query }),
        ),
      providesTags: ['Delivery'],
    }),
    listFailedDeliveries: build.query<Delivery[], void>({
      queryFn: (_argument, _api, _options, baseQuery) =>
        fetchAllPages<Delivery>(baseQuery, query =>
          buildRequest(routes.listFailedDeliveries, { query }),
        ),
      providesTags: ['Delivery'],
    }),
    retryDelivery: build.mutation<Delivery, string>({
      query: id => buildRequest(routes.retryDelivery, { params: { id } }),
      invalidatesTags: ['Delivery'],
    }),
  }),
});

export const { useListDeliveriesQuery, useListFailedDeliveriesQuery, useRetryDeliveryMutation } =
  deliveryApi;
