import type { Draft, DraftDetail } from '@frostcall/contract';
import { buildDraft } from '@frostcall/dev/api-stub/builders';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from './render-app';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Opens Draft Review for a draft with `values`, and waits for the draft's detail and the socket. */
export async function renderDraftReview(
  values: Partial<Draft> = {},
  details: Partial<DraftDetail> = {},
) {
  const draft = buildDraft(values);
  const app = await renderApp({
    role: 'lead',
    prepare(stub) {
      stub.records.drafts.set(draft.id, draft);
      stub.records.draftDetails.set(draft.id, details);
    },
  });
  await app.waitForSocket();
  await app.navigate('DraftReview', { draftId: draft.id });
  await screen.findByText('Read the official text');

  /** Changes the stored draft as another lead would, without telling the app. */
  function changeDraft(changes: Partial<Draft>) {
    Object.assign(draft, changes, { version: draft.version + 1 });
  }

  function emitDraftUpdate() {
    app.stub.emitEvent('draft:updated', { draftId: draft.id, siteId: draft.siteId });
  }

  const getApprovalBodies = () => app.stub.getRequests('approveDraft').map(request => request.body);

  const waitForReviewToClose = () =>
    waitFor(() => expect(app.runtime.navigationRef.getCurrentRoute()?.name).toBe('Alerts'));

  return { app, draft, changeDraft, emitDraftUpdate, getApprovalBodies, waitForReviewToClose };
}
