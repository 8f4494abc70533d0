import type { ApiStub } from '@frostcall/dev/api-stub/api-stub';
import { buildSite, STUB_SITE_ID } from '@frostcall/dev/api-stub/builders';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/render-app';
import { pressButton } from '../../../../test/render-draft-review';

async function renderNewMessage(prepare?: (stub: ApiStub) => void) {
  const app = await renderApp({ role: 'lead', prepare });
  await app.navigate('NewMessage');
  return app;
}

async function pressRadio(name: string) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

test('a template creates a draft that opens in review', async () => {
  const { stub } = await renderNewMessage();
  await pressRadio('Site closed');

  await pressButton('Continue to review');

  expect(await screen.findByRole('button', { name: /^Approve & Send/ })).toBeOnTheScreen();
  expect(stub.getRequests('createDraft')).toMatchObject([
    { body: { siteId: STUB_SITE_ID, title: 'Site closed today', severity: 'Severe' } },
  ]);
});

test('a blank message shows an error beside each empty field', async () => {
  await renderNewMessage();

  await pressButton('Continue to review');

  expect(await screen.findAllByText('Fill this in.')).toHaveLength(2);
});

test('a lead of several sites must choose one', async () => {
  const site = buildSite({ name: 'Erie Depot' });
  const { stub } = await renderNewMessage(({ records }) => records.sites.set(site.id, site));
  await pressRadio('Late start');
  await pressButton('Continue to review');
  await screen.findByText('Choose the site that this message is for.');

  await pressButton('Choose a site');
  await pressRadio('Erie Depot');
  await pressButton('Continue to review');

  await screen.findByRole('button', { name: /^Approve & Send/ });
  expect(stub.getRequests('createDraft')).toMatchObject([{ body: { siteId: site.id } }]);
});

test('a template asks before it replaces typed text', async () => {
  await renderNewMessage();
  fireEvent.changeText(await screen.findByLabelText('Title'), 'My title');

  await pressRadio('All clear');

  expect(await screen.findByText('Replace what you typed?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title', { includeHiddenElements: true })).toHaveDisplayValue(
    'My title',
  );
});

test('a failed request shows its cause and keeps the text', async () => {
  await renderNewMessage(stub => stub.failRoute('createDraft'));
  await pressRadio('Site closed');

  await pressButton('Continue to review');

  expect(await screen.findByText(/Frostcall had a problem/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Site closed today');
});

test('a lead with no site is asked to add one', async () => {
  await renderNewMessage(({ records }) => records.sites.clear());

  expect(await screen.findByText('No sites yet')).toBeOnTheScreen();
});
