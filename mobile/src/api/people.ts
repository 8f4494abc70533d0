import {
  buildRequest,
  routes,
  type ImportProgress,
  type ImportResult,
  type PeopleFilter,
  type PeoplePage,
  type Person,
  type PersonChange,
  type PersonInvite,
  type SetupStatus,
} from '@frostcall/contract';
import { api, cursorPagination } from './api';

const PEOPLE_PAGE_SIZE = 50;
/** Long enough to upload 5 MB over a weak mobile connection. */
const IMPORT_TIMEOUT_MS = 180_000;

export const peopleApi = api.injectEndpoints({
  endpoints: build => ({
    listPeople: build.infiniteQuery<PeoplePage, PeopleFilter, string>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) =>
        buildRequest(routes.listPeople, {
          query: { ...queryArg, cursor: pageParam, limit: PEOPLE_PAGE_SIZE },
        }),
      providesTags: ['Person'],
    }),
    getPerson: build.query<Person, string>({
      query: id => buildRequest(routes.getPerson, { params: { id } }),
      providesTags: ['Person'],
      // A form starts from this record, so it must not start from an earlier visit's copy.
      keepUnusedDataFor: 0,
    }),
    invitePerson: build.mutation<Person, PersonInvite>({
      query: body => buildRequest(routes.invitePerson, { body }),
      invalidatesTags: ['Person'],
    }),
    updatePerson: build.mutation<Person, { id: string; body: PersonChange }>({
      query: ({ id, body }) => buildRequest(routes.updatePerson, { params: { id }, body }),
      // A lead can change their own role and sites.
      invalidatesTags: ['Person', 'Account', 'Site'],
    }),
    resendInvite: build.mutation<Person, string>({
      query: id => buildRequest(routes.resendInvite, { params: { id } }),
      invalidatesTags: ['Person'],
    }),
    revokeInvite: build.mutation<void, string>({
      query: id => buildRequest(routes.revokeInvite, { params: { id } }),
      invalidatesTags: ['Person'],
    }),
    importPeople: build.mutation<ImportResult, { file: ArrayBuffer; dryRun: boolean }>({
      query: ({ file, dryRun }) => ({
        // axios sends a typed array's whole buffer, so the view must cover all of it.
        ...buildRequest(routes.importPeople, {
          query: { dryRun: String(dryRun) },
          body: new Uint8Array(file),
        }),
        timeout: IMPORT_TIMEOUT_MS,
      }),
      invalidatesTags: (_result, _error, { dryRun }) => (dryRun ? [] : ['Person']),
    }),
    getImportProgress: build.query<ImportProgress, string>({
      query: importedAt => buildRequest(routes.getImportProgress, { query: { importedAt } }),
    }),
    getSetupStatus: build.query<SetupStatus, void>({
      query: () => buildRequest(routes.getSetupStatus, {}),
      providesTags: ['Site', 'Person', 'Channel', 'Alert'],
    }),
  }),
});

export const {
  useListPeopleInfiniteQuery,
  useGetPersonQuery,
  useInvitePersonMutation,
  useUpdatePersonMutation,
  useResendInviteMutation,
  useRevokeInviteMutation,
  useImportPeopleMutation,
  useGetImportProgressQuery,
  useGetSetupStatusQuery,
} = peopleApi;
