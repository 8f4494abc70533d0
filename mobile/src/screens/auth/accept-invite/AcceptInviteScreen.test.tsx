import { randomUUID } from 'node:crypto';
import type { ErrorCode } from '@frostcall/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../../test/form-actions';
import { renderApp } from '../../../../test/render-app';
import { selectAccount } from '../../../store/session-slice';

async function renderInvite({
  errorCode,
  isSignedIn = false,
}: { errorCode?: ErrorCode; isSignedIn?: boolean } = {}) {
  const app = await renderApp({ isSignedIn });
  if (errorCode) app.stub.failRoute('getInvite', errorCode);
  await app.navigate('AcceptInvite', { token: 'abc' });
  return app;
}

async function submitInvite(password = 'snow-day-2027') {
  await fillField('Your name', 'Maya Ortiz');
  await fillField('Choose a password', password);
  await pressButton('Accept invite');
}

test('a name and a password lead to the feed', async () => {
  const { stub } = await renderInvite();

  await submitInvite();

  expect(await screen.findByText('No alerts yet')).toBeOnTheScreen();
  expect(stub.getRequests('acceptInvite')).toMatchObject([
    { body: { token: 'abc', displayName: 'Maya Ortiz', password: 'snow-day-2027' } },
  ]);
});

test('a short password is reported and not sent', async () => {
  const { stub } = await renderInvite();

  await submitInvite('short');

  expect(await screen.findByText('Use at least 10 characters.')).toBeOnTheScreen();
  expect(stub.getRequests('acceptInvite')).toEqual([]);
});

test.each([
  ['invite_expired', 'This invite has expired'],
  ['invite_used', 'This invite was already used'],
  ['invite_invalid', "This invite link doesn't work"],
  ['not_set_up', "Your company isn't set up"],
] as const)('%s has its own state, which leads back to Sign-in', async (errorCode, title) => {
  await renderInvite({ errorCode });

  expect(await screen.findByText(title)).toBeOnTheScreen();
  await pressButton('Back to sign in');
  expect(await screen.findByLabelText('Work email')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const { stub } = await renderInvite({ errorCode: 'service_unavailable' });
  await screen.findByText("Couldn't open your invite");
  stub.restoreRoute('getInvite');

  await pressButton('Retry');

  expect(await screen.findByText('Join Lakeside Logistics')).toBeOnTheScreen();
});

test('a server failure keeps the form', async () => {
  const { stub } = await renderInvite();
  stub.failRoute('acceptInvite');

  await submitInvite();

  expect(await screen.findByText(/Frostcall had a problem/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Maya Ortiz');
});

test("another company's member is told what to do", async () => {
  const { stub } = await renderInvite();
  stub.failRoute('acceptInvite', 'other_membership_active');

  await submitInvite();

  expect(await screen.findByText('You already belong to another company')).toBeOnTheScreen();
});

test('accepting while signed in replaces the current session', async () => {
  const { stub, runtime } = await renderInvite({ isSignedIn: true });
  await screen.findByText(/You're signed in as maya.ortiz@lakeside.example/);
  const newUserId = randomUUID();
  stub.records.account = {
    ...stub.records.account,
    user: { ...stub.records.account.user, id: newUserId },
  };

  await submitInvite();

  await waitFor(() => expect(selectAccount(runtime.store.getState())?.user.id).toBe(newUserId));
  expect(await screen.findByText('No alerts yet')).toBeOnTheScreen();
  await waitFor(() => expect(stub.getRequests('logOut')).toHaveLength(1));
});
