import { LIMITS } from '@frostcall/contract';
import { insertMembers } from '@frostcall/dev/seed/factories';
import { expect, test } from 'vitest';
import { createCheckInScenario } from '../../../test/check-in-scenario';
import { setUpServer } from '../../../test/setup-server';
import { receipts } from '../delivery/schema';
import { memberships } from '../memberships/schema';
import { checkIns } from './schema';

const server = await setUpServer();
const { db } = server.context;

test('a changed response is one row and one count', async () => {
  const { lead, employee, alert, checkIn } = await createCheckInScenario(server);
  await checkIn('got_it');
  await checkIn('safe');

  const { items, counts } = await lead.listCheckIns({ params: alert });

  expect(items.filter(row => row.userId === employee.userId)).toMatchObject([{ response: 'safe' }]);
  expect(counts).toEqual({ got_it: 0, safe: 1, need_help: 0, no_response: 1 });
});

test('help requests come first, then names in any letter case', async () => {
  const { lead, alert, addMember, checkIn } = await createCheckInScenario(server);
  await addMember({ displayName: 'Bea' });
  await addMember({ displayName: 'amir' });
  await checkIn('need_help', { member: await addMember({ displayName: 'Zoe' }) });

  const { items } = await lead.listCheckIns({ params: alert, query: { limit: 3 } });

  expect(items.map(row => row.displayName)).toEqual(['Zoe', 'amir', 'Bea']);
});

test('a filter narrows the rows and not the counts', async () => {
  const { lead, alert, checkIn } = await createCheckInScenario(server);
  await checkIn('safe');

  const result = await lead.listCheckIns({ params: alert, query: { response: 'no_response' } });

  expect(result.items).toMatchObject([{ userId: lead.userId, response: null }]);
  expect(result.counts).toMatchObject({ safe: 1, no_response: 1 });
});

test('the need_help filter keeps an open request after a later got_it', async () => {
  const { lead, alert, checkIn } = await createCheckInScenario(server);
  await checkIn('need_help');
  await checkIn('got_it');

  const { items } = await lead.listCheckIns({ params: alert, query: { response: 'need_help' } });

  expect(items).toMatchObject([{ response: 'got_it', helpRequest: { status: 'open' } }]);
});

test.each([
  ["O'BR", ["Sean O'Brien"]],
  ['%', ['100% Dana']],
  ['_', []],
  ['\\', []],
])('the search text %s is literal', async (search, expectedNames) => {
  const { lead, alert, addMember } = await createCheckInScenario(server);
  await addMember({ displayName: "Sean O'Brien" });
  await addMember({ displayName: '100% Dana' });

  const { items } = await lead.listCheckIns({ params: alert, query: { search } });

  expect(items.map(row => row.displayName)).toEqual(expectedNames);
});

test('a row says how the alert reached the member', async () => {
  const { lead, employee, alert, getTime } = await createCheckInScenario(server);
  await db
    .insert(receipts)
    .values({ alertId: alert.id, userId: employee.userId, emailedAt: new Date(getTime(2)) });

  const { items } = await lead.listCheckIns({
    params: alert,
    query: { search: employee.displayName },
  });

  expect(items).toMatchObject([{ receivedAt: null, emailedAt: getTime(2) }]);
});

test('invited people are counted separately', async () => {
  const { lead, organization, site, alert } = await createCheckInScenario(server);
  await db.insert(memberships).values({
    orgId: organization.id,
    email: 'new@lakeside.example',
    role: 'employee',
    siteIds: [site.id],
    status: 'invited',
  });

  expect(await lead.listCheckIns({ params: alert })).toMatchObject({
    invitedCount: 1,
    counts: { no_response: 2 },
  });
});

test('a malformed cursor is refused', async () => {
  const { lead, alert } = await createCheckInScenario(server);

  const request = lead.listCheckIns({ params: alert, query: { cursor: 'abc' } });

  await expect(request).rejects.toMatchObject({ status: 400 });
});

test('with 10,000 members the counts are exact and the pages hold each member once', async () => {
  const { lead, organization, site, alert } = await createCheckInScenario(server);
  const members = await insertMembers(
    server.context,
    organization.id,
    Array.from({ length: 9998 }, (_, index) => ({
      siteIds: [site.id],
      displayName: `Name ${index % 700}`,
    })),
  );
  await db.insert(checkIns).values(
    members.slice(0, 7000).map(({ userId }, index) => ({
      alertId: alert.id,
      userId,
      response: index < 4321 ? ('safe' as const) : ('got_it' as const),
      updatedAt: new Date(),
    })),
  );

  const userIds: string[] = [];
  let cursor: string | undefined;
  do {
    const query = { cursor, limit: LIMITS.maxPageSize };
    const page = await lead.listCheckIns({ params: alert, query });
    expect(page.counts).toEqual({ safe: 4321, got_it: 2679, need_help: 0, no_response: 3000 });
    userIds.push(...page.items.map(row => row.userId));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  expect(userIds).toHaveLength(10_000);
  expect(new Set(userIds).size).toBe(10_000);
}, 180_000);
