import { insertDraft } from '@frostcall/dev/seed/factories';
import { waitUntil } from '@frostcall/dev/testing/wait-until';
import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { createCheckInScenario, MINUTE_MS } from '../../../../test/check-in-scenario';
import { setUpServer } from '../../../../test/setup-server';
import { users } from '../../account/schema';

const server = await setUpServer();

async function listEmailSubjects(address: string) {
  await server.waitForIdleJobs();
  return server.smtp.getEmailsTo(address).map(email => email.subject);
}

test('a lead with notifications off still gets the push and the email', async () => {
  const { lead, addMember, checkIn, listPushes } = await createCheckInScenario(server);
  const member = await addMember({ displayName: 'Maya Ortiz', phone: '716 555 0142' });
  await server.context.db
    .update(users)
    .set({ notificationsEnabled: false })
    .where(eq(users.id, lead.userId));

  await checkIn('need_help', { member, note: 'Car is stuck' });

  expect(await listPushes('help_request')).toMatchObject([
    { userIds: [lead.userId], payload: { title: 'Maya Ortiz needs help' } },
  ]);
  expect(server.smtp.getEmailsTo(lead.email)).toMatchObject([
    { text: expect.stringMatching(/Car is stuck[^]*716 555 0142/) },
  ]);
});

test('notifications repeat every 5 minutes for an hour', async () => {
  const { lead, checkIn, listPushes } = await createCheckInScenario(server);
  await checkIn('need_help');

  await server.advanceClock(4 * MINUTE_MS);
  expect(await listPushes('help_request')).toHaveLength(1);
  for (let index = 0; index < 14; index += 1) await server.advanceClock(5 * MINUTE_MS);

  expect(await listPushes('help_request')).toHaveLength(13);
  expect(await listEmailSubjects(lead.email)).toHaveLength(13);
});

test('an acknowledgement stops the repeats', async () => {
  const { lead, checkIn, listPushes, getHelpRequest } = await createCheckInScenario(server);
  await checkIn('need_help');

  await lead.acknowledgeHelpRequest({ params: await getHelpRequest() });
  await server.advanceClock(5 * MINUTE_MS);

  expect(await listPushes('help_request')).toHaveLength(1);
});

test('asking twice leaves one series of repeats', async () => {
  const { checkIn, listPushes } = await createCheckInScenario(server);
  await checkIn('need_help');
  await server.waitForIdleJobs();
  await checkIn('need_help');

  await server.advanceClock(5 * MINUTE_MS);

  expect(await listPushes('help_request')).toHaveLength(3);
});

test('safe right after need_help tells the leads of both', async () => {
  const { lead, employee, checkIn, listPushes } = await createCheckInScenario(server);

  await checkIn('need_help');
  await checkIn('safe');

  expect(await listPushes('help_request')).toHaveLength(1);
  expect(await listPushes('help_update')).toMatchObject([{ userIds: [lead.userId] }]);
  expect(await listEmailSubjects(lead.email)).toContain(
    `${employee.displayName} is safe now (Buffalo Hub)`,
  );
});

test('the member is told which lead took the request', async () => {
  const { lead, employee, checkIn, listPushes, getHelpRequest } =
    await createCheckInScenario(server);
  await checkIn('need_help');

  await lead.acknowledgeHelpRequest({ params: await getHelpRequest() });

  expect(await listPushes('help_update')).toMatchObject([
    { userIds: [employee.userId], payload: { title: `${lead.displayName} is on it` } },
  ]);
});

test('a stalled mail server delays neither help pushes nor an alert', async () => {
  const { lead, site, alert, checkIn } = await createCheckInScenario(server);
  const draft = await insertDraft(server.context, site);
  const pendingSends: (() => void)[] = [];
  const sendSpy = vi
    .spyOn(server.context.mailer, 'send')
    .mockImplementation(() => new Promise(resolve => pendingSends.push(resolve)));
  const countPushes = (alertId: string) =>
    server.pushes.filter(push => push.payload.alertId === alertId).length;

  for (let index = 0; index < 20; index += 1) await checkIn('need_help');
  await waitUntil(() => pendingSends.length >= 20);
  await lead.approveDraft({ params: draft, body: { version: 1 } });

  await waitUntil(() => countPushes(draft.id));
  expect(countPushes(alert.id)).toBe(20);
  sendSpy.mockRestore();
  pendingSends.forEach(resolve => resolve());
});
