import { randomUUID } from 'node:crypto';
import { insertDraft, insertSentAlert, TEST_PASSWORD } from '@frostcall/dev/seed/factories';
import type { TestMember } from '@frostcall/dev/testing/test-server';
import { waitUntil } from '@frostcall/dev/testing/wait-until';
import { expect, test } from 'vitest';
import { setUpServer } from '../../../test/setup-server';
import { readCounter } from '../auth/throttle';

const server = await setUpServer({ variables: { LOG_LEVEL: 'silent' } });

function deleteAccount(member: TestMember) {
  return member.deleteAccount({ body: { confirmation: 'DELETE' } });
}

function requestHelp(member: TestMember, alertId: string, note?: string) {
  const updatedAt = server.context.clock.now().toISOString();
  return member.putCheckIn({
    params: { id: alertId },
    body: { requestId: randomUUID(), response: 'need_help', note, updatedAt },
  });
}

/** The tables of every schema, the job queue's included, with a row that holds one of `values`. */
async function findTablesHolding(values: string[]) {
  const pool = server.context.db.$client;
  const { rows: tables } = await pool.query<{ name: string }>(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema') order by name`,
  );
  const patterns = values.map(value => `%${value}%`);
  const tableNames = [];
  for (const { name } of tables) {
    const { rowCount } = await pool.query(`select from ${name} t where t::text ilike any($1)`, [
      patterns,
    ]);
    if (rowCount) tableNames.push(name);
  }
  return tableNames;
}

test("no table or job holds the person's email, name, phone or notes afterwards", async () => {
  const { organization, lead, site } = await server.createOrganization();
  const profile = {
    email: 'ingrid@lakeside.example',
    displayName: 'Ingrid Solheim',
    phone: '716-555-0199',
  };
  const [note, description] = ['Stuck at the north gate', 'The map stays blank'];
  const { email } = profile;
  const person = await server.createMember(organization.id, {
    ...profile,
    role: 'lead',
    siteIds: [site.id],
  });
  await lead.createChannel({
    params: site,
    body: { type: 'email', target: `${email}, ops@lakeside.example` },
  });
  const draft = await insertDraft(server.context, site, { channels: ['push', 'email'] });
  await person.approveDraft({ params: draft, body: { version: 1 } });
  await server.waitForIdleJobs();
  await requestHelp(person, draft.id, note);
  await person.createIssueReport({
    body: {
      id: randomUUID(),
      category: 'map',
      description,
      appVersion: '1.0.0',
      createdAt: new Date().toISOString(),
    },
  });
  // From here on each email to the person fails, and its job stays in the queue with its error.
  server.smtp.rejectedAddresses.add(email);
  const other = await server.createOrganization();
  await other.lead.invitePerson({ body: { email, role: 'employee', siteIds: [other.site.id] } });
  await server.anonymous.requestPasswordReset({ body: { email } });
  await server.waitForIdleJobs();
  const personalValues = [...Object.values(profile), note, description];
  expect(await findTablesHolding(personalValues)).toEqual(
    expect.arrayContaining(
      [
        'channels',
        'check_ins',
        'deliveries',
        'help_requests',
        'issue_reports',
        'memberships',
        'users',
      ].map(name => `public.${name}`),
    ),
  );

  await deleteAccount(person);

  expect(await findTablesHolding(personalValues)).toEqual([]);
});

test("the person's throttle counters are deleted", async () => {
  const { employee } = await server.createOrganization();
  const counter = { name: 'account-failures', subject: employee.email } as const;
  await employee.verifyPassword({ body: { password: 'wrong' } }).catch(() => undefined);
  expect(await readCounter(server.context, counter)).toBe(1);

  await deleteAccount(employee);

  expect(await readCounter(server.context, counter)).toBe(0);
});

test('the session, the socket and the credentials stop working', async () => {
  const { employee } = await server.createOrganization();
  const { socket } = await employee.connectSocket();

  await deleteAccount(employee);

  await expect(employee.getAccount()).rejects.toMatchObject({ status: 401 });
  await expect(
    server.anonymous.logIn({ body: { email: employee.email, password: TEST_PASSWORD } }),
  ).rejects.toMatchObject({ code: 'not_set_up' });
  await waitUntil(() => socket.disconnected);
});

test("a site's last lead can delete their account, and the alerts they sent remain", async () => {
  const { lead, employee, site } = await server.createOrganization();
  const alert = await insertSentAlert(server.context, site, {
    approvedBy: lead.userId,
    editedBy: lead.userId,
  });

  await deleteAccount(lead);

  expect((await employee.listAlerts()).items).toMatchObject([{ id: alert.id }]);
});

test('a wrong confirmation deletes nothing', async () => {
  const { employee } = await server.createOrganization();

  await expect(
    employee.deleteAccount({ body: { confirmation: 'delete' as 'DELETE' } }),
  ).rejects.toThrow('body.confirmation');
  expect((await employee.getAccount()).user.id).toBe(employee.userId);
});

test("the site's leads are told when an open help request disappears", async () => {
  const { lead, employee, site } = await server.createOrganization();
  const alert = await insertSentAlert(server.context, site);
  await requestHelp(employee, alert.id);
  await server.waitForIdleJobs();
  const recording = await lead.connectSocket();

  await deleteAccount(employee);

  expect(await recording.waitForEvent('help:updated')).toEqual({ alertId: alert.id });
});

test('the leads get a push and an email about the unresolved request, with no personal data', async () => {
  const { organization, lead, site } = await server.createOrganization();
  const member = await server.createMember(organization.id, {
    displayName: 'Ingrid Solheim',
    siteIds: [site.id],
  });
  const alert = await insertSentAlert(server.context, site);
  await requestHelp(member, alert.id, 'Stuck at the north gate');
  await server.waitForIdleJobs();

  await deleteAccount(member);
  await server.waitForIdleJobs();

  const title = 'Someone who asked for help deleted their account';
  const [push, email] = [server.pushes.at(-1), server.smtp.emails.at(-1)];
  expect(push).toMatchObject({ userIds: [lead.userId], payload: { alertId: alert.id, title } });
  expect(email).toMatchObject({ subject: `${title} (${site.name})` });
  expect(JSON.stringify([push, email])).not.toMatch(/Ingrid|north gate/);
});

test('the log and its export say that the deletion ended the help request', async () => {
  const { lead, employee, site } = await server.createOrganization();
  const alert = await insertSentAlert(server.context, site);
  await requestHelp(employee, alert.id);

  await deleteAccount(employee);

  const { items } = await lead.listAuditEvents({ params: alert, query: { category: 'help' } });
  expect(items).toMatchObject([
    { type: 'help_requested' },
    {
      type: 'help_resolved',
      subject: { displayName: null },
      details: { resolution: 'account_deleted' },
    },
  ]);
  expect(await lead.exportAlertRecord({ params: alert })).toContain('closed: account deleted');
});

test("another site's lead who was handling the help request is told too", async () => {
  const { organization, lead, site } = await server.createOrganization();
  const otherLead = await server.createMember(organization.id, { role: 'lead', siteIds: [] });
  const alert = await insertSentAlert(server.context, site);
  await requestHelp(lead, alert.id);
  await server.waitForIdleJobs();
  const recording = await otherLead.connectSocket();

  await deleteAccount(lead);

  expect(await recording.waitForEvent('help:updated')).toEqual({ alertId: alert.id });
});

test("only a site's only lead has solely led sites", async () => {
  const { lead, employee, site } = await server.createOrganization();

  expect(await lead.listSolelyLedSites()).toEqual({ sites: [{ id: site.id, name: site.name }] });
  expect(await employee.listSolelyLedSites()).toEqual({ sites: [] });
});
