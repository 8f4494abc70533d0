import { act, screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../../test/form-actions';
import { renderApp } from '../../../../test/render-app';

const EMAIL = 'maya.ortiz@lakeside.example';

async function renderPasswordStep() {
  const app = await renderApp({ isSignedIn: false });
  await fillField('Work email', ' Maya.Ortiz@Lakeside.example ');
  await pressButton('Continue');
  await fillField('Password', 'snow-day-2027');
  return app;
}

test('an email and a password lead to the feed, with one server call', async () => {
  const { stub } = await renderPasswordStep();
  expect(stub.requests).toEqual([]);

  await pressButton('Sign in');

  expect(await screen.findByText('No alerts yet')).toBeOnTheScreen();
  expect(stub.getRequests('logIn')).toMatchObject([
    { body: { email: EMAIL, password: 'snow-day-2027' } },
  ]);
});

test('an invalid email is reported beside its field', async () => {
  await renderApp({ isSignedIn: false });

  await fillField('Work email', 'maya');
  await pressButton('Continue');

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
});

test.each([
  ['invalid_credentials', /That password isn't right/],
  ['rate_limited', /Too many attempts/],
  ['internal_error', /Frostcall had a problem/],
] as const)('%s is explained and the password is kept', async (code, message) => {
  const { stub } = await renderPasswordStep();
  stub.failRoute('logIn', code);

  await pressButton('Sign in');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('snow-day-2027');
});

test('a user with no membership is blocked, and can correct the email', async () => {
  const { stub } = await renderPasswordStep();
  stub.failRoute('logIn', 'not_set_up');

  await pressButton('Sign in');

  expect(await screen.findByText("Your company isn't set up")).toBeOnTheScreen();
  expect(screen.getByText('No organization account found')).toBeOnTheScreen();
  await pressButton('Use a different email');
  expect(await screen.findByLabelText('Work email')).toHaveDisplayValue(EMAIL);
});

test('offline, signing in is disabled with a notice', async () => {
  const { device } = await renderPasswordStep();

  act(() => device.network.setOnline(false));

  expect(await screen.findByText("You're offline.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

test('the password can be revealed', async () => {
  await renderPasswordStep();
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('Forgot password sends a link to the email that was entered', async () => {
  const { stub } = await renderPasswordStep();

  await pressButton('Forgot password?');
  await pressButton('Send reset link');

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  expect(stub.getRequests('requestPasswordReset')).toMatchObject([{ body: { email: EMAIL } }]);
});

test('a pasted invite link opens Accept Invite', async () => {
  const { stub } = await renderApp({ isSignedIn: false });

  await pressButton('I have an invite link');
  await fillField('Invite link', 'https://frostcall.example/invite/abc');
  await pressButton('Continue');

  expect(await screen.findByText('Join Lakeside Logistics')).toBeOnTheScreen();
  expect(stub.getRequests('getInvite')).toMatchObject([{ params: { token: 'abc' } }]);
});

test('pasted text that is no invite link is reported', async () => {
  await renderApp({ isSignedIn: false });

  await pressButton('I have an invite link');
  await fillField('Invite link', 'hello');
  await pressButton('Continue');

  expect(await screen.findByText(/This isn't a Frostcall invite link/)).toBeOnTheScreen();
});
