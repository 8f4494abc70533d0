import { randomUUID } from 'node:crypto';
import { buildSentAlert } from '@frostcall/dev/api-stub/builders';
import { STUB_TOKENS } from '@frostcall/dev/api-stub/modules/auth';
import { screen, waitFor } from '@testing-library/react-native';
import type { TestApp } from '../../test/render-app';
import { renderFeed } from '../../test/render-feed';
import { selectUserId } from './outbox-selectors';
import { submitCheckIn } from './outbox-thunks';
import { startSession } from './session-thunks';

const OUTBOX_KEY = 'persist:outbox';

/** Returns the function that makes `failingKey` readable again. */
async function relaunchWithFailingRead(app: TestApp, failingKey: string) {
  const { storage } = app.device;
  const getItem = storage.getItem.bind(storage);
  storage.getItem = key =>
    key === failingKey ? Promise.reject(new Error('Read failed')) : getItem(key);
  await app.relaunch();
  return () => void (storage.getItem = getItem);
}

function queueHelpRequest({ runtime }: TestApp, alertId: string, note: string) {
  return runtime.store.dispatch(submitCheckIn({ alertId, response: 'need_help', note }));
}

async function renderStoredHelpRequest() {
  const alert = buildSentAlert();
  const app = await renderFeed([alert]);
  app.stub.failRoute('putCheckIn');
  await queueHelpRequest(app, alert.id, 'North gate');
  return { app, alert };
}

test('an outbox that cannot be read is not overwritten', async () => {
  const { app } = await renderStoredHelpRequest();

  await relaunchWithFailingRead(app, OUTBOX_KEY);

  await screen.findByText("Couldn't save to this phone.");
  expect(app.device.storage.values.get(OUTBOX_KEY)).toContain('North gate');
});

test('an outbox that becomes readable is sent without a relaunch', async () => {
  const { app, alert } = await renderStoredHelpRequest();
  const restoreRead = await relaunchWithFailingRead(app, OUTBOX_KEY);
  await screen.findByText("Couldn't save to this phone.");
  app.setAppState('background');
  app.stub.restoreRoute('putCheckIn');

  restoreRead();
  app.setAppState('active');

  await waitFor(() => expect(alert.checkIn).toMatchObject({ note: 'North gate' }));
  await waitFor(() => expect(screen.queryByText("Couldn't save to this phone.")).toBeNull());
});

test('items from before and after a failed read are stored once each, oldest first', async () => {
  const { app, alert } = await renderStoredHelpRequest();
  const restoreRead = await relaunchWithFailingRead(app, OUTBOX_KEY);
  await queueHelpRequest(app, alert.id, 'South gate');

  restoreRead();
  await Promise.all([
    queueHelpRequest(app, alert.id, 'East gate'),
    queueHelpRequest(app, alert.id, 'West gate'),
  ]);

  expect(app.device.storage.values.get(OUTBOX_KEY)?.match(/\w+ gate/g)).toEqual([
    'North gate',
    'South gate',
    'East gate',
    'West gate',
  ]);
});

test('a sign-in replaces an account that could not be read', async () => {
  const app = await renderFeed([buildSentAlert()]);
  const restoreRead = await relaunchWithFailingRead(app, 'persist:frostcall');
  const { account } = app.stub.records;
  account.user.id = randomUUID();
  await app.runtime.store.dispatch(startSession({ ...account, ...STUB_TOKENS }));

  restoreRead();
  await app.relaunch();

  expect(selectUserId(app.runtime.store.getState())).toBe(account.user.id);
});
