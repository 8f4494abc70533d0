import type { Draft } from '@frostcall/contract';
import { buildSentAlert } from '@frostcall/dev/api-stub/builders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton, renderDraftReview } from '../../../../test/render-draft-review';

test('Approve & Send includes unsaved edits and the chosen channels', async () => {
  const { getApprovalBodies, waitForReviewToClose } = await renderDraftReview({
    channels: ['push', 'slack'],
  });
  fireEvent.changeText(screen.getByLabelText('Title'), 'Stay home');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Slack' }));

  await pressButton('Approve & Send · 214 people');
  await pressButton('Send now');
  await waitForReviewToClose();

  expect(getApprovalBodies()).toMatchObject([
    { title: 'Stay home', channels: ['push'], version: 1 },
  ]);
});

test('an approval after Save Edit names the saved version', async () => {
  const { getApprovalBodies, waitForReviewToClose } = await renderDraftReview();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Stay home');
  await pressButton('Save Edit');
  await screen.findByText('Edit saved. Nothing has been sent.');

  await pressButton(/^Approve & Send/);
  await pressButton('Send now');
  await waitForReviewToClose();

  expect(getApprovalBodies()).toMatchObject([{ title: 'Stay home', version: 2 }]);
});

test('a title over the limit shows its error and opens no confirmation', async () => {
  await renderDraftReview();
  fireEvent.changeText(screen.getByLabelText('Title'), 'x'.repeat(121));

  await pressButton(/^Approve & Send/);

  expect(await screen.findByText('Use 120 characters or fewer.')).toBeOnTheScreen();
  expect(screen.queryByText('Send now')).toBeNull();
});

test('a failed approval shows its cause and keeps the typed text', async () => {
  const { app } = await renderDraftReview();
  app.stub.failRoute('approveDraft');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Stay home');
  await pressButton(/^Approve & Send/);

  await pressButton('Send now');

  expect(await screen.findByText(/Frostcall had a problem/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title', { includeHiddenElements: true })).toHaveDisplayValue(
    'Stay home',
  );
});

test('Hold saves unsaved edits', async () => {
  const { draft, waitForReviewToClose } = await renderDraftReview();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Stay home');

  await pressButton('Hold');
  await waitForReviewToClose();

  expect(draft).toMatchObject({ status: 'held', title: 'Stay home' });
});

test('a held draft can be released and then approved', async () => {
  const { getApprovalBodies, waitForReviewToClose } = await renderDraftReview({ status: 'held' });
  await pressButton('Release');
  await screen.findByRole('button', { name: 'Hold' });

  await pressButton(/^Approve & Send/);
  await pressButton('Send now');
  await waitForReviewToClose();

  expect(getApprovalBodies()).toMatchObject([{ version: 2 }]);
});

test('Discard takes effect only after its confirmation', async () => {
  const { draft, waitForReviewToClose } = await renderDraftReview();
  await pressButton('Discard');
  await screen.findByText('Discard this draft?');
  expect(draft.status).toBe('pending');

  await pressButton('Discard draft');
  await waitForReviewToClose();

  expect(draft.status).toBe('discarded');
});

test('offline, Approve & Send is disabled with a notice', async () => {
  const { app } = await renderDraftReview();

  act(() => app.device.network.setOnline(false));

  expect(await screen.findByText('Approving needs a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Approve & Send/ })).toBeDisabled();
});

test('leaving with unsaved edits asks first', async () => {
  const { app } = await renderDraftReview();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Stay home');

  act(() => app.runtime.navigationRef.goBack());

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test.each<[string | RegExp, Partial<Draft>]>([
  [
    'This site is in the county, outside the warning area',
    { matchReason: 'county_outside_polygon' },
  ],
  ['Update: ends later, more snow', { kind: 'update', updateReasons: ['later_end', 'more_snow'] }],
  [
    'Upgraded from Winter Storm Watch',
    { kind: 'update', updateReasons: ['upgraded'], replacedEvent: 'Winter Storm Watch' },
  ],
  [/^All clear: /, { kind: 'all_clear' }],
  ['No longer listed.', { unlistedAt: new Date().toISOString() }],
])('the summary says %s', async (expectedText, values) => {
  await renderDraftReview(values);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the official text is one tap away', async () => {
  await renderDraftReview();

  await pressButton('Read the official text');

  expect(
    await screen.findByText('Travel should be restricted to emergencies only.'),
  ).toBeOnTheScreen();
});

test('only the sections that the source changed since the edit are compared', async () => {
  const { sourceEvent, officialText } = buildSentAlert();
  const description = officialText!.description!.replace('18 to 24', '6 to 9');
  await renderDraftReview(
    { isEdited: true, sourceEvent },
    {
      editedSource: { sourceEvent: sourceEvent!, officialText: { ...officialText!, description } },
    },
  );

  await pressButton(/See what changed/);

  expect(await screen.findByText(/^Blizzard conditions. Snow totals of 6 to 9/)).toBeOnTheScreen();
  expect(screen.getByText(/^Blizzard conditions. Snow totals of 18 to 24/)).toBeOnTheScreen();
  expect(screen.queryByText('WHERE')).toBeNull();
});
