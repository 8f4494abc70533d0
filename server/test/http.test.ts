import { routes } from '@frostcall/contract';
import { insertDraft } from '@frostcall/dev/seed/factories';
import { expect, test } from 'vitest';
import { setUpServer } from './setup-server';

const server = await setUpServer();
const { lead, site } = await server.createOrganization();
const authorization = `Bearer ${lead.sessionToken}`;

test('a file is accepted under its own media type', async () => {
  const response = await fetch(`${server.url}/people/import?dryRun=true`, {
    method: 'POST',
    headers: { authorization, 'content-type': 'text/csv' },
    body: `email,role,sites\nana@example.com,employee,${site.name}`,
  });

  expect(await response.json()).toMatchObject({ rows: [{ email: 'ana@example.com' }] });
});

test('a route with no body accepts an empty JSON request', async () => {
  const draft = await insertDraft(server.context, site);

  const response = await fetch(`${server.url}/drafts/${draft.id}/hold`, {
    method: 'POST',
    headers: { authorization, 'content-type': 'application/json' },
  });

  expect(await response.json()).toMatchObject({ status: 'held' });
});

test('a response forbids caching', async () => {
  const response = await fetch(`${server.url}/account`, { headers: { authorization } });

  expect(response.headers.get('cache-control')).toBe('no-store');
});

test('the OpenAPI document lists every route', async () => {
  const documentText = await (await fetch(`${server.url}/docs/json`)).text();

  expect(
    Object.keys(routes).filter(name => !documentText.includes(`"operationId":"${name}"`)),
  ).toEqual([]);
});
