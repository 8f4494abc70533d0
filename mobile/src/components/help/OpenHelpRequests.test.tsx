import type { HelpRequest } from '@frostcall/contract';
import { getRelativeTime } from '@frostcall/dev/api-stub/builders';
import { buildHelpRequest } from '@frostcall/dev/api-stub/check-in-builders';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app';

function openAlertsTab(requests: HelpRequest[]) {
  return renderApp({
    role: 'lead',
    prepare: stub =>
      requests.forEach(request => stub.records.helpRequests.set(request.id, request)),
  });
}

test('a new request appears on the Alerts tab without a refresh', async () => {
  const app = await openAlertsTab([]);
  await app.waitForSocket();
  const request = buildHelpRequest({ siteName: 'Erie Depot' });

  app.stub.records.helpRequests.set(request.id, request);
  app.stub.emitEvent('help:updated', { alertId: request.alertId });

  expect(await screen.findByText('Theo Brandt needs help')).toBeOnTheScreen();
  expect(screen.getByText('Erie Depot · Blizzard Warning')).toBeOnTheScreen();
});

test('requests that no lead has taken come first, longest wait first', async () => {
  await openAlertsTab([
    buildHelpRequest({
      displayName: 'Ann',
      status: 'acknowledged',
      requestedAt: getRelativeTime(-30),
    }),
    buildHelpRequest({ displayName: 'Ben', requestedAt: getRelativeTime(-1) }),
    buildHelpRequest({ displayName: 'Cal', requestedAt: getRelativeTime(-9) }),
  ]);

  const [first, second, third] = await screen.findAllByText(/needs help$/);

  expect(first).toHaveTextContent(/^Cal/);
  expect(second).toHaveTextContent(/^Ben/);
  expect(third).toHaveTextContent(/^Ann/);
});

test('requests beyond the first three are one tap away', async () => {
  await openAlertsTab(Array.from({ length: 5 }, () => buildHelpRequest()));

  fireEvent.press(await screen.findByRole('button', { name: 'Show 2 more' }));

  expect(screen.getAllByText(/needs help$/)).toHaveLength(5);
});

test('a failed load is shown, so that it is not taken for no requests', async () => {
  await renderApp({ role: 'lead', prepare: stub => stub.failRoute('listHelpRequests') });

  expect(await screen.findByText("Couldn't check for help requests.")).toBeOnTheScreen();
});
