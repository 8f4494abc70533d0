import type { Draft, DraftDetail } from '@frostcall/contract';
import { useState, type ReactElement } from 'react';
import { useGetDraftQuery, useListDraftsQuery } from '../../../api/drafts';
import { QueryPlaceholder, StaleDataNotice } from '../../../components/common/QueryStates';
import { StackScreen } from '../../../components/common/StackScreen';
import type { ScreenProps } from '../../../navigation/types';
import { DraftReview } from './DraftReview';

function toDraftDetail(draft: Draft): DraftDetail {
  return {
    ...draft,
    officialText: null,
    editedSource: null,
    availableChannels: draft.channels,
    relatedDrafts: [],
    memberGroups: [{ siteIds: [draft.siteId], memberCount: draft.memberCount }],
  };
}

export function DraftReviewScreen({ route }: ScreenProps<'DraftReview'>): ReactElement {
  const { draftId } = route.params;
  const query = useGetDraftQuery(draftId);
  const queueQuery = useListDraftsQuery();
  // The queue's copy is shown until the detail arrives, so a draft also opens offline.
  const [queueDraft] = useState(() => {
    const draft = queueQuery.data?.find(({ id }) => id === draftId);
    return draft && toDraftDetail(draft);
  });
  const latestDraft = query.data ?? queueDraft;

  if (!latestDraft) {
    return (
      <StackScreen>
        <QueryPlaceholder query={query} />
      </StackScreen>
    );
  }
  const fulfilledTimeStamp = query.fulfilledTimeStamp ?? queueQuery.fulfilledTimeStamp;
  return (
    <DraftReview
      latestDraft={latestDraft}
      staleDataNotice={<StaleDataNotice query={{ ...query, fulfilledTimeStamp }} />}
    />
  );
}
