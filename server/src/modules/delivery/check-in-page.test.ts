import { insertSentAlert } from '@frostcall/dev/seed/factories';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { setUpServer } from '../../../test/setup-server';
import { memberships } from '../memberships/schema';
import { createCheckInUrl } from './check-in-link';

const server = await setUpServer();

async function createLink(title = 'Winter Storm Warning') {
  const { site, lead, employee } = await server.createOrganization();
  const alert = await insertSentAlert(server.context, site, { title });
  const link = { alertId: alert.id, membershipId: employee.membershipId };
  return {
    lead,
    employee,
    url: server.url + new URL(createCheckInUrl(server.context, link)).pathname,
    getCheckIn: async () => (await employee.getAlert({ params: alert })).checkIn,
  };
}

function submitForm(url: string, fields: Record<string, string>) {
  return fetch(url, { method: 'POST', body: new URLSearchParams(fields) });
}

test('opening the link shows the alert as text and records nothing', async () => {
  const { url, getCheckIn } = await createLink('<b>Snow</b>');

  const response = await fetch(`${url}?response=safe`);

  expect(await response.text()).toContain('<h1>&lt;b&gt;Snow&lt;/b&gt;</h1>');
  expect(await getCheckIn()).toBeNull();
});

test('pressing a button records the response and confirms it', async () => {
  const { url, getCheckIn } = await createLink();

  const response = await submitForm(url, { response: 'got_it' });

  expect(await response.text()).toContain('You checked in: Got it');
  expect(await getCheckIn()).toMatchObject({ response: 'got_it' });
});

test('a help request records a note of the maximum length with line breaks', async () => {
  const { url, getCheckIn } = await createLink();

  await submitForm(url, { response: 'need_help', note: `a\r\n${'b'.repeat(278)}` });

  expect(await getCheckIn()).toMatchObject({
    response: 'need_help',
    note: `a\n${'b'.repeat(278)}`,
  });
});

test('a note that is too long is refused and stays in the form', async () => {
  const { url, getCheckIn } = await createLink();
  const note = 'a'.repeat(281);

  const response = await submitForm(url, { response: 'need_help', note });

  expect(response.status).toBe(400);
  expect(await response.text()).toContain(`${note}</textarea>`);
  expect(await getCheckIn()).toBeNull();
});

test('a link altered to name another member is refused', async () => {
  const { url, lead, employee } = await createLink();

  const response = await fetch(url.replace(employee.membershipId, lead.membershipId));

  expect(response.status).toBe(404);
});

test.each([{ status: 'deactivated' as const }, { siteIds: [] }])(
  'the link stops working when the membership has %j',
  async values => {
    const { url, employee } = await createLink();

    await server.context.db
      .update(memberships)
      .set(values)
      .where(eq(memberships.id, employee.membershipId));

    expect((await submitForm(url, { response: 'safe' })).status).toBe(404);
  },
);

test('the link stops working after 7 days', async () => {
  const { url } = await createLink();

  await server.advanceClock(7 * 24 * 60 * 60_000 + 2 * 60 * 60_000);

  expect(await (await fetch(url)).text()).toContain('This link no longer works');
});
