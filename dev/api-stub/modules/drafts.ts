import { isDraftStatus, type Draft, type draftRoutes } from '@frostcall/contract';
import { getRecord, paginateItems, type SharedRecords, type StubModule } from '../stub-module';

export function createDraftStub(records: SharedRecords): StubModule<typeof draftRoutes> {
  function updateDraft(id: string, values: Partial<Draft>): Draft {
    const draft = getRecord(records.drafts, id);
    return Object.assign(draft, values, { version: draft.version + 1 });
  }

  return {
    records: {},
    handlers: {
      listDrafts: ({ query }) =>
        paginateItems(
          [...records.drafts.values()].filter(draft => isDraftStatus(draft.status)),
          query,
        ),
      editDraft: ({ params, body }) => updateDraft(params.id, body),
      approveDraft: ({ params, body }) => updateDraft(params.id, { ...body, status: 'approved' }),
      holdDraft: ({ params }) => updateDraft(params.id, { status: 'held' }),
      releaseDraft: ({ params }) => updateDraft(params.id, { status: 'pending' }),
      discardDraft: ({ params }) => updateDraft(params.id, { status: 'discarded' }),
    },
  };
}
