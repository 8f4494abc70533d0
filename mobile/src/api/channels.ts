import {
  buildRequest,
  routes,
  type Channel,
  type ChannelInput,
  type ChannelUpdate,
} from '@frostcall/contract';
import { api } from './api';
import { fetchAllPages } from './fetch-all-pages';

/** The server answers only after the chat or mail server has, or has timed out. */
const TEST_TIMEOUT_MS = 60_000;

export const channelsApi = api.injectEndpoints({
  endpoints: build => ({
    listChannels: build.query<Channel[], string>({
      queryFn: (siteId, _api, _options, baseQuery) =>
        fetchAllPages<Channel>(baseQuery, query =>
          buildRequest(routes.listChannels, { params: { id: siteId }, query }),
        ),
      providesTags: ['Channel'],
    }),
    createChannel: build.mutation<Channel, { siteId: string; body: ChannelInput }>({
      query: ({ siteId, body }) =>
        buildRequest(routes.createChannel, { params: { id: siteId }, body }),
      invalidatesTags: ['Channel', 'Draft'],
    }),
    updateChannel: build.mutation<Channel, { id: string; body: ChannelUpdate }>({
      query: ({ id, body }) => buildRequest(routes.updateChannel, { params: { id }, body }),
      invalidatesTags: ['Channel', 'Delivery'],
    }),
    deleteChannel: build.mutation<void, string>({
      query: id => buildRequest(routes.deleteChannel, { params: { id } }),
      invalidatesTags: ['Channel', 'Delivery', 'Draft'],
    }),
    testChannel: build.mutation<Channel, string>({
      query: id => ({
        ...buildRequest(routes.testChannel, { params: { id } }),
        timeout: TEST_TIMEOUT_MS,
      }),
      // The result replaces the cached channel at once, so the previous result never shows as new.
      async onQueryStarted(id, { dispatch, queryFulfilled }) {
        const channel = (await queryFulfilled.catch(() => undefined))?.data;
        if (!channel) return;
        dispatch(
          channelsApi.util.updateQueryData('listChannels', channel.siteId, channels =>
            channels.map(cachedChannel => (cachedChannel.id === id ? channel : cachedChannel)),
          ),
        );
      },
      invalidatesTags: ['Channel'],
    }),
  }),
});

export const {
  useListChannelsQuery,
  useCreateChannelMutation,
  useUpdateChannelMutation,
  useDeleteChannelMutation,
  useTestChannelMutation,
} = channelsApi;
