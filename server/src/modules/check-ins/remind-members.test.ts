import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createCheckInScenario, MINUTE_MS } from '../../../test/check-in-scenario';
import { setUpServer } from '../../../test/setup-server';
import { users } from '../account/schema';

const server = await setUpServer();

test('a reminder goes by push and email to those with no response', async () => {
  const { lead, employee, alert, checkIn, listPushes } = await createCheckInScenario(server);
  await checkIn('safe', { member: lead });

  expect(await lead.remindMembers({ params: alert })).toEqual({ remindedCount: 1, mutedCount: 0 });

  expect(await listPushes('reminder')).toMatchObject([{ userIds: [employee.userId] }]);
  expect(server.smtp.getEmailsTo(employee.email)).toHaveLength(1);
  expect(server.smtp.getEmailsTo(lead.email)).toEqual([]);
});

test('simultaneous reminders send once', async () => {
  const { lead, alert, listPushes } = await createCheckInScenario(server);

  const results = await Promise.allSettled(
    [1, 2, 3, 4].map(() => lead.remindMembers({ params: alert })),
  );

  expect(results.filter(result => result.status === 'fulfilled')).toHaveLength(1);
  expect(await listPushes('reminder')).toHaveLength(1);
});

test('a second reminder is refused within 10 minutes', async () => {
  const { lead, alert } = await createCheckInScenario(server);
  await lead.remindMembers({ params: alert });

  await server.advanceClock(9 * MINUTE_MS);

  await expect(lead.remindMembers({ params: alert })).rejects.toMatchObject({
    code: 'reminder_too_soon',
  });
  expect((await lead.listCheckIns({ params: alert })).nextReminderAt).not.toBeNull();
});

test('a second reminder is sent after 10 minutes', async () => {
  const { lead, alert, listPushes } = await createCheckInScenario(server);
  await lead.remindMembers({ params: alert });

  await server.advanceClock(10 * MINUTE_MS);
  await lead.remindMembers({ params: alert });

  expect(new Set((await listPushes('reminder')).map(push => push.payload.id)).size).toBe(2);
});

test('with nobody to remind, the interval does not start', async () => {
  const { lead, alert, checkIn } = await createCheckInScenario(server);
  await checkIn('safe');
  await checkIn('safe', { member: lead });

  expect(await lead.remindMembers({ params: alert })).toEqual({ remindedCount: 0, mutedCount: 0 });

  expect((await lead.listCheckIns({ params: alert })).nextReminderAt).toBeNull();
});

test('a member with notifications off is reported as muted, not as reminded', async () => {
  const { lead, employee, alert, listPushes } = await createCheckInScenario(server);
  await server.context.db
    .update(users)
    .set({ notificationsEnabled: false })
    .where(eq(users.id, employee.userId));

  expect(await lead.remindMembers({ params: alert })).toEqual({ remindedCount: 1, mutedCount: 1 });

  expect(await listPushes('reminder')).toMatchObject([{ userIds: [lead.userId] }]);
});
