import { buildSentAlert, STUB_USER_ID } from '@frostcall/dev/api-stub/builders';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressButton, renderFeed, requestHelp } from '../../../test/render-feed';
import { endSession } from '../../store/session-thunks';

test('a confirmed help request is sent with its note', async () => {
  const app = await renderFeed([buildSentAlert()]);

  await requestHelp('Stuck on Route 5');

  expect(await screen.findByText('Sent to your safety team')).toBeOnTheScreen();
  expect(app.stub.getRequests('putCheckIn')).toMatchObject([
    { body: { response: 'need_help', note: 'Stuck on Route 5' } },
  ]);
});

test('cancelling the confirmation queues nothing', async () => {
  const app = await renderFeed([buildSentAlert()]);
  await pressButton('I need help');

  await pressButton('Cancel');

  expect(app.runtime.store.getState().outbox.items).toEqual([]);
});

test('a double tap on the confirmation sends one request', async () => {
  const app = await renderFeed([buildSentAlert()]);
  await pressButton('I need help');
  const sendButton = await screen.findByRole('button', { name: 'Send help request' });

  fireEvent.press(sendButton);
  fireEvent.press(sendButton);

  await screen.findByText('Sent to your safety team');
  expect(app.stub.getRequests('putCheckIn')).toHaveLength(1);
});

test('a note over 280 characters is refused beside the field', async () => {
  await renderFeed([buildSentAlert()]);

  await requestHelp('x'.repeat(281));

  expect(await screen.findByText('Use 280 characters or fewer.')).toBeOnTheScreen();
});

test('an unsent help request says "Not sent yet" and offers Call 911', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const app = await renderFeed([buildSentAlert()]);
  app.stub.stallRoute('putCheckIn');

  await requestHelp();
  await screen.findByText('Not sent yet');
  await pressButton('Call 911');

  expect(openUrl).toHaveBeenCalledWith('tel:911');
  expect(screen.getByLabelText('Alerts, help request not sent yet')).toBeOnTheScreen();
});

test('Sign-in shows an unsent help request after a forced sign-out', async () => {
  const app = await renderFeed([buildSentAlert()]);
  app.stub.failRoute('putCheckIn');
  await requestHelp();
  await screen.findByText('Not sent yet');

  await app.runtime.store.dispatch(endSession('revoked'));

  expect(await screen.findByText(/Sign in to send it/)).toBeOnTheScreen();
});

test('the employee sees who is handling the request', async () => {
  const alert = buildSentAlert();
  const app = await renderFeed([alert]);
  await requestHelp();
  await screen.findByText('Sent to your safety team');

  alert.checkIn!.helpRequest = {
    status: 'acknowledged',
    leadName: 'Dana Lee',
    hasRecipients: true,
  };
  app.stub.emitEvent('alert:updated', { alertId: alert.id });

  expect(await screen.findByText('Dana Lee is handling your request')).toBeOnTheScreen();
});

test('the card of an open request sends "I\'m safe" with one tap', async () => {
  await renderFeed([buildSentAlert()]);
  await requestHelp();

  await pressButton("I'm safe now");

  expect(await screen.findByText(/^I'm safe · \d/)).toBeOnTheScreen();
});

test('a request that no lead received says so and offers Call 911', async () => {
  const alert = buildSentAlert();
  alert.checkIn = {
    id: 'check-in',
    alertId: alert.id,
    userId: STUB_USER_ID,
    response: 'need_help',
    note: null,
    updatedAt: alert.sentAt,
    helpRequest: { status: 'open', leadName: null, hasRecipients: false },
  };

  await renderFeed([alert]);

  expect(screen.getByText('No safety lead could be notified')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call 911' })).toBeOnTheScreen();
});

test('a rejected help request is shown with its note until dismissed', async () => {
  const app = await renderFeed([buildSentAlert()]);
  app.stub.failRoute('putCheckIn', 'not_found');

  await requestHelp('Stuck on Route 5');

  expect(await screen.findByText("Your help request wasn't delivered")).toBeOnTheScreen();
  expect(screen.getByText(/You wrote: “Stuck on Route 5”/)).toBeOnTheScreen();
  await pressButton('Dismiss');
  expect(screen.queryByText("Your help request wasn't delivered")).toBeNull();
});
