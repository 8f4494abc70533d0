import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../test/form-actions';
import { renderApp } from '../../../test/render-app';

async function renderFilledForm(isSignedIn = false) {
  const app = await renderApp({ isSignedIn });
  await app.navigate('ResetPassword', { token: 'abc' });
  await fillField('New password', 'a-new-password');
  return app;
}

test.each([
  ['signed out', false],
  ['signed in', true],
])('a new password leads to the feed when %s', async (_label, isSignedIn) => {
  const { stub } = await renderFilledForm(isSignedIn);

  await pressButton('Save and sign in');

  expect(await screen.findByText('No alerts yet')).toBeOnTheScreen();
  expect(stub.getRequests('resetPassword')).toMatchObject([
    { body: { token: 'abc', password: 'a-new-password' } },
  ]);
});

test('an expired link offers a new one', async () => {
  const { stub } = await renderFilledForm();
  stub.failRoute('resetPassword', 'reset_link_invalid');

  await pressButton('Save and sign in');
  await pressButton('Get a new link');

  expect(await screen.findByRole('button', { name: 'Send reset link' })).toBeOnTheScreen();
});
