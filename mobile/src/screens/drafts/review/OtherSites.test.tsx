import { STUB_SITE_ID } from '@frostcall/dev/api-stub/builders';
import { buildRelatedDraft } from '@frostcall/dev/api-stub/modules/drafts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderDraftReview } from '../../../../test/render-draft-review';

function turnOnSwitch(name: string) {
  fireEvent(screen.getByLabelText(name), 'valueChange', true);
}

test('other sites are off by default', async () => {
  const { getApprovalBodies } = await renderDraftReview(
    {},
    { relatedDrafts: [buildRelatedDraft()] },
  );

  await pressButton('Approve & Send · 214 people');
  await pressButton('Send now');

  await waitFor(() => expect(getApprovalBodies()).toMatchObject([{ additionalDrafts: [] }]));
});

test('Select all includes the sites whose rows are collapsed', async () => {
  const relatedDrafts = Array.from({ length: 6 }, () => buildRelatedDraft({ memberCount: 1 }));
  const { getApprovalBodies } = await renderDraftReview({}, { relatedDrafts });

  turnOnSwitch('Select all');
  await pressButton('Approve & Send · 220 people');
  await pressButton('Send now');

  const additionalDrafts = relatedDrafts.map(({ id, version }) => ({ id, version }));
  await waitFor(() => expect(getApprovalBodies()).toMatchObject([{ additionalDrafts }]));
});

test('the head count counts a member of two sites once', async () => {
  const relatedDraft = buildRelatedDraft();
  const memberGroups = [
    { siteIds: [STUB_SITE_ID], memberCount: 10 },
    { siteIds: [STUB_SITE_ID, relatedDraft.siteId], memberCount: 2 },
    { siteIds: [relatedDraft.siteId], memberCount: 5 },
  ];
  await renderDraftReview({}, { relatedDrafts: [relatedDraft], memberGroups });

  turnOnSwitch('Also send to Batavia Yard');

  expect(
    await screen.findByRole('button', { name: 'Approve & Send · 17 people' }),
  ).toBeOnTheScreen();
});

test('a selected site adds its own channel types, and its row says what it gets', async () => {
  const relatedDrafts = [buildRelatedDraft({ availableChannels: ['push', 'teams'] })];
  await renderDraftReview({ channels: ['push', 'slack'] }, { relatedDrafts });

  turnOnSwitch('Also send to Batavia Yard');

  expect(await screen.findByRole('checkbox', { name: 'Teams' })).toBeChecked();
  expect(screen.getByText('58 people · Push, Teams')).toBeOnTheScreen();
  expect(screen.getByText('Each site gets the ones that it has set up.')).toBeOnTheScreen();
});

test('a selected site that no chosen channel reaches is named', async () => {
  await renderDraftReview(
    { channels: ['push', 'slack'] },
    { relatedDrafts: [buildRelatedDraft()] },
  );
  turnOnSwitch('Also send to Batavia Yard');

  fireEvent.press(screen.getByRole('checkbox', { name: 'Push' }));

  expect(
    await screen.findByText('Choose at least one way to reach Batavia Yard.'),
  ).toBeOnTheScreen();
});

test('a selected draft that changes leaves the selection with a notice', async () => {
  const relatedDraft = buildRelatedDraft();
  const { emitDraftUpdate } = await renderDraftReview({}, { relatedDrafts: [relatedDraft] });
  turnOnSwitch('Also send to Batavia Yard');

  relatedDraft.version += 1;
  emitDraftUpdate();

  expect(await screen.findByText(/^The draft for Batavia Yard changed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Approve & Send · 214 people' })).toBeOnTheScreen();
});
