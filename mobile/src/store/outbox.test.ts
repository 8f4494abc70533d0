import { ApiError, type CheckInInput, type CheckInResponse } from '@frostcall/contract';
import { buildSentAlert } from '@frostcall/dev/api-stub/builders';
import { STUB_TOKENS } from '@frostcall/dev/api-stub/modules/auth';
import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderFeed } from '../../test/render-feed';
import { sendOutbox, submitCheckIn } from './outbox-thunks';
import { endSession, startSession } from './session-thunks';

async function renderOutbox() {
  const alerts = [buildSentAlert(), buildSentAlert()] as const;
  const app = await renderFeed([...alerts]);
  const storedInputs: CheckInInput[] = [];
  const { putCheckIn } = app.stub.handlers;
  app.stub.handlers.putCheckIn = input => {
    storedInputs.push(input.body);
    return putCheckIn(input);
  };
  return {
    app,
    alerts,
    storedInputs,
    getItems: () => app.runtime.store.getState().outbox.items,
    submitResponse: (alertIndex: 0 | 1, response: CheckInResponse, tappedAt?: Date) =>
      app.runtime.store.dispatch(
        submitCheckIn({ alertId: alerts[alertIndex].id, response }, tappedAt),
      ),
    restoreServer: async () => {
      app.stub.restoreRoute('putCheckIn');
      await app.runtime.store.dispatch(sendOutbox());
    },
  };
}

test('a check-in is in storage before its request arrives', async () => {
  const { app, submitResponse } = await renderOutbox();
  const { putCheckIn } = app.stub.handlers;
  let isStored = false;
  app.stub.handlers.putCheckIn = input => {
    isStored = app.device.storage.values.get('persist:outbox')!.includes(input.body.requestId);
    return putCheckIn(input);
  };

  await submitResponse(0, 'safe');

  expect(isStored).toBe(true);
});

test('a help request goes before an older check-in', async () => {
  const { app, submitResponse, restoreServer, storedInputs } = await renderOutbox();
  app.stub.failRoute('putCheckIn');
  await submitResponse(0, 'got_it');
  await submitResponse(1, 'need_help');

  await restoreServer();

  expect(storedInputs.map(input => input.response)).toEqual(['need_help', 'got_it']);
});

test('a stalled check-in does not delay a help request', async () => {
  const { app, submitResponse, storedInputs } = await renderOutbox();
  app.stub.stallRoute('putCheckIn');
  void submitResponse(0, 'got_it');
  await waitFor(() => expect(app.stub.getRequests('putCheckIn')).toHaveLength(1));
  app.stub.restoreRoute('putCheckIn');

  await submitResponse(0, 'need_help');

  expect(storedInputs).toMatchObject([{ response: 'need_help' }]);
});

test('a later response does not replace a queued help request', async () => {
  const { app, submitResponse, restoreServer, storedInputs } = await renderOutbox();
  app.stub.failRoute('putCheckIn');
  await submitResponse(0, 'need_help');
  await submitResponse(0, 'got_it');
  await submitResponse(0, 'safe');

  await restoreServer();

  expect(storedInputs.map(input => input.response)).toEqual(['need_help', 'safe']);
});

test('a tap after the clock was set back is not dated before the previous tap', async () => {
  const { submitResponse, storedInputs } = await renderOutbox();
  await submitResponse(0, 'got_it');

  await submitResponse(0, 'safe', new Date('2020-01-01'));

  expect(storedInputs[1]!.updatedAt).toBe(storedInputs[0]!.updatedAt);
});

test('a rejected item is shown and blocks no other', async () => {
  const { app, alerts, submitResponse, restoreServer, getItems } = await renderOutbox();
  app.stub.failRoute('putCheckIn');
  await submitResponse(0, 'got_it');
  await submitResponse(1, 'safe');
  app.stub.records.alerts.delete(alerts[0].id);

  await restoreServer();

  expect(getItems()).toMatchObject([{ alertId: alerts[0].id, rejectionCode: 'not_found' }]);
  expect(await screen.findByText('Your check-in "Got it" wasn\'t accepted')).toBeOnTheScreen();
});

test.each(['rate_limited', 'internal_error', 'unauthorized'] as const)(
  'an item that gets %s stays queued',
  async code => {
    const { app, submitResponse, getItems } = await renderOutbox();
    app.stub.handlers.putCheckIn = () => Promise.reject(new ApiError(code, 'Set to fail'));

    await submitResponse(0, 'safe');

    expect(getItems()).toMatchObject([{ hasFailed: true, rejectionCode: null }]);
  },
);

test.each(['reconnect', 'return to the foreground'])('a %s starts an attempt', async trigger => {
  const { app, submitResponse } = await renderOutbox();
  app.stub.failRoute('putCheckIn');
  app.device.network.setOnline(trigger !== 'reconnect');
  app.setAppState(trigger === 'reconnect' ? 'active' : 'background');
  await submitResponse(0, 'safe');
  await screen.findByText(/^I'm safe · Queued at/);
  const sendRequest = jest.spyOn(app.runtime.apiClient, 'sendRequest');

  act(() => app.device.network.setOnline(true));
  app.setAppState('active');
  // Only microtasks have run since the trigger, so the retry timer cannot be the cause.
  for (let count = 0; count < 50; count += 1) await Promise.resolve();

  expect(sendRequest).toHaveBeenCalledWith(expect.objectContaining({ method: 'PUT' }));
});

test('an item survives a sign-out and is sent only as the user who wrote it', async () => {
  const { app, submitResponse, restoreServer, storedInputs } = await renderOutbox();
  const { dispatch } = app.runtime.store;
  const { account } = app.stub.records;
  const otherUser = { ...account.user, id: crypto.randomUUID() };
  app.stub.failRoute('putCheckIn');
  await submitResponse(0, 'need_help');
  await dispatch(endSession('revoked'));

  await dispatch(startSession({ ...account, user: otherUser, ...STUB_TOKENS }));
  await restoreServer();
  expect(storedInputs).toEqual([]);

  await dispatch(startSession({ ...account, ...STUB_TOKENS }));
  await waitFor(() => expect(storedInputs).toMatchObject([{ response: 'need_help' }]));
});

test('a failed storage write is shown, and the check-in is still sent', async () => {
  const app = await renderFeed([buildSentAlert()]);
  app.device.storage.setItem = () => Promise.reject(new Error('Disk full'));

  await pressButton("I'm safe");

  expect(await screen.findByText(/^I'm safe · \d/)).toBeOnTheScreen();
  expect(screen.getByText("Couldn't save to this phone.")).toBeOnTheScreen();
});
