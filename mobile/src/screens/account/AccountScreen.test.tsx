import type { FakeDevice } from '@frostcall/dev/fakes/device/fake-device';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../test/form-actions';
import { renderApp } from '../../../test/render-app';
import { submitCheckIn } from '../../store/outbox-thunks';
import { selectIsBiometricEnabled } from '../../store/session-slice';
import { selectAppearance } from '../../store/settings-slice';

const PHONE_LABEL = 'Phone number (optional)';

async function renderAccount(biometrics: Partial<FakeDevice['biometrics']> = {}) {
  const app = await renderApp({
    prepare: (_stub, device) => Object.assign(device.biometrics, biometrics),
  });
  await app.navigate('Tabs', { screen: 'Account' });
  return app;
}

async function switchBiometrics(isOn: boolean) {
  fireEvent(await screen.findByLabelText('Unlock with Face ID'), 'valueChange', isOn);
}

test('the header shows the profile', async () => {
  await renderAccount();

  expect(await screen.findByText('Maya Ortiz')).toBeOnTheScreen();
  expect(screen.getByText('maya.ortiz@lakeside.example')).toBeOnTheScreen();
  expect(screen.getByText('Employee · Lakeside Logistics')).toBeOnTheScreen();
});

test('a saved name and phone number show on Account', async () => {
  await renderAccount();
  await pressButton(/Edit profile/);

  await fillField('Name', 'Maya Lind');
  await fillField(PHONE_LABEL, '(716) 555-0142');
  await pressButton('Save');

  expect(await screen.findByText('Maya Lind')).toBeOnTheScreen();
  expect(screen.getByText('(716) 555-0142')).toBeOnTheScreen();
});

test('an invalid phone number is reported and not sent', async () => {
  const { stub } = await renderAccount();
  await pressButton(/Edit profile/);

  await fillField(PHONE_LABEL, '555');
  await pressButton('Save');

  expect(await screen.findByText(/This doesn't look right/)).toBeOnTheScreen();
  expect(stub.getRequests('updateAccount')).toEqual([]);
});

test('a failed save is shown and keeps the input', async () => {
  const { stub } = await renderAccount();
  stub.failRoute('updateAccount');
  await pressButton(/Edit profile/);

  await fillField('Name', 'Maya Lind');
  await pressButton('Save');

  expect(await screen.findByText(/Frostcall had a problem/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya Lind');
});

test('biometric unlock turns on after a passed prompt, and off again', async () => {
  const { runtime, device } = await renderAccount();

  await switchBiometrics(true);
  await waitFor(() => expect(selectIsBiometricEnabled(runtime.store.getState())).toBe(true));
  await switchBiometrics(false);

  expect(selectIsBiometricEnabled(runtime.store.getState())).toBe(false);
  expect(device.biometrics.promptCount).toBe(1);
});

test('biometric unlock stays off after a failed prompt', async () => {
  const { runtime } = await renderAccount({ promptResult: 'failed' });

  await switchBiometrics(true);

  expect(await screen.findByText(/the lock stays off/)).toBeOnTheScreen();
  expect(selectIsBiometricEnabled(runtime.store.getState())).toBe(false);
});

test('a phone with no enrolled biometrics explains the disabled toggle', async () => {
  await renderAccount({ biometryType: null });

  expect(await screen.findByText(/Set up face or fingerprint unlock/)).toBeOnTheScreen();
  // The native switch names its props differently on each platform.
  expect(screen.UNSAFE_getByProps({ 'aria-label': 'Unlock with biometrics' }).props).toMatchObject({
    value: false,
    disabled: true,
  });
});

test('the appearance can be chosen', async () => {
  const { runtime } = await renderAccount();

  await pressButton(/Appearance/);
  fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  expect(selectAppearance(runtime.store.getState())).toBe('dark');
});

test('About states the limits of the service', async () => {
  await renderAccount();

  await pressButton('About and limits');

  expect(await screen.findByText('Not an emergency service')).toBeOnTheScreen();
  expect(screen.getByText('Alerts may be delayed or fail')).toBeOnTheScreen();
  expect(screen.getByText(/Relayed as is/)).toBeOnTheScreen();
  expect(screen.getByText(/not affiliated with/)).toBeOnTheScreen();
});

test('a confirmed sign-out leads to Sign-in', async () => {
  await renderAccount();

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  expect(await screen.findByLabelText('Work email')).toBeOnTheScreen();
});

test('sign-out warns of unsent items', async () => {
  const { stub, runtime, device } = await renderAccount();
  stub.failRoute('putCheckIn');
  await runtime.store.dispatch(submitCheckIn({ alertId: device.generateUuid(), response: 'safe' }));

  await pressButton('Sign out');

  expect(await screen.findByText("1 check-in or report hasn't been sent.")).toBeOnTheScreen();
});
