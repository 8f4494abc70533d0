import { expect, test } from 'vitest';
import { createCheckInScenario } from '../../../../test/check-in-scenario';
import { setUpServer } from '../../../../test/setup-server';

const server = await setUpServer();

test('an acknowledgement reaches the member with the name of the lead', async () => {
  const { lead, employee, alert, checkIn, getHelpRequest } = await createCheckInScenario(server);
  await checkIn('need_help');
  const recording = await employee.connectSocket();

  await lead.acknowledgeHelpRequest({ params: await getHelpRequest() });

  expect(await recording.waitForEvent('alert:updated')).toEqual({ alertId: alert.id });
  expect((await employee.getCheckIn({ params: alert }))?.helpRequest).toMatchObject({
    status: 'acknowledged',
    leadName: lead.displayName,
  });
});

test('of two simultaneous acknowledgements, both leads see the same one', async () => {
  const { lead, addMember, checkIn, getHelpRequest } = await createCheckInScenario(server);
  const leads = [lead, await addMember({ role: 'lead' })];
  await checkIn('need_help');
  const params = await getHelpRequest();

  const [first, second] = await Promise.all(
    leads.map(member => member.acknowledgeHelpRequest({ params })),
  );

  expect(first).toEqual(second);
});

test('a resolved request leaves the list and cannot be acknowledged', async () => {
  const { lead, checkIn, getHelpRequest } = await createCheckInScenario(server);
  await checkIn('need_help');
  const params = await getHelpRequest();

  await lead.resolveHelpRequest({ params });

  expect((await lead.acknowledgeHelpRequest({ params })).status).toBe('resolved');
  expect((await lead.listHelpRequests()).items).toEqual([]);
});

test('a lead cannot acknowledge their own request', async () => {
  const { lead, checkIn, getHelpRequest } = await createCheckInScenario(server);
  await checkIn('need_help', { member: lead });

  const acknowledgement = lead.acknowledgeHelpRequest({ params: await getHelpRequest() });

  await expect(acknowledgement).rejects.toMatchObject({ status: 403 });
});
