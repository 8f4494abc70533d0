import { randomUUID } from 'node:crypto';
import { routes, type Route } from '@frostcall/contract';
import { insertDraft } from '@frostcall/dev/seed/factories';
import { describe, expect, test } from 'vitest';
import { setUpServer } from './setup-server';

const server = await setUpServer();
const { lead, site } = await server.createOrganization();
const allRoutes = Object.entries<Route>(routes);

async function sendRequest(route: Route, { id = randomUUID() as string, query = '', body = '{}' }) {
  const response = await fetch(`${server.url}${route.path.replace(/:\w+/g, id)}${query}`, {
    method: route.method,
    headers: { authorization: `Bearer ${lead.sessionToken}`, 'content-type': 'application/json' },
    body: route.method === 'GET' ? undefined : body,
  });
  return {
    status: response.status,
    ...((await response.json()) as { code: string; message: string }),
  };
}

describe.each(allRoutes.filter(([, route]) => route.body))('%s', (_name, route) => {
  test.each([
    ['malformed JSON', '{"title":'],
    ['a body of the wrong type', '"text"'],
    ['deep nesting', `${'['.repeat(50_000)}${']'.repeat(50_000)}`],
  ])('answers 400 to %s', async (_label, body) => {
    expect(await sendRequest(route, { body })).toMatchObject({
      status: 400,
      code: 'invalid_request',
    });
  });

  test('answers 413 to an oversized body', async () => {
    const body = JSON.stringify({ title: 'x'.repeat(300_000) });

    expect(await sendRequest(route, { body })).toMatchObject({
      status: 413,
      code: 'payload_too_large',
    });
  });
});

test.each(allRoutes.filter(([, route]) => route.path.includes(':id')))(
  '%s names an invalid id',
  async (_name, route) => {
    const response = await sendRequest(route, { id: 'not-an-id%00' });

    expect(response).toMatchObject({ status: 400, message: expect.stringContaining('params.id') });
  },
);

describe.each(['/alerts', '/drafts', '/sites', '/people'])('GET %s', path => {
  test.each([
    ['text', 'not-a-cursor'],
    [
      'a key with a NUL character',
      Buffer.from(JSON.stringify(['\0', randomUUID()])).toString('base64url'),
    ],
    ['a key of the wrong shape', Buffer.from('{"id":1}').toString('base64url')],
  ])('refuses %s as a cursor', async (_label, cursor) => {
    const response = await sendRequest(
      { ...routes.listAlerts, path },
      { query: `?cursor=${cursor}` },
    );

    expect(response).toMatchObject({
      status: 400,
      message: expect.stringContaining('query.cursor'),
    });
  });
});

test('a missing field is named', async () => {
  const response = await sendRequest(routes.logIn, { body: '{"email":"maya@lakeside.example"}' });

  expect(response).toMatchObject({
    status: 400,
    message: expect.stringContaining('body.password'),
  });
});

test('a NUL character in text is refused and its field is named', async () => {
  const draft = await insertDraft(server.context, site);

  const approval = lead.approveDraft({ params: draft, body: { version: 1, title: 'Snow\0day' } });

  await expect(approval).rejects.toMatchObject({
    status: 400,
    message: expect.stringContaining('body.title'),
  });
});

test('an unknown route answers in the error format', async () => {
  expect(await sendRequest({ ...routes.listAlerts, path: '/unknown' }, {})).toMatchObject({
    status: 404,
    code: 'not_found',
  });
});
