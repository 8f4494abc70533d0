import { TEST_PASSWORD } from '@frostcall/dev/seed/factories';
import { sql } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { createLogger } from '../src/infrastructure/logger';
import { setUpServer } from './setup-server';

let logText = '';
const logger = createLogger('info', { write: line => void (logText += line) });
const server = await setUpServer({ logger, variables: { TRUSTED_PROXIES: '127.0.0.1' } });

beforeEach(() => {
  logText = '';
});

async function waitForRequestLog(route: string) {
  await expect.poll(() => logText).toContain(`"route":"${route}"`);
  return JSON.parse(
    logText.split('\n').find(line => line.includes(`"route":"${route}"`))!,
  ) as object;
}

test('a request is logged with an id and the address that the trusted proxy saw', async () => {
  await fetch(`${server.url}/health`, {
    headers: { 'x-forwarded-for': '198.51.100.1, 203.0.113.7' },
  });

  expect(await waitForRequestLog('/health')).toMatchObject({
    reqId: expect.any(String),
    status: 200,
    clientAddress: '203.0.113.7',
  });
});

test('a login logs no password or token', async () => {
  const { employee } = await server.createOrganization();

  const { sessionToken, refreshToken } = await server.anonymous.logIn({
    body: { email: employee.email, password: TEST_PASSWORD },
  });
  await waitForRequestLog('/auth/login');

  for (const secret of [TEST_PASSWORD, sessionToken, refreshToken]) {
    expect(logText).not.toContain(secret);
  }
});

test('the token in a link is not logged', async () => {
  await fetch(`${server.url}/invite/secret-invite-token`);
  await waitForRequestLog('/invite/:token');

  expect(logText).not.toContain('secret-invite-token');
});

test('a failed query is logged without its parameters', async () => {
  const query = server.context.db.execute(sql`select ${'Car is stuck'} from missing_table`);

  await query.catch((error: unknown) => logger.error({ err: error }, 'Query failed'));

  expect(logText).toContain('missing_table');
  expect(logText).not.toContain('Car is stuck');
});
