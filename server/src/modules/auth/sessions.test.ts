import { TEST_PASSWORD } from '@frostcall/dev/seed/factories';
import { createApiClient } from '@frostcall/dev/testing/api-client';
import { waitUntil } from '@frostcall/dev/testing/wait-until';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { setUpServer } from '../../../test/setup-server';
import { passwordResets, sessions, throttleCounters } from './schema';

const DAY_MS = 24 * 60 * 60_000;
const UNAUTHORIZED = { status: 401, code: 'unauthorized' };
const server = await setUpServer();

function refreshSession({ refreshToken }: { refreshToken: string }) {
  return server.anonymous.refreshSession({ body: { refreshToken } });
}

function getAccount({ sessionToken }: { sessionToken: string }) {
  return createApiClient(server.url, sessionToken).getAccount();
}

test('a refresh replaces the session token', async () => {
  const { employee } = await server.createOrganization();

  const tokens = await refreshSession(employee);

  expect((await getAccount(tokens)).user.id).toBe(employee.userId);
  await expect(employee.getAccount()).rejects.toMatchObject(UNAUTHORIZED);
});

test('a refresh whose reply was lost can be repeated', async () => {
  const { employee } = await server.createOrganization();
  const lostTokens = await refreshSession(employee);

  const tokens = await refreshSession(employee);

  expect(tokens).toEqual(lostTokens);
  expect((await getAccount(tokens)).user.id).toBe(employee.userId);
});

test('a refresh token is retired once its successor is used', async () => {
  const { employee } = await server.createOrganization();
  await getAccount(await refreshSession(employee));

  await expect(refreshSession(employee)).rejects.toMatchObject(UNAUTHORIZED);
});

test('the database holds no token', async () => {
  const { employee } = await server.createOrganization();

  const storedText = JSON.stringify(await server.context.db.select().from(sessions));

  expect(storedText).toContain(employee.membershipId);
  expect(storedText).not.toContain(employee.sessionToken);
  expect(storedText).not.toContain(employee.refreshToken);
});

test('a session token expires after 15 minutes', async () => {
  const { employee } = await server.createOrganization();

  await server.advanceClock(15 * 60_000);

  await expect(employee.getAccount()).rejects.toMatchObject(UNAUTHORIZED);
});

test('a session that was idle from April to November can be refreshed', async () => {
  const { employee } = await server.createOrganization();

  await server.advanceClock(244 * DAY_MS);

  expect((await getAccount(await refreshSession(employee))).user.id).toBe(employee.userId);
});

test('a sign-out revokes the session and disconnects its socket', async () => {
  const { employee } = await server.createOrganization();
  const { socket } = await employee.connectSocket();

  await server.anonymous.logOut({ body: { refreshToken: employee.refreshToken } });

  await expect(employee.getAccount()).rejects.toMatchObject(UNAUTHORIZED);
  await expect(refreshSession(employee)).rejects.toMatchObject(UNAUTHORIZED);
  await waitUntil(() => socket.disconnected);
});

test('a sign-out revokes a session whose last refresh reply was lost', async () => {
  const { employee } = await server.createOrganization();
  const lostTokens = await refreshSession(employee);

  await server.anonymous.logOut({ body: { refreshToken: employee.refreshToken } });

  await expect(getAccount(lostTokens)).rejects.toMatchObject(UNAUTHORIZED);
});

test("a sign-out leaves the user's other device signed in", async () => {
  const { employee } = await server.createOrganization();
  const otherDevice = await server.signIn(employee);

  await server.anonymous.logOut({ body: { refreshToken: employee.refreshToken } });

  expect((await otherDevice.getAccount()).user.id).toBe(employee.userId);
});

test('a deactivated member loses API and socket access at once', async () => {
  const { lead, employee, site } = await server.createOrganization();
  const { socket } = await employee.connectSocket();

  await lead.updatePerson({
    params: { id: employee.membershipId },
    body: { role: 'employee', siteIds: [site.id], status: 'deactivated' },
  });

  await expect(employee.getAccount()).rejects.toMatchObject(UNAUTHORIZED);
  await expect(refreshSession(employee)).rejects.toMatchObject(UNAUTHORIZED);
  await expect(employee.connectSocket()).rejects.toThrow('unauthorized');
  await expect(
    server.anonymous.logIn({ body: { email: employee.email, password: TEST_PASSWORD } }),
  ).rejects.toMatchObject({ status: 403, code: 'not_set_up' });
  await waitUntil(() => socket.disconnected);
});

test('expired sessions, reset links and throttle counters are pruned', async () => {
  const { db } = server.context;
  const { lead, employee } = await server.createOrganization();
  await server.anonymous.requestPasswordReset({ body: { email: employee.email } });
  await server.advanceClock(399 * DAY_MS);
  await refreshSession(lead);

  await server.advanceClock(2 * DAY_MS);

  expect(await db.$count(sessions, eq(sessions.membershipId, employee.membershipId))).toBe(0);
  expect(await db.$count(sessions, eq(sessions.membershipId, lead.membershipId))).toBe(1);
  expect(await db.$count(passwordResets)).toBe(0);
  expect(await db.$count(throttleCounters)).toBe(0);
});
