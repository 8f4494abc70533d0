import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderDraftReview } from '../../../../test/render-draft-review';

const getTitleInput = () => screen.getByLabelText('Title');

test("with nothing typed, another lead's edit is shown with a notice", async () => {
  const { changeDraft, emitDraftUpdate } = await renderDraftReview();

  changeDraft({ title: 'Their title' });
  emitDraftUpdate();

  expect(await screen.findByText('Read the new text before you approve.')).toBeOnTheScreen();
  expect(getTitleInput()).toHaveDisplayValue('Their title');
});

test("another lead's edit leaves typed text in the form and withdraws Approve & Send", async () => {
  const { changeDraft, emitDraftUpdate } = await renderDraftReview();
  fireEvent.changeText(getTitleInput(), 'My title');

  changeDraft({ title: 'Their title' });
  emitDraftUpdate();

  await screen.findByRole('button', { name: 'Show the new version' });
  expect(getTitleInput()).toHaveDisplayValue('My title');
  expect(screen.queryByRole('button', { name: /^Approve & Send/ })).toBeNull();
});

test('typed text can be restored and approved after the new version was shown', async () => {
  const { changeDraft, emitDraftUpdate, getApprovalBodies } = await renderDraftReview();
  fireEvent.changeText(getTitleInput(), 'My title');
  changeDraft({ title: 'Their title' });
  emitDraftUpdate();
  await pressButton('Show the new version');
  await screen.findByDisplayValue('Their title');

  await pressButton('Use my text');
  await pressButton(/^Approve & Send/);
  await pressButton('Send now');

  await waitFor(() =>
    expect(getApprovalBodies()).toMatchObject([{ title: 'My title', version: 2 }]),
  );
});

test('typed text stays in the form when the new version has the same text', async () => {
  const { changeDraft, emitDraftUpdate } = await renderDraftReview();
  fireEvent.changeText(getTitleInput(), 'My title');
  changeDraft({ status: 'held' });
  emitDraftUpdate();

  await pressButton('Show the new version');

  expect(await screen.findByText('On hold. Nothing has been sent.')).toBeOnTheScreen();
  expect(getTitleInput()).toHaveDisplayValue('My title');
});

test('a change under the open confirmation disables it and leaves its text', async () => {
  const { changeDraft, emitDraftUpdate } = await renderDraftReview({ title: 'First title' });
  await pressButton(/^Approve & Send/);
  await screen.findByText('Send to 214 people?');

  changeDraft({ title: 'Their title' });
  emitDraftUpdate();

  await screen.findByRole('button', { name: 'Review the change' });
  expect(screen.getByRole('button', { name: 'Send now' })).toBeDisabled();
  expect(screen.getByText('First title')).toBeOnTheScreen();
});

test('a version conflict on save shows the new text and keeps the typed text', async () => {
  const { app, changeDraft, draft } = await renderDraftReview();
  fireEvent.changeText(getTitleInput(), 'My title');
  const { editDraft } = app.stub.handlers;
  app.stub.handlers.editDraft = input => {
    changeDraft({ title: 'Their title' });
    return editDraft(input);
  };

  await pressButton('Save Edit');

  expect(await screen.findByDisplayValue('Their title')).toBeOnTheScreen();
  expect(screen.getByText('My title')).toBeOnTheScreen();
  expect(draft.title).toBe('Their title');
});

test.each([
  ['sent', 'Already sent'],
  ['discarded', 'This draft was discarded'],
  ['expired', 'This draft has expired'],
] as const)('a draft that becomes %s has its own state', async (status, expectedTitle) => {
  const { changeDraft, emitDraftUpdate } = await renderDraftReview();

  changeDraft({ status });
  emitDraftUpdate();

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Approve & Send/ })).toBeNull();
});

test('text typed into a draft that was discarded meanwhile can start a new message', async () => {
  const { changeDraft, emitDraftUpdate } = await renderDraftReview();
  fireEvent.changeText(getTitleInput(), 'My title');
  changeDraft({ status: 'discarded' });
  emitDraftUpdate();

  await pressButton('Use in a new message');

  await screen.findByRole('button', { name: 'Continue to review' });
  expect(getTitleInput()).toHaveDisplayValue('My title');
});
