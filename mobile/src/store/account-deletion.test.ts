import { buildSentAlert, STUB_USER_ID } from '@frostcall/dev/api-stub/builders';
import { screen, waitFor } from '@testing-library/react-native';
import type { TestApp } from '../../test/render-app';
import { renderFeed } from '../../test/render-feed';
import { submitCheckIn } from './outbox-thunks';
import { deleteAccount } from './session-thunks';

async function renderUnsentHelpRequest() {
  const alert = buildSentAlert();
  const app = await renderFeed([alert]);
  app.stub.failRoute('putCheckIn');
  await app.runtime.store.dispatch(
    submitCheckIn({ alertId: alert.id, response: 'need_help', note: 'North gate' }),
  );
  return app;
}

function revokeSession({ stub }: TestApp) {
  stub.failRoute('getAccount', 'unauthorized');
  stub.failRoute('refreshSession', 'unauthorized');
}

/** Requests the deletion, runs `duringRequest`, and then lets the request time out. */
async function loseDeletionResponse({ runtime }: TestApp, duringRequest?: () => unknown) {
  jest.spyOn(runtime.apiClient, 'sendRequest').mockImplementationOnce(async () => {
    await duringRequest?.();
    throw Object.assign(new Error('Timeout exceeded'), { code: 'timeout', status: null });
  });
  await Promise.allSettled([runtime.store.dispatch(deleteAccount(STUB_USER_ID))]);
}

function readStorage({ device }: TestApp) {
  return [...device.storage.values.values()].join();
}

async function expectDeletedAccount(app: TestApp) {
  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  await waitFor(() => expect(readStorage(app)).not.toContain('North gate'));
}

test('a revocation after a lost response completes the deletion', async () => {
  const app = await renderUnsentHelpRequest();

  await loseDeletionResponse(app, () => revokeSession(app));

  await expectDeletedAccount(app);
});

test('a revocation before the timeout completes the deletion', async () => {
  const app = await renderUnsentHelpRequest();

  await loseDeletionResponse(app, async () => {
    revokeSession(app);
    app.stub.emitEvent('resync');
    await screen.findByText(/You were signed out/);
  });

  await expectDeletedAccount(app);
});

test('a revocation at the next launch completes the deletion', async () => {
  const app = await renderUnsentHelpRequest();
  await loseDeletionResponse(app, () => app.stub.stallRoute('getAccount'));

  revokeSession(app);
  await app.relaunch();

  await expectDeletedAccount(app);
});

test('a lost request does not turn a later revocation into a deletion', async () => {
  const app = await renderUnsentHelpRequest();
  await loseDeletionResponse(app);
  await waitFor(() =>
    expect(app.runtime.store.getState().session.isDeletionUnconfirmed).toBe(false),
  );

  revokeSession(app);
  app.stub.emitEvent('resync');

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
  expect(readStorage(app)).toContain('North gate');
});
