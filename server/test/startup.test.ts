import { spawnSync } from 'node:child_process';
import { tmpdir } from 'node:os';
import { findFreePort, getTypeScriptArguments } from '@frostcall/dev/testing/server-process';
import { expect, test } from 'vitest';

const unusedPort = await findFreePort();
const variables = {
  DATABASE_URL: `postgres://postgres:secret@127.0.0.1:${unusedPort}/frostcall`,
  PUBLIC_URL: 'https://frostcall.example',
  SESSION_SECRET: 'x'.repeat(32),
  SMTP_URL: `smtp://127.0.0.1:${unusedPort}`,
  MAIL_FROM: 'alerts@frostcall.example',
  NWS_USER_AGENT: 'Frostcall test',
  NWS_BASE_URL: `http://127.0.0.1:${unusedPort}`,
};

function runServer(env: Record<string, string>) {
  const nodeArguments = getTypeScriptArguments(new URL('../src/main.ts', import.meta.url));
  const { status, stderr } = spawnSync(process.execPath, nodeArguments, {
    env,
    cwd: tmpdir(),
    encoding: 'utf8',
  });
  return { status, lines: stderr.trim().split('\n') };
}

test('a missing setting ends the server with one line that names it', () => {
  expect(runServer({ ...variables, SESSION_SECRET: '' })).toEqual({
    status: 1,
    lines: ['Invalid configuration: SESSION_SECRET is not set. See .env.example.'],
  });
});

test('an unreachable database ends the server with one line', () => {
  expect(runServer(variables)).toEqual({
    status: 1,
    lines: [
      `Cannot connect to PostgreSQL (connect ECONNREFUSED 127.0.0.1:${unusedPort}). Check DATABASE_URL.`,
    ],
  });
});
