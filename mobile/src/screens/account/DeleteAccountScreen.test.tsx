import { randomUUID } from 'node:crypto';
import type { ApiStub } from '@frostcall/dev/api-stub/api-stub';
import { act, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../test/form-actions';
import { renderApp } from '../../../test/render-app';
import { submitCheckIn } from '../../store/outbox-thunks';

const FIELD_LABEL = 'Type DELETE to confirm';
const BUTTON_NAME = 'Delete my account';

async function renderScreen(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await app.navigate('DeleteAccount');
  return app;
}

async function submitDeletion() {
  await fillField(FIELD_LABEL, 'DELETE');
  await pressButton(BUTTON_NAME);
}

function setSolelyLedSites(stub: ApiStub, names: string[]) {
  stub.handlers.listSolelyLedSites = () => ({
    sites: names.map(name => ({ id: randomUUID(), name })),
  });
}

test('the button is disabled until DELETE is typed', async () => {
  await renderScreen();

  await fillField(FIELD_LABEL, 'DELET');

  expect(screen.getByRole('button', { name: BUTTON_NAME })).toBeDisabled();
});

test("deletion signs out and removes the user's unsent notes from the phone", async () => {
  const { stub, runtime, device } = await renderScreen();
  const getStoredText = () => [...device.storage.values.values()].join();
  stub.failRoute('putCheckIn');
  await runtime.store.dispatch(
    submitCheckIn({ alertId: randomUUID(), response: 'need_help', note: 'North gate' }),
  );
  expect(getStoredText()).toContain('North gate');

  await submitDeletion();

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  await waitFor(() => expect(getStoredText()).not.toContain('North gate'));
});

test('a failed deletion is shown and keeps the session', async () => {
  await renderScreen({ prepare: stub => stub.failRoute('deleteAccount') });

  await submitDeletion();

  expect(await screen.findByText(/Frostcall had a problem/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: BUTTON_NAME })).toBeEnabled();
});

test('offline, deletion is disabled with a notice', async () => {
  const { device } = await renderScreen();
  await fillField(FIELD_LABEL, 'DELETE');

  act(() => device.network.setOnline(false));

  expect(screen.getByText('Connect to the internet to continue.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: BUTTON_NAME })).toBeDisabled();
});

test("a site's last lead is warned and can still delete", async () => {
  await renderScreen({ role: 'lead', prepare: stub => setSolelyLedSites(stub, ['Buffalo Hub']) });

  expect(await screen.findByText("You're the only safety lead of Buffalo Hub.")).toBeOnTheScreen();
  await submitDeletion();
  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
});

test('the warning names three sites and counts the rest', async () => {
  await renderScreen({ role: 'lead', prepare: stub => setSolelyLedSites(stub, [...'ABCDE']) });

  expect(await screen.findByText(/of 5 sites: A, B, C, and 2 more\./)).toBeOnTheScreen();
});

test('a failed last-lead check does not block deletion', async () => {
  await renderScreen({ role: 'lead', prepare: stub => stub.failRoute('listSolelyLedSites') });

  expect(await screen.findByText(/Couldn't check whether/)).toBeOnTheScreen();
  await submitDeletion();
  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
});
