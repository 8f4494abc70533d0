import { insertMembers, insertSentAlert } from '@frostcall/dev/seed/factories';
import type { TestMember } from '@frostcall/dev/testing/test-server';
import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { approveAlert, getAlertEmails } from '../../../test/delivery-fixtures';
import { setUpServer } from '../../../test/setup-server';
import { emailMembers, enqueueReminderEmails } from './member-emails';
import { receipts } from './schema';

const server = await setUpServer();
const { db } = server.context;

async function connectDevice(member: TestMember) {
  const { socket } = await member.connectSocket();
  onTestFinished(() => void socket.close());
}

function listReceipts(member: TestMember) {
  return db.select().from(receipts).where(eq(receipts.userId, member.userId));
}

test('a member with no connected device is emailed at once, and only once', async () => {
  const records = await server.createOrganization();
  const alert = await approveAlert(server, records);

  await server.waitForIdleJobs();
  expect(await listReceipts(records.employee)).toMatchObject([{ emailedAt: expect.any(Date) }]);

  await server.advanceClock(60_000);
  expect(getAlertEmails(server, records.employee.email, alert)).toHaveLength(1);
});

test('a connected member with no receipt is emailed after 60 seconds', async () => {
  const records = await server.createOrganization();
  await connectDevice(records.employee);
  const alert = await approveAlert(server, records);

  await server.waitForIdleJobs();
  expect(getAlertEmails(server, records.employee.email, alert)).toEqual([]);

  await server.advanceClock(60_000);
  expect(getAlertEmails(server, records.employee.email, alert)).toHaveLength(1);
});

test('a member who confirmed a receipt is not emailed', async () => {
  const records = await server.createOrganization();
  await connectDevice(records.employee);
  const alert = await approveAlert(server, records);
  await server.waitForIdleJobs();

  await records.employee.confirmReceipts({ body: { alertIds: [alert.id] } });
  await server.advanceClock(60_000);

  expect(getAlertEmails(server, records.employee.email, alert)).toEqual([]);
});

test('a member who turned notifications off is not emailed', async () => {
  const records = await server.createOrganization();
  await records.employee.updateAccount({ body: { notificationsEnabled: false } });

  const alert = await approveAlert(server, records);
  await server.advanceClock(60_000);

  expect(getAlertEmails(server, records.employee.email, alert)).toEqual([]);
});

test('a rejected address affects no other member, across batches', async () => {
  const records = await server.createOrganization();
  const members = await insertMembers(
    server.context,
    records.organization.id,
    Array.from({ length: 45 }, () => ({ siteIds: [records.site.id] })),
  );
  server.smtp.rejectedAddresses.add(members[3]!.email);

  const alert = await approveAlert(server, records);
  await server.waitForIdleJobs();

  expect(members.map(member => getAlertEmails(server, member.email, alert).length)).toEqual(
    members.map((_member, index) => (index === 3 ? 0 : 1)),
  );
});

test('a deferred address is emailed by a later attempt, and the others are not emailed again', async () => {
  const records = await server.createOrganization();
  server.smtp.deferredAddresses.add(records.employee.email);
  const alert = await approveAlert(server, records);
  await server.waitForIdleJobs();

  server.smtp.deferredAddresses.clear();
  await server.advanceClock(60_000);

  expect(getAlertEmails(server, records.employee.email, alert)).toHaveLength(1);
  expect(getAlertEmails(server, records.lead.email, alert)).toHaveLength(1);
});

test('a reminder is emailed to a member who has a receipt', async () => {
  const { site, employee } = await server.createOrganization();
  const alert = await insertSentAlert(server.context, site);
  await employee.confirmReceipts({ body: { alertIds: [alert.id] } });

  await enqueueReminderEmails(db, alert.id, [employee.userId]);
  await server.waitForIdleJobs();

  expect(server.smtp.getEmailsTo(employee.email)).toMatchObject([
    { subject: 'Please check in: Winter Storm Warning · Buffalo Hub' },
  ]);
});

test('a reminder job that runs again sends no second email', async () => {
  const { site, employee } = await server.createOrganization();
  const alert = await insertSentAlert(server.context, site);
  const batch = { alertId: alert.id, userIds: [employee.userId], reminderId: crypto.randomUUID() };

  await emailMembers(server.context, batch);
  await emailMembers(server.context, batch);

  expect(server.smtp.getEmailsTo(employee.email)).toHaveLength(1);
});

test('a repeated receipt keeps its first time', async () => {
  const { site, employee } = await server.createOrganization();
  const body = { alertIds: [(await insertSentAlert(server.context, site)).id] };
  await employee.confirmReceipts({ body });
  const firstReceipts = await listReceipts(employee);

  await server.advanceClock(1000);
  await employee.confirmReceipts({ body });

  expect(firstReceipts).toMatchObject([{ receivedAt: expect.any(Date), emailedAt: null }]);
  expect(await listReceipts(employee)).toEqual(firstReceipts);
});

test("a receipt notifies the site's leads", async () => {
  const { site, lead, employee } = await server.createOrganization();
  const alert = await insertSentAlert(server.context, site);
  const recording = await lead.connectSocket();

  await employee.confirmReceipts({ body: { alertIds: [alert.id] } });

  expect(await recording.waitForEvent('checkin:updated')).toEqual({ alertId: alert.id });
  recording.socket.close();
});

test("a receipt for another organization's alert is ignored", async () => {
  const { employee } = await server.createOrganization();
  const alert = await insertSentAlert(server.context, (await server.createOrganization()).site);

  await employee.confirmReceipts({ body: { alertIds: [alert.id] } });

  expect(await listReceipts(employee)).toEqual([]);
});
