import { randomUUID } from 'node:crypto';
import type { Draft } from '@frostcall/contract';
import type { ApiStub } from '@frostcall/dev/api-stub/api-stub';
import { buildDraft } from '@frostcall/dev/api-stub/builders';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/render-draft-review';

function buildOwnMessage(title: string, values: Partial<Draft> = {}) {
  return buildDraft({ kind: 'manual', sourceEvent: null, title, ...values });
}

async function renderQueue(drafts: Draft[], prepare?: (stub: ApiStub) => void) {
  const app = await renderApp({
    role: 'lead',
    prepare(stub) {
      drafts.forEach(draft => stub.records.drafts.set(draft.id, draft));
      prepare?.(stub);
    },
  });
  await app.navigate('Tabs', { screen: 'Drafts' });
  return app;
}

test('an empty queue says that no draft is waiting', async () => {
  await renderQueue([]);

  expect(await screen.findByText('No drafts waiting')).toBeOnTheScreen();
});

test('a lead with no site is asked to add one', async () => {
  await renderQueue([], stub => stub.records.sites.clear());

  await pressButton('Add site');

  expect(await screen.findByLabelText('Latitude')).toBeOnTheScreen();
});

test('drafts are grouped by site, with the most severe site first', async () => {
  const erie = { siteId: randomUUID(), siteName: 'Erie Depot', memberCount: 96 };
  await renderQueue([
    buildDraft({ severity: 'Moderate' }),
    buildDraft({ ...erie, severity: 'Extreme' }),
    buildDraft({ ...erie, severity: 'Minor' }),
  ]);

  const headings = await screen.findAllByRole('heading', { name: / people$/ });

  expect(headings).toHaveLength(2);
  expect(headings[0]).toHaveTextContent('Erie Depot · 96 people');
});

test('a row shows the source event, its severity and its age', async () => {
  await renderQueue([buildDraft({ title: 'Edited title', kind: 'update' })]);

  const row = await screen.findByRole('button', { name: /Blizzard Warning/ });

  expect(row).toHaveTextContent(/Extreme.*Update.*min ago/);
});

test('the Held filter hides pending drafts', async () => {
  await renderQueue([
    buildOwnMessage('Late start'),
    buildOwnMessage('Site closed', { status: 'held' }),
  ]);

  fireEvent.press(await screen.findByRole('radio', { name: 'Held 1' }));

  expect(await screen.findByText('Site closed')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Late start')).not.toBeOnTheScreen());
});

test('Release returns a held draft to pending', async () => {
  await renderQueue([buildDraft({ status: 'held' })]);

  await pressButton('Release Blizzard Warning for Buffalo Hub');

  expect(await screen.findByRole('radio', { name: 'Pending 1' })).toBeOnTheScreen();
});

test('a new draft appears without a refresh', async () => {
  const app = await renderQueue([]);
  await app.waitForSocket();
  const draft = buildDraft();

  app.stub.records.drafts.set(draft.id, draft);
  app.stub.emitEvent('draft:new', { draftId: draft.id, siteId: draft.siteId });

  expect(await screen.findByText('Blizzard Warning')).toBeOnTheScreen();
});

test('a failed load shows the error, not an empty queue', async () => {
  await renderQueue([], stub => stub.failRoute('listDrafts'));

  expect(await screen.findByText("Couldn't load this")).toBeOnTheScreen();
  expect(screen.queryByText('No drafts waiting')).toBeNull();
});

test('offline, the cached queue stays and Release is disabled', async () => {
  const app = await renderQueue([buildDraft({ status: 'held' })]);
  await screen.findByText('Blizzard Warning');

  act(() => app.device.network.setOnline(false));

  expect(await screen.findByText(/^Last updated/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Release/ })).toBeDisabled();
});

test("a draft whose detail cannot load opens with the queue's text", async () => {
  await renderQueue([buildDraft({ title: 'Stay home' })], stub => stub.failRoute('getDraft'));

  await pressButton(/Blizzard Warning/);

  expect(await screen.findByText("Couldn't refresh.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Stay home');
});
