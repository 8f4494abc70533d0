import { buildSentAlert } from '@frostcall/dev/api-stub/builders';
import { STUB_TOKENS } from '@frostcall/dev/api-stub/modules/auth';
import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../test/render-app';
import { selectIsSignedIn } from './session-slice';
import { signOut } from './session-thunks';

const ALERT_TITLE = 'Second shift is cancelled';

async function renderFeed() {
  const app = await renderApp({
    prepare(stub) {
      const alert = buildSentAlert({ title: ALERT_TITLE });
      stub.records.alerts.set(alert.id, alert);
    },
  });
  await screen.findByText(ALERT_TITLE);
  return app;
}

test('a session survives a relaunch, with its tokens only in the keychain', async () => {
  const app = await renderFeed();

  await app.relaunch();

  expect(await screen.findByText(ALERT_TITLE)).toBeOnTheScreen();
  expect([...app.device.storage.values.values()].join()).not.toContain(STUB_TOKENS.refreshToken);
});

test('a sign-out revokes the session and clears the tokens and the cached data', async () => {
  const { runtime, stub, device } = await renderFeed();

  await runtime.store.dispatch(signOut());

  await waitFor(() =>
    expect(stub.getRequests('logOut')).toMatchObject([
      { body: { refreshToken: STUB_TOKENS.refreshToken } },
    ]),
  );
  expect(device.secureStorage.values.size).toBe(0);
  const remainingText = JSON.stringify([
    runtime.store.getState(),
    ...device.storage.values.values(),
  ]);
  expect(remainingText).not.toContain(ALERT_TITLE);
  expect(remainingText).not.toContain(stub.records.account.user.email);
});

test('a sign-out does not wait for the server', async () => {
  const { runtime, stub } = await renderFeed();
  stub.stallRoute('logOut');

  void runtime.store.dispatch(signOut());

  expect(selectIsSignedIn(runtime.store.getState())).toBe(false);
  expect(await screen.findByLabelText('Work email')).toBeOnTheScreen();
});

test('a revoked session leads to Sign-in with a notice', async () => {
  const app = await renderFeed();
  await app.waitForSocket();
  app.stub.failRoute('getAccount', 'unauthorized');
  app.stub.failRoute('refreshSession', 'unauthorized');

  app.stub.disconnectSockets();

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});

test('a keychain read that throws at launch keeps the session, and a later request reads again', async () => {
  const app = await renderFeed();
  await app.waitForSocket();
  const getItem = jest
    .spyOn(app.device.secureStorage, 'getItem')
    .mockRejectedValue(new Error('Locked'));
  await app.relaunch();
  expect(selectIsSignedIn(app.runtime.store.getState())).toBe(true);
  await app.waitForSocket();
  const alert = buildSentAlert({ title: 'Roads are open again' });
  app.stub.records.alerts.set(alert.id, alert);

  getItem.mockRestore();
  app.stub.emitEvent('resync');

  expect(await screen.findByText(alert.title)).toBeOnTheScreen();
});

test.each([
  ['empty', null],
  ['corrupt', '{"sessionToken'],
])('a keychain that is %s at launch leads to Sign-in', async (_label, value) => {
  const app = await renderFeed();
  jest.spyOn(app.device.secureStorage, 'getItem').mockResolvedValue(value);

  await app.relaunch();

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});

test('keychain tokens left by an uninstalled app do not sign anyone in', async () => {
  await renderApp({
    isSignedIn: false,
    prepare: (_stub, device) =>
      device.secureStorage.values.set('session-tokens', JSON.stringify(STUB_TOKENS)),
  });

  expect(await screen.findByLabelText('Work email')).toBeOnTheScreen();
});
