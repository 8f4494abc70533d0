import { buildSentAlert, getRelativeTime } from '@frostcall/dev/api-stub/builders';
import { screen } from '@testing-library/react-native';
import { openAlert, pressButton, renderFeed } from '../../../test/render-feed';

async function renderDetail(alert = buildSentAlert()) {
  const app = await renderFeed([alert]);
  await openAlert(alert);
  return app;
}

function buildTimedAlert(startMinutes: number, endMinutes: number) {
  return buildSentAlert({
    sourceEvent: {
      source: 'nws',
      event: 'Blizzard Warning',
      startsAt: getRelativeTime(startMinutes),
      endsAt: getRelativeTime(endMinutes),
    },
  });
}

test('the detail shows the text, attribution, source and times', async () => {
  const alert = buildSentAlert();

  await renderDetail(alert);

  for (const text of [
    'Northern Erie and Genesee counties.',
    alert.attribution,
    'National Weather Service',
    'Effective',
    'Expires',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('the official text is one tap away', async () => {
  await renderDetail();

  await pressButton('Read the official text');

  expect(await screen.findByText('Blizzard Warning issued by NWS Buffalo NY')).toBeOnTheScreen();
});

test("a lead's own message has no official text and no expiry", async () => {
  await renderDetail(buildSentAlert({ kind: 'manual', sourceEvent: null, officialText: null }));

  expect(screen.queryByText(/official text/)).toBeNull();
  expect(screen.queryByText('Expires')).toBeNull();
});

test('an upcoming alert says when it starts', async () => {
  await renderDetail(buildTimedAlert(120, 600));

  expect(screen.getByText(/^Starts /)).toBeOnTheScreen();
});

test('an ended alert says so and still takes a check-in', async () => {
  await renderDetail(buildTimedAlert(-600, -60));

  expect(screen.getByText('This alert has ended.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'I need help' })).toBeEnabled();
});

test('a replaced alert links to the alert that replaced it', async () => {
  const update = buildSentAlert({ title: 'Updated warning' });
  const alert = buildSentAlert({ replacedByAlertId: update.id });
  await renderFeed([alert, update]);
  await openAlert(alert);

  await pressButton('Open the update');

  expect(await screen.findByRole('heading', { name: 'Updated warning' })).toBeOnTheScreen();
});

test('a response can be changed', async () => {
  await renderDetail();
  await pressButton('Got it');
  await screen.findByText(/^Got it · \d/);

  await pressButton("I'm safe");

  expect(await screen.findByText(/^I'm safe · \d/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: "I'm safe" })).toBeSelected();
});

test('an alert that the server no longer returns is not shown from the cache', async () => {
  const alert = buildSentAlert();
  const app = await renderFeed([alert]);
  app.stub.records.alerts.clear();

  await app.navigate('AlertDetail', { alertId: alert.id });

  expect(await screen.findByText('Alert not available')).toBeOnTheScreen();
});
