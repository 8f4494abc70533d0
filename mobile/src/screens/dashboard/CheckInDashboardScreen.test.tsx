import type { DashboardRow } from '@frostcall/contract';
import type { ApiStub } from '@frostcall/dev/api-stub/api-stub';
import { buildSentAlert, getRelativeTime, STUB_USER_ID } from '@frostcall/dev/api-stub/builders';
import {
  buildDashboardRow,
  buildHelpRequest,
  buildHelpRow,
} from '@frostcall/dev/api-stub/check-in-builders';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, FlatList, Linking, Platform } from 'react-native';
import { renderApp } from '../../../test/render-app';
import { restoreRouteAndRetry } from '../../../test/retry-route';
import { Avatar } from '../../components/common/Avatar';

const alert = buildSentAlert();

async function openDashboard(rows: DashboardRow[], prepare?: (stub: ApiStub) => void) {
  const app = await renderApp({
    role: 'lead',
    prepare(stub) {
      stub.records.alerts.set(alert.id, alert);
      stub.records.dashboard.rows = rows;
      for (const { helpRequest } of rows) {
        if (helpRequest) stub.records.helpRequests.set(helpRequest.id, helpRequest);
      }
      prepare?.(stub);
    },
  });
  await app.navigate('CheckInDashboard', { alertId: alert.id });
  return app;
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

function buildNumberedRows(rowCount: number) {
  return Array.from({ length: rowCount }, (_, index) =>
    buildDashboardRow({ displayName: `Person ${index}` }),
  );
}

test('the summary shows the counts, the percentage and the invited people', async () => {
  await openDashboard(
    [
      buildDashboardRow({ response: 'safe' }),
      buildDashboardRow({ response: 'safe' }),
      buildDashboardRow(),
    ],
    stub => (stub.records.dashboard.invitedCount = 4),
  );

  expect(await screen.findByText('66%')).toBeOnTheScreen();
  expect(screen.getByLabelText("I'm safe: 2")).toBeOnTheScreen();
  expect(screen.getByLabelText('No response: 1')).toBeOnTheScreen();
  expect(screen.getByText("4 more people are invited but haven't joined")).toBeOnTheScreen();
});

test.each([
  [/^Reached the app/, { receivedAt: getRelativeTime(-1) }],
  [/^Emailed/, { emailedAt: getRelativeTime(-1) }],
  [/^Not reached yet/, {}],
])('a row with no response reads %s', async (expectedText, values) => {
  await openDashboard([buildDashboardRow(values)]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a filter narrows the list', async () => {
  await openDashboard([
    buildDashboardRow({ displayName: 'June Lee', response: 'safe' }),
    buildDashboardRow({ displayName: 'Amir Khan' }),
  ]);

  fireEvent.press(await screen.findByRole('radio', { name: 'No response' }));

  expect(await screen.findByText('Amir Khan')).toBeOnTheScreen();
  expect(screen.queryByText('June Lee')).toBeNull();
});

test('a search with no match offers to show everyone', async () => {
  await openDashboard([buildDashboardRow({ displayName: 'June Lee' })]);
  await pressButton('Search people');

  fireEvent.changeText(screen.getByLabelText('Search by name'), 'zed');
  await pressButton('Show everyone');

  expect(await screen.findByText('June Lee')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test("Android's Back button closes the search and keeps the screen", async () => {
    await openDashboard([buildDashboardRow({ displayName: 'June Lee' })]);
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton('Search people');
    const handleBackPress = addListener.mock.lastCall![1] as () => boolean;

    act(() => void expect(handleBackPress()).toBe(true));

    expect(screen.queryByLabelText('Search by name')).toBeNull();
    expect(await screen.findByText('June Lee')).toBeOnTheScreen();
  });
}

test('a lead takes a help request', async () => {
  await openDashboard([buildHelpRow(buildHelpRequest())]);

  await pressButton(/^I'm on it/);

  expect(await screen.findByText(/^You're on it since/)).toBeOnTheScreen();
});

test('a lead resolves a help request after confirming', async () => {
  await openDashboard([buildHelpRow(buildHelpRequest({ status: 'acknowledged' }))]);

  await pressButton(/^Resolve/);
  await pressButton('Mark as resolved');

  expect(await screen.findByText(/Resolved by Maya Ortiz/)).toBeOnTheScreen();
});

test('a failed resolution is shown and keeps the request', async () => {
  await openDashboard([buildHelpRow(buildHelpRequest({ status: 'acknowledged' }))], stub =>
    stub.failRoute('resolveHelpRequest'),
  );

  await pressButton(/^Resolve/);
  await pressButton('Mark as resolved');

  expect(await screen.findByText(/Frostcall had a problem/)).toBeOnTheScreen();
});

test("Call dials the member's number", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await openDashboard([buildHelpRow(buildHelpRequest({ phone: '+1 (716) 555-0142' }))]);

  await pressButton('Call Theo Brandt');

  expect(openUrl).toHaveBeenCalledWith('tel:+17165550142');
});

test('a lead cannot take their own request', async () => {
  await openDashboard([buildHelpRow(buildHelpRequest({ userId: STUB_USER_ID }))]);

  expect(await screen.findByRole('button', { name: /^Resolve/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^I'm on it/ })).toBeNull();
});

test('Remind is disabled until the next reminder is allowed', async () => {
  await openDashboard(buildNumberedRows(2));

  await pressButton('Remind 2 people');

  expect(await screen.findByText(/You can remind again at/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Remind/ })).not.toBeOnTheScreen();
});

test('Remind says how many people have notifications off', async () => {
  await openDashboard(buildNumberedRows(3), stub => {
    stub.handlers.remindMembers = () => ({ remindedCount: 2, mutedCount: 1 });
  });

  await pressButton('Remind 3 people');

  expect(
    await screen.findByText(/sent to 2 people. 1 person has notifications off/),
  ).toBeOnTheScreen();
});

test('offline, the rows stay and the actions are disabled', async () => {
  const app = await openDashboard([buildHelpRow(buildHelpRequest()), buildDashboardRow()]);
  await screen.findByText('June Lee');

  act(() => app.device.network.setOnline(false));

  expect(await screen.findByText(/^Last updated/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^I'm on it/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Remind 1 person' })).toBeDisabled();
});

test('a failed load offers Retry', async () => {
  const app = await openDashboard([buildDashboardRow()], stub => stub.failRoute('listCheckIns'));

  await restoreRouteAndRetry(app, 'listCheckIns');

  expect(await screen.findByText('June Lee')).toBeOnTheScreen();
});

test('of 10,000 members, the next page loads only at the end of the list', async () => {
  const app = await openDashboard(buildNumberedRows(10_000));
  await screen.findByLabelText('No response: 10,000');
  const getList = () => screen.UNSAFE_getAllByType(FlatList).at(-1)!;
  const listCursors = () =>
    app.stub
      .getRequests('listCheckIns')
      .flatMap(({ query }) => (query as { cursor: string }).cursor || []);
  expect(listCursors()).toEqual([]);

  fireEvent(getList(), 'endReached');

  await waitFor(() => expect(listCursors()).toContain('50'));
});

test('a burst of check-ins causes few refetches and re-renders only the changed row', async () => {
  const rows = buildNumberedRows(5);
  const app = await openDashboard(rows);
  await app.waitForSocket();
  await screen.findByText('Person 4');
  // Each render of a row gives its avatar a new props object.
  const getAvatarProps = (name: string) =>
    screen.UNSAFE_getAllByType(Avatar).find(avatar => avatar.props.name === name)!.props;
  const initialProps = rows.map(row => getAvatarProps(row.displayName));
  const initialRequestCount = app.stub.getRequests('listCheckIns').length;

  Object.assign(rows[2]!, { response: 'safe', updatedAt: getRelativeTime(0) });
  for (let index = 0; index < 500; index += 1) {
    app.stub.emitEvent('checkin:updated', { alertId: alert.id });
  }
  await screen.findByLabelText("I'm safe: 1");

  expect(app.stub.getRequests('listCheckIns').length - initialRequestCount).toBeLessThan(10);
  const renderedRows = rows.filter(
    (row, index) => getAvatarProps(row.displayName) !== initialProps[index],
  );
  expect(renderedRows).toEqual([rows[2]]);
});
