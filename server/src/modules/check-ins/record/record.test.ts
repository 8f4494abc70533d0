import { insertDraft, insertSentAlert } from '@frostcall/dev/seed/factories';
import type { TestMember } from '@frostcall/dev/testing/test-server';
import { eq } from 'drizzle-orm';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { createCheckInScenario } from '../../../../test/check-in-scenario';
import { setUpServer } from '../../../../test/setup-server';
import { users } from '../../account/schema';
import { auditEvents } from '../../audit/schema';

const server = await setUpServer();
const { db } = server.context;

async function exportRows(lead: TestMember, alert: { id: string }) {
  const csv = await lead.exportAlertRecord({ params: alert });
  const { data, errors } = Papa.parse<Record<string, string>>(csv, {
    header: true,
    skipEmptyLines: true,
  });
  expect(errors).toEqual([]);
  return data;
}

test("the log lists a draft's history in order, across pages", async () => {
  const { lead, site } = await server.createOrganization();
  const params = await insertDraft(server.context, site);
  const { version } = await lead.holdDraft({ params });
  await lead.approveDraft({ params, body: { version, title: 'Stay home' } });
  await server.waitForIdleJobs();

  const firstPage = await lead.listAuditEvents({ params, query: { limit: 2 } });
  const secondPage = await lead.listAuditEvents({
    params,
    query: { limit: 2, cursor: firstPage.nextCursor! },
  });

  expect([...firstPage.items, ...secondPage.items]).toMatchObject([
    { type: 'held', actor: { displayName: lead.displayName } },
    { type: 'edited' },
    { type: 'approved' },
    { type: 'sent', actor: null },
  ]);
});

test('the log keeps every response with its device and server time', async () => {
  const { lead, alert, checkIn, getTime } = await createCheckInScenario(server);
  await checkIn('safe', { updatedAt: getTime(500) });
  await checkIn('got_it', { updatedAt: getTime(5) });

  const { items } = await lead.listAuditEvents({ params: alert });

  expect(items.map(event => event.details)).toEqual([
    { response: 'safe', deviceTime: getTime(500) },
    { response: 'got_it', deviceTime: getTime(5) },
  ]);
  expect(items.every(({ createdAt }) => createdAt >= getTime(60) && createdAt < getTime(90))).toBe(
    true,
  );
});

test('the log says who handled whose help request', async () => {
  const { lead, employee, alert, checkIn, getHelpRequest } = await createCheckInScenario(server);
  await checkIn('need_help');
  await lead.acknowledgeHelpRequest({ params: await getHelpRequest() });
  await lead.resolveHelpRequest({ params: await getHelpRequest() });

  const { items } = await lead.listAuditEvents({ params: alert, query: { category: 'help' } });

  const people = {
    actor: { displayName: lead.displayName },
    subject: { displayName: employee.displayName },
  };
  expect(items).toMatchObject([
    { type: 'help_requested', actor: people.subject },
    { type: 'help_acknowledged', ...people },
    { type: 'help_resolved', ...people },
  ]);
});

test('audit rows hold no name, address or note', async () => {
  const { employee, alert, checkIn } = await createCheckInScenario(server);
  await checkIn('need_help', { note: 'Car is stuck' });

  const rows = await db.select().from(auditEvents).where(eq(auditEvents.alertId, alert.id));

  expect(rows).toHaveLength(2);
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${employee.displayName}|@|stuck`));
});

test.each([
  ['an update', () => db.update(auditEvents).set({ type: 'held' })],
  ['a delete', () => db.delete(auditEvents)],
])('the audit table rejects %s', async (_label, runStatement) => {
  await expect(runStatement()).rejects.toMatchObject({
    cause: { message: expect.stringContaining('append-only') },
  });
});

test('the export is UTF-8 CSV with a byte order mark', async () => {
  const { lead, alert } = await createCheckInScenario(server);

  const response = await fetch(`${server.url}/alerts/${alert.id}/export`, {
    headers: { Authorization: `Bearer ${lead.sessionToken}` },
  });

  expect(response.headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(Buffer.from(await response.arrayBuffer()).toString()).toMatch(/^\uFEFF"Section",.*\r\n/);
});

test("the export holds each member's response and the log", async () => {
  const { lead, employee, alert, checkIn } = await createCheckInScenario(server);
  const note = 'Stuck, near "Gate 2"\nSeñal baja';
  await checkIn('need_help', { note });

  expect(await exportRows(lead, alert)).toMatchObject([
    { Section: 'Alert', Name: alert.title, Details: 'Buffalo Hub' },
    { Section: 'Member', Email: employee.email, Response: 'I need help', Note: note },
    { Section: 'Member', Email: lead.email, Response: 'No response', Details: 'Not reached' },
    { Section: 'Log', Name: employee.displayName, Event: 'Responded', Response: 'I need help' },
    { Section: 'Log', Event: 'Help requested' },
  ]);
});

test.each([
  ['America/Denver', '2025-01-10 00:05:09', 'MST'],
  [null, '2025-01-10 07:05:09', 'UTC'],
])('times are exported in the zone %s', async (timeZone, expectedTime, expectedZone) => {
  const { lead, site } = await server.createOrganization({ timeZone });
  const sentAt = new Date('2025-01-10T07:05:09Z');
  const alert = await insertSentAlert(server.context, site, { sentAt });

  const [alertRow] = await exportRows(lead, alert);

  expect(alertRow).toMatchObject({ Time: expectedTime, 'Time zone': expectedZone });
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])(
  'the text %s is not exported as a formula',
  async text => {
    const { lead, alert, addMember, checkIn } = await createCheckInScenario(server);
    await checkIn('need_help', { member: await addMember({ displayName: text }), note: text });

    const [, memberRow] = await exportRows(lead, alert);

    expect(memberRow).toMatchObject({ Name: `'${text}`, Note: `'${text}` });
  },
);

test('a deleted account stays in the export without a name', async () => {
  const { lead, employee, alert, checkIn } = await createCheckInScenario(server);
  await checkIn('safe');
  await db.delete(users).where(eq(users.id, employee.userId));

  const rows = await exportRows(lead, alert);

  expect(rows.at(-1)).toMatchObject({ Name: 'Deleted account', Response: "I'm safe" });
  expect(JSON.stringify(rows)).not.toContain(employee.displayName);
});
