import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { NewMessageScreen } from '../../screens/drafts/new-message/NewMessageScreen';
import { DraftReviewScreen } from '../../screens/drafts/review/DraftReviewScreen';
import { Stack } from '../stack';

export function renderDraftScreens(t: TFunction): ReactElement {
  return (
    <>
      <Stack.Screen
        name="DraftReview"
        component={DraftReviewScreen}
        getId={({ params }) => params.draftId}
        options={{ title: t('drafts.review.title') }}
      />
      <Stack.Screen
        name="NewMessage"
        component={NewMessageScreen}
        options={{ title: t('drafts.newMessage.title') }}
      />
    </>
  );
}
