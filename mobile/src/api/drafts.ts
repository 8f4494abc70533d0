import {
  buildRequest,
  routes,
  type Draft,
  type DraftApproval,
  type DraftDetail,
  type DraftEdit,
  type NewDraft,
} from '@frostcall/contract';
import { api } from './api';
import { fetchAllPages } from './fetch-all-pages';

export const draftsApi = api.injectEndpoints({
  endpoints: build => ({
    listDrafts: build.query<Draft[], void>({
      queryFn: (_argument, _api, _options, baseQuery) =>
        fetchAllPages<Draft>(baseQuery, query => buildRequest(routes.listDrafts, { query })),
      providesTags: ['Draft'],
    }),
    getDraft: build.query<DraftDetail, string>({
      query: id => buildRequest(routes.getDraft, { params: { id } }),
      providesTags: ['Draft'],
      // The channels and members of a site change with no draft event.
      keepUnusedDataFor: 0,
    }),
    createDraft: build.mutation<Draft, NewDraft>({
      query: body => buildRequest(routes.createDraft, { body }),
      invalidatesTags: ['Draft'],
    }),
    editDraft: build.mutation<Draft, DraftEdit & { id: string }>({
      query: ({ id, ...body }) => buildRequest(routes.editDraft, { params: { id }, body }),
      invalidatesTags: ['Draft'],
    }),
    approveDraft: build.mutation<Draft, DraftApproval & { id: string }>({
      query: ({ id, ...body }) => buildRequest(routes.approveDraft, { params: { id }, body }),
      invalidatesTags: ['Draft'],
    }),
    holdDraft: build.mutation<Draft, string>({
      query: id => buildRequest(routes.holdDraft, { params: { id } }),
      invalidatesTags: ['Draft'],
    }),
    releaseDraft: build.mutation<Draft, string>({
      query: id => buildRequest(routes.releaseDraft, { params: { id } }),
      invalidatesTags: ['Draft'],
    }),
    discardDraft: build.mutation<Draft, string>({
      query: id => buildRequest(routes.discardDraft, { params: { id } }),
      invalidatesTags: ['Draft'],
    }),
  }),
});

export const {
  useListDraftsQuery,
  useGetDraftQuery,
  useCreateDraftMutation,
  useEditDraftMutation,
  useApproveDraftMutation,
  useHoldDraftMutation,
  useReleaseDraftMutation,
  useDiscardDraftMutation,
} = draftsApi;
