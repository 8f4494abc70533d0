import { PASSWORD_RESET_LIFETIME_MINUTES } from '@frostcall/contract';
import { TEST_PASSWORD } from '@frostcall/dev/seed/factories';
import { waitForEmailedLink } from '@frostcall/dev/testing/emailed-link';
import { waitUntil } from '@frostcall/dev/testing/wait-until';
import { expect, test } from 'vitest';
import { setUpServer } from '../../../test/setup-server';
import { MAX_ACCOUNT_FAILURE_COUNT } from './log-in';
import { MAX_RESET_REQUEST_COUNT } from './password-reset';

const NEW_PASSWORD = 'a-new-password';
const INVALID_LINK = { code: 'reset_link_invalid' };
const server = await setUpServer();

function requestReset(email: string) {
  return server.anonymous.requestPasswordReset({ body: { email } });
}

async function createResetLink() {
  const { employee } = await server.createOrganization();
  await requestReset(employee.email);
  return { employee, ...(await waitForEmailedLink(server.smtp, employee.email)) };
}

function resetPassword(token: string) {
  return server.anonymous.resetPassword({ body: { token, password: NEW_PASSWORD } });
}

function logIn(email: string, password: string) {
  return server.anonymous.logIn({ body: { email, password } });
}

function submitResetPage(path: string, password: string) {
  return fetch(server.url + path, { method: 'POST', body: new URLSearchParams({ password }) });
}

test('a reset replaces the password', async () => {
  const { employee, token } = await createResetLink();

  await resetPassword(token);

  await expect(logIn(employee.email, TEST_PASSWORD)).rejects.toMatchObject({ status: 401 });
  expect((await logIn(employee.email, NEW_PASSWORD)).user.id).toBe(employee.userId);
});

test('a reset ends the other sessions', async () => {
  const { employee, token } = await createResetLink();
  const { socket } = await employee.connectSocket();

  await resetPassword(token);

  await expect(
    server.anonymous.refreshSession({ body: { refreshToken: employee.refreshToken } }),
  ).rejects.toMatchObject({ status: 401 });
  await waitUntil(() => socket.disconnected);
});

test('a reset uses up every link of the user', async () => {
  const { employee, token } = await createResetLink();
  await requestReset(employee.email);
  const secondLink = await waitForEmailedLink(server.smtp, employee.email, 1);

  await resetPassword(token);

  await expect(resetPassword(token)).rejects.toMatchObject(INVALID_LINK);
  await expect(resetPassword(secondLink.token)).rejects.toMatchObject(INVALID_LINK);
});

test('a link expires', async () => {
  const { token } = await createResetLink();

  await server.advanceClock(PASSWORD_RESET_LIFETIME_MINUTES * 60_000);

  await expect(resetPassword(token)).rejects.toMatchObject(INVALID_LINK);
});

test("a reset lifts the account's sign-in throttle", async () => {
  const { employee, token } = await createResetLink();
  await Promise.allSettled(
    Array.from({ length: MAX_ACCOUNT_FAILURE_COUNT }, () => logIn(employee.email, 'wrong')),
  );

  await resetPassword(token);

  expect((await logIn(employee.email, NEW_PASSWORD)).user.id).toBe(employee.userId);
});

test('a request for an unknown address succeeds and sends nothing', async () => {
  await requestReset('nobody@example.com');
  await server.waitForIdleJobs();

  expect(server.smtp.getEmailsTo('nobody@example.com')).toEqual([]);
});

test('requests for one address are limited', async () => {
  const { employee } = await server.createOrganization();
  for (let index = 0; index < MAX_RESET_REQUEST_COUNT; index += 1) {
    await requestReset(employee.email);
  }

  await expect(requestReset(employee.email)).rejects.toMatchObject({ status: 429 });
});

test('a reset can be completed in a browser', async () => {
  const { employee, path } = await createResetLink();
  expect(await (await fetch(server.url + path)).text()).toContain('<form method="post">');

  const response = await submitResetPage(path, NEW_PASSWORD);

  expect(await response.text()).toContain('Your password is changed');
  expect((await logIn(employee.email, NEW_PASSWORD)).user.id).toBe(employee.userId);
});

test('the page refuses a short password and keeps the link usable', async () => {
  const { path } = await createResetLink();

  const response = await submitResetPage(path, 'short');

  expect(await response.text()).toContain('Use between 10 and 200 characters');
  expect((await submitResetPage(path, NEW_PASSWORD)).status).toBe(200);
});

test('the page of an unknown link says what to do', async () => {
  const response = await fetch(`${server.url}/reset-password/unknown`);

  expect(await response.text()).toContain('This reset link no longer works');
});
