import type { AuditEvent } from '@frostcall/contract';
import { buildSentAlert, getRelativeTime } from '@frostcall/dev/api-stub/builders';
import { buildAuditEvent } from '@frostcall/dev/api-stub/check-in-builders';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../../test/render-app';

async function openRecord(events: AuditEvent[] = []) {
  const alert = buildSentAlert();
  const app = await renderApp({
    role: 'lead',
    prepare(stub) {
      stub.records.alerts.set(alert.id, alert);
      stub.records.alertRecord.events = events;
    },
  });
  await app.navigate('CheckInDashboard', { alertId: alert.id });
  fireEvent.press(await screen.findByText('Full record'));
  await screen.findByText(/^Everything that happened/);
  return app;
}

test('an entry names the lead and the member', async () => {
  await openRecord([
    buildAuditEvent({
      type: 'help_acknowledged',
      actor: { displayName: 'Dana Whitfield' },
      subject: { displayName: 'Theo Brandt' },
    }),
  ]);

  expect(screen.getByText('By Dana Whitfield for Theo Brandt')).toBeOnTheScreen();
});

test('a help request closed by an account deletion is not called resolved', async () => {
  await openRecord([
    buildAuditEvent({
      type: 'help_resolved',
      subject: { displayName: null },
      details: { resolution: 'account_deleted' },
    }),
  ]);

  expect(screen.getByText('Help request closed: account deleted')).toBeOnTheScreen();
});

test("a deleted account's response has its phone time and no name", async () => {
  await openRecord([
    buildAuditEvent({
      type: 'responded',
      actor: { displayName: null },
      details: { response: 'safe', deviceTime: getRelativeTime(-30) },
    }),
  ]);

  expect(screen.getByText(/^By a deleted account\sPhone time /)).toBeOnTheScreen();
});

test('a category with no entries shows the empty state', async () => {
  await openRecord([buildAuditEvent({ type: 'approved' })]);

  fireEvent.press(screen.getByRole('radio', { name: 'Help' }));

  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
});

test('the export reaches the share sheet with its byte order mark', async () => {
  const app = await openRecord();

  fireEvent.press(screen.getByText('Export as CSV'));

  await waitFor(() =>
    expect(app.device.fileSharing.sharedFiles).toEqual([
      {
        name: expect.stringMatching(/^frostcall-record-[\d-]+\.csv$/),
        mediaType: 'text/csv',
        text: '\uFEFFSection,Name\r\n',
      },
    ]),
  );
});

test('a failed export is shown and shares nothing', async () => {
  const app = await openRecord();
  app.stub.failRoute('exportAlertRecord');

  fireEvent.press(screen.getByText('Export as CSV'));

  expect(await screen.findByText(/Frostcall had a problem/)).toBeOnTheScreen();
  expect(app.device.fileSharing.sharedFiles).toEqual([]);
});
