import { randomUUID } from 'node:crypto';
import type { ApiError } from '@frostcall/contract';
import { TEST_PASSWORD } from '@frostcall/dev/seed/factories';
import { expect, test } from 'vitest';
import { setUpServer } from '../../../test/setup-server';
import {
  logIn,
  MAX_ACCOUNT_FAILURE_COUNT,
  MAX_ACCOUNT_FAILURE_COUNT_AT_THROTTLED_ADDRESS,
  MAX_ADDRESS_FAILURE_COUNT,
} from './log-in';
import { THROTTLE_WINDOW_MINUTES } from './throttle';

const WRONG_PASSWORD = 'wrong-password';
const server = await setUpServer();

/** Returns `success` or the error code. By default each attempt comes from a new address. */
function attemptLogIn(email: string, password: string, ipAddress: string = randomUUID()) {
  return logIn(server.context, { email, password }, ipAddress).then(
    () => 'success',
    (error: ApiError) => error.code,
  );
}

function repeatAttempt(count: number, attempt: () => Promise<string>) {
  return Promise.all(Array.from({ length: count }, attempt));
}

async function createThrottledAddress() {
  const ipAddress = randomUUID();
  await repeatAttempt(MAX_ADDRESS_FAILURE_COUNT, () =>
    attemptLogIn(`${randomUUID()}@example.com`, WRONG_PASSWORD, ipAddress),
  );
  return ipAddress;
}

test('the email is matched whatever its case and surrounding spaces', async () => {
  const { employee, organization } = await server.createOrganization();

  const result = await server.anonymous.logIn({
    body: { email: ` ${employee.email.toUpperCase()} `, password: TEST_PASSWORD },
  });

  expect(result).toMatchObject({
    user: { id: employee.userId },
    organization: { id: organization.id },
  });
});

test('a wrong password is a 401', async () => {
  const { employee } = await server.createOrganization();

  await expect(
    server.anonymous.logIn({ body: { email: employee.email, password: WRONG_PASSWORD } }),
  ).rejects.toMatchObject({ status: 401, code: 'invalid_credentials' });
});

test('an email with no membership is a 403', async () => {
  await expect(
    server.anonymous.logIn({ body: { email: 'nobody@example.com', password: TEST_PASSWORD } }),
  ).rejects.toMatchObject({ status: 403, code: 'not_set_up' });
});

test('an account is throttled after 10 failures, until the window ends', async () => {
  const { employee } = await server.createOrganization();
  await repeatAttempt(MAX_ACCOUNT_FAILURE_COUNT, () =>
    attemptLogIn(employee.email, WRONG_PASSWORD),
  );

  expect(await attemptLogIn(employee.email, TEST_PASSWORD)).toBe('rate_limited');
  await server.advanceClock(THROTTLE_WINDOW_MINUTES * 60_000);
  expect(await attemptLogIn(employee.email, TEST_PASSWORD)).toBe('success');
});

test('a failure after the window starts a new count', async () => {
  const { employee } = await server.createOrganization();
  await repeatAttempt(MAX_ACCOUNT_FAILURE_COUNT, () =>
    attemptLogIn(employee.email, WRONG_PASSWORD),
  );
  await server.advanceClock(THROTTLE_WINDOW_MINUTES * 60_000);

  expect(await attemptLogIn(employee.email, WRONG_PASSWORD)).toBe('invalid_credentials');
});

test('concurrent failures get no more answers than the limit', async () => {
  const { employee } = await server.createOrganization();

  const results = await repeatAttempt(25, () => attemptLogIn(employee.email, WRONG_PASSWORD));

  expect(results.filter(code => code !== 'rate_limited')).toHaveLength(MAX_ACCOUNT_FAILURE_COUNT);
});

test("a success resets the account's failure count", async () => {
  const { employee } = await server.createOrganization();
  const failAlmostToLimit = () =>
    repeatAttempt(MAX_ACCOUNT_FAILURE_COUNT - 1, () =>
      attemptLogIn(employee.email, WRONG_PASSWORD),
    );
  await failAlmostToLimit();
  await attemptLogIn(employee.email, TEST_PASSWORD);

  await failAlmostToLimit();

  expect(await attemptLogIn(employee.email, TEST_PASSWORD)).toBe('success');
});

test('successes from one address are never throttled', async () => {
  const { employee } = await server.createOrganization();
  const ipAddress = randomUUID();

  const results = await repeatAttempt(MAX_ADDRESS_FAILURE_COUNT + 10, () =>
    attemptLogIn(employee.email, TEST_PASSWORD, ipAddress),
  );

  expect(new Set(results)).toEqual(new Set(['success']));
  expect(await attemptLogIn(employee.email, WRONG_PASSWORD, ipAddress)).toBe('invalid_credentials');
});

test('a throttled address no longer learns why an attempt failed', async () => {
  const ipAddress = await createThrottledAddress();

  expect(await attemptLogIn('other@example.com', WRONG_PASSWORD, ipAddress)).toBe('rate_limited');
});

test('a colleague at a throttled address can still sign in', async () => {
  const { employee } = await server.createOrganization();
  const ipAddress = await createThrottledAddress();

  expect(await attemptLogIn(employee.email, TEST_PASSWORD, ipAddress)).toBe('success');
});

test('a throttled address gets fewer attempts per account', async () => {
  const { employee } = await server.createOrganization();
  const ipAddress = await createThrottledAddress();

  await repeatAttempt(MAX_ACCOUNT_FAILURE_COUNT_AT_THROTTLED_ADDRESS, () =>
    attemptLogIn(employee.email, WRONG_PASSWORD, ipAddress),
  );

  expect(await attemptLogIn(employee.email, TEST_PASSWORD, ipAddress)).toBe('rate_limited');
  expect(await attemptLogIn(employee.email, TEST_PASSWORD)).toBe('success');
});

test("the lock screen's password check refuses a wrong password", async () => {
  const { employee } = await server.createOrganization();

  await expect(
    employee.verifyPassword({ body: { password: WRONG_PASSWORD } }),
  ).rejects.toMatchObject({ code: 'invalid_credentials' });
});

test("the lock screen's password check shares the account's throttle", async () => {
  const { employee } = await server.createOrganization();
  await repeatAttempt(MAX_ACCOUNT_FAILURE_COUNT, () =>
    attemptLogIn(employee.email, WRONG_PASSWORD),
  );

  await expect(
    employee.verifyPassword({ body: { password: TEST_PASSWORD } }),
  ).rejects.toMatchObject({ status: 429 });
});
