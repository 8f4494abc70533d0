import { randomUUID } from 'node:crypto';
import {
  ApiError,
  isDraftStatus,
  type Draft,
  type DraftDetail,
  type draftRoutes,
  type RelatedDraft,
} from '@frostcall/contract';
import { buildDraft, buildSentAlert, getRelativeTime } from '../builders';
import { getRecord, paginateItems, type SharedRecords, type StubModule } from '../stub-module';

interface DraftRecords {
  /** Overrides for the fields that `getDraft` adds to a draft, by draft id. */
  draftDetails: Map<string, Partial<Omit<DraftDetail, keyof Draft>>>;
}

export function buildRelatedDraft(values: Partial<RelatedDraft> = {}): RelatedDraft {
  return {
    id: randomUUID(),
    version: 1,
    siteId: randomUUID(),
    siteName: 'Batavia Yard',
    memberCount: 58,
    matchReason: 'forecast_zone',
    availableChannels: ['push'],
    ...values,
  };
}

export function createDraftStub(
  records: SharedRecords,
): StubModule<typeof draftRoutes, DraftRecords> {
  const draftDetails: DraftRecords['draftDetails'] = new Map();

  function updateDraft(id: string, values: Partial<Draft>): Draft {
    const draft = getRecord(records.drafts, id);
    if (values.version !== undefined && values.version !== draft.version) {
      throw new ApiError('version_conflict', `Draft ${id} has version ${draft.version}`);
    }
    return Object.assign(draft, values, { version: draft.version + 1 });
  }

  function getDraftDetail(id: string): DraftDetail {
    const draft = getRecord(records.drafts, id);
    const relatedDrafts = draftDetails.get(id)?.relatedDrafts ?? [];
    return {
      ...draft,
      officialText: draft.sourceEvent && buildSentAlert().officialText,
      editedSource: null,
      availableChannels: draft.channels,
      relatedDrafts,
      memberGroups: [draft, ...relatedDrafts].map(({ siteId, memberCount }) => ({
        siteIds: [siteId],
        memberCount,
      })),
      ...draftDetails.get(id),
    };
  }

  return {
    records: { draftDetails },
    handlers: {
      listDrafts: ({ query }) =>
        paginateItems(
          [...records.drafts.values()].filter(draft => isDraftStatus(draft.status)),
          query,
        ),
      createDraft({ body }) {
        const draft = buildDraft({
          ...body,
          siteName: getRecord(records.sites, body.siteId).name,
          kind: 'manual',
          sourceEventId: null,
          sourceEvent: null,
          matchReason: null,
          attribution: 'Written by your safety team.',
          createdAt: getRelativeTime(0),
        });
        records.drafts.set(draft.id, draft);
        return draft;
      },
      getDraft: ({ params }) => getDraftDetail(params.id),
      editDraft: ({ params, body }) => updateDraft(params.id, body),
      approveDraft: ({ params, body }) => updateDraft(params.id, { ...body, status: 'approved' }),
      holdDraft: ({ params }) => updateDraft(params.id, { status: 'held' }),
      releaseDraft: ({ params }) => updateDraft(params.id, { status: 'pending' }),
      discardDraft: ({ params }) => updateDraft(params.id, { status: 'discarded' }),
    },
  };
}
