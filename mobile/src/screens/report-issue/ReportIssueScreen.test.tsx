import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/render-feed';
import { APP_VERSION } from '../../app-version';

const DESCRIPTION = 'The map stays blank.';

async function renderForm(description = DESCRIPTION) {
  const app = await renderApp();
  await app.navigate('ReportIssue');
  fireEvent.changeText(await screen.findByLabelText('What happened?'), description);
  return app;
}

test('a report is sent with its category and the app version', async () => {
  const app = await renderForm();
  fireEvent.press(screen.getByRole('radio', { name: 'Map' }));

  await pressButton('Send report');

  expect(await screen.findByText('Report sent')).toBeOnTheScreen();
  expect([...app.stub.records.issueReports.values()]).toMatchObject([
    { category: 'map', description: DESCRIPTION, appVersion: APP_VERSION },
  ]);
});

test.each([
  ['an empty', '', 'Fill this in.'],
  ['a 1,001-character', 'x'.repeat(1001), 'Use 1,000 characters or fewer.'],
])('%s description is refused beside the field', async (_name, description, expectedError) => {
  await renderForm(description);

  await pressButton('Send report');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

test('a report that cannot be sent is queued, and the retry timer sends it', async () => {
  const app = await renderForm();
  app.stub.failRoute('createIssueReport');
  await pressButton('Send report');
  await screen.findByText('Report queued');

  app.stub.restoreRoute('createIssueReport');

  expect(await screen.findByText('Report sent')).toBeOnTheScreen();
});

test('a rejected report returns to the form with its text', async () => {
  const app = await renderForm();
  app.stub.failRoute('createIssueReport', 'invalid_request');

  await pressButton('Send report');

  expect(await screen.findByText("Your report wasn't accepted.")).toBeOnTheScreen();
  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue(DESCRIPTION);
});

test('leaving with an unsent description asks first', async () => {
  const app = await renderForm();
  await screen.findByText('20 / 1,000');

  app.runtime.navigationRef.goBack();

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
