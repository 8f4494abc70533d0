import { STUB_USER_ID } from '@frostcall/dev/api-stub/builders';
import { act, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../test/form-actions';
import { renderApp, type TestApp } from '../../../test/render-app';
import type { PromptResult } from '../../device/biometrics';
import { biometricSettingChanged, selectUnlockFailureCount } from '../../store/session-slice';
import { LOCK_TIMEOUT_MS } from './lock/useLock';

const LOCK_TITLE = 'Frostcall is locked';
const FEED_TEXT = 'No alerts yet';
const PROMPT_BUTTON = 'Unlock with Face ID';

async function renderUnlockedApp(promptResult: PromptResult = 'cancelled') {
  const app = await renderApp();
  await screen.findByText(FEED_TEXT);
  app.device.biometrics.promptResult = promptResult;
  act(
    () =>
      void app.runtime.store.dispatch(
        biometricSettingChanged({ userId: STUB_USER_ID, isEnabled: true }),
      ),
  );
  return app;
}

/** Resolves once the prompt that opens at launch has its result. */
async function renderLockedApp(promptResult: PromptResult = 'cancelled') {
  const app = await renderUnlockedApp(promptResult);
  await app.relaunch();
  await waitFor(() => expect(app.device.biometrics.promptCount).toBe(1));
  return app;
}

function returnFromBackground(app: TestApp, elapsedMs: number) {
  app.setAppState('background');
  const getNow = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + elapsedMs);
  app.setAppState('active');
  getNow.mockRestore();
}

async function submitPassword() {
  await pressButton('Use password');
  await fillField('Password', 'snow-day-2027');
  await pressButton('Unlock');
}

const getFailureCount = (app: TestApp) => selectUnlockFailureCount(app.runtime.store.getState());

test('at launch the screens load behind the lock, with the emergency notice in front', async () => {
  const app = await renderUnlockedApp();

  await app.relaunch();

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  expect(await screen.findByText(FEED_TEXT, { includeHiddenElements: true })).not.toBeVisible();
  expect(screen.getByText(/In an emergency, call 911/)).toBeVisible();
});

test('a passed prompt unlocks', async () => {
  await renderLockedApp('succeeded');

  expect(await screen.findByText(FEED_TEXT)).toBeVisible();
});

test('a cancelled prompt is not a failure', async () => {
  const app = await renderLockedApp('cancelled');

  await screen.findByRole('button', { name: PROMPT_BUTTON, disabled: false });

  expect(getFailureCount(app)).toBe(0);
});

test('three failures sign the user out, counted across a relaunch and both methods', async () => {
  const app = await renderLockedApp('failed');
  await screen.findByText(/2 tries left/);
  await app.relaunch();
  await screen.findByText(/1 try left/);
  app.stub.failRoute('verifyPassword', 'invalid_credentials');

  await submitPassword();

  expect(await screen.findByText(/after three failed unlock attempts/)).toBeVisible();
  await waitFor(() => expect(app.stub.getRequests('logOut')).toHaveLength(1));
});

test('the right password unlocks and resets the count', async () => {
  const app = await renderLockedApp('failed');

  await submitPassword();

  expect(await screen.findByText(FEED_TEXT)).toBeVisible();
  expect(getFailureCount(app)).toBe(0);
});

test('a password that the server could not check is not a failure', async () => {
  const app = await renderLockedApp();
  app.stub.failRoute('verifyPassword', 'service_unavailable');

  await submitPassword();

  expect(await screen.findByText(/Frostcall isn't responding/)).toBeVisible();
  expect(getFailureCount(app)).toBe(0);
});

test('offline, the password says that it needs a connection', async () => {
  const app = await renderLockedApp();
  act(() => app.device.network.setOnline(false));

  await pressButton('Use password');

  expect(await screen.findByText('Checking your password needs a connection.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeDisabled();
});

test('a phone whose biometrics were removed stays locked and asks for the password', async () => {
  const app = await renderUnlockedApp('succeeded');
  app.device.biometrics.biometryType = null;

  await app.relaunch();

  expect(await screen.findByLabelText('Password')).toBeVisible();
  expect(app.device.biometrics.promptCount).toBe(0);
});

test.each([
  ['5 minutes in the background lock', LOCK_TIMEOUT_MS, true],
  ['4 minutes in the background do not lock', 4 * 60_000, false],
  ['a clock that was set back locks', -60_000, true],
])('%s', async (_label, elapsedMs, isLocked) => {
  const app = await renderUnlockedApp();

  returnFromBackground(app, elapsedMs);

  expect(screen.queryByText(LOCK_TITLE) !== null).toBe(isLocked);
});

test('the background never locks while the setting is off', async () => {
  const app = await renderApp();

  returnFromBackground(app, LOCK_TIMEOUT_MS);

  expect(await screen.findByText(FEED_TEXT)).toBeVisible();
});

test('typed text survives the lock', async () => {
  const app = await renderUnlockedApp('succeeded');
  await app.navigate('ProfileEdit');
  await fillField('Name', 'Maya O.');

  returnFromBackground(app, LOCK_TIMEOUT_MS);

  expect(screen.queryByLabelText('Name')).toBeNull();
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Maya O.');
});

test('a screen that a link or notification opens stays hidden until the unlock', async () => {
  const app = await renderLockedApp();

  await app.navigate('ProfileEdit');

  expect(await screen.findByLabelText('Name', { includeHiddenElements: true })).not.toBeVisible();
  app.device.biometrics.promptResult = 'succeeded';
  await pressButton(PROMPT_BUTTON);
  expect(await screen.findByLabelText('Name')).toBeVisible();
});

test('after a sign-out from the lock, the password signs in and the setting is still on', async () => {
  const app = await renderLockedApp();
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await fillField('Work email', 'maya.ortiz@lakeside.example');
  await pressButton('Continue');
  await fillField('Password', 'snow-day-2027');
  await pressButton('Sign in');
  expect(await screen.findByText(FEED_TEXT)).toBeVisible();

  await app.relaunch();

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
});
