import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { getServerVariables } from '@frostcall/dev/environment';
import { insertSite, TEST_PASSWORD } from '@frostcall/dev/seed/factories';
import { waitForEmailedLink } from '@frostcall/dev/testing/emailed-link';
import { waitUntil } from '@frostcall/dev/testing/wait-until';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { setUpServer } from '../test/setup-server';
import { users } from './modules/account/schema';

const cliPath = fileURLToPath(new URL('cli.ts', import.meta.url));
const server = await setUpServer({ variables: { LOG_LEVEL: 'silent' } });

function runCli(cliArguments: string[], variables: Record<string, string> = {}) {
  const env = { ...getServerVariables(server.context.config.DATABASE_URL, server), ...variables };
  return new Promise<{ exitCode: number | null; stdout: string; stderr: string }>(resolve => {
    const child = execFile(
      process.execPath,
      ['--import', 'tsx', cliPath, ...cliArguments],
      { env },
      (_error, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
  });
}

async function acceptEmailedInvite(email: string) {
  const { token } = await waitForEmailedLink(server.smtp, email);
  return server.anonymous.acceptInvite({
    body: { token, displayName: 'Dana Kowalski', password: TEST_PASSWORD },
  });
}

test('create-org prints and emails a link that signs in the first lead', async () => {
  const { stdout } = await runCli([
    'create-org',
    '--name',
    'Erie Freight',
    '--lead-email',
    'Dana@Erie.example',
    '--public-alerts',
  ]);

  expect(stdout).toContain((await waitForEmailedLink(server.smtp, 'dana@erie.example')).url);
  expect(await acceptEmailedInvite('dana@erie.example')).toMatchObject({
    membership: { role: 'lead', siteIds: [] },
    organization: { name: 'Erie Freight', publicAlertsEnabled: true },
  });
});

test('create-org prints the link when the email is rejected', async () => {
  const result = await runCli(['create-org', '--name', 'A', '--lead-email', 'dana@erie.invalid']);

  expect(result.exitCode).toBe(0);
  expect(result.stdout).toContain('/invite/');
  expect(result.stderr).toContain('Could not email dana@erie.invalid');
});

test('list-orgs shows the sites that have no lead', async () => {
  const { organization, site } = await server.createOrganization();
  const leaderlessSite = await insertSite(server.context, organization.id, { name: 'Erie Depot' });

  const { stdout } = await runCli(['list-orgs']);

  expect(stdout).toContain(
    `Active members: 2\n  Sites: 2\n  No lead: Erie Depot (${leaderlessSite.id})`,
  );
  expect(stdout).not.toContain(site.id);
});

test("switching a subscription off signs out and disconnects only that organization's members", async () => {
  const { organization, employee } = await server.createOrganization();
  const other = await server.createOrganization();
  const { socket } = await employee.connectSocket();
  const otherRecording = await other.employee.connectSocket();

  await runCli(['set-subscription', '--org', organization.id, 'off']);

  await waitUntil(() => socket.disconnected);
  await expect(employee.getAccount()).rejects.toMatchObject({ status: 401 });
  await expect(
    server.anonymous.refreshSession({ body: { refreshToken: employee.refreshToken } }),
  ).rejects.toMatchObject({ status: 401 });
  expect((await other.employee.getAccount()).user.id).toBe(other.employee.userId);
  expect(otherRecording.socket.connected).toBe(true);
});

test('members can sign in only while the subscription is on', async () => {
  const { organization, employee } = await server.createOrganization();
  const logIn = () =>
    server.anonymous.logIn({ body: { email: employee.email, password: TEST_PASSWORD } });

  await runCli(['set-subscription', '--org', organization.id, 'off']);
  await expect(logIn()).rejects.toMatchObject({ code: 'not_set_up' });
  await runCli(['set-subscription', '--org', organization.id, 'on']);
  expect((await logIn()).user.id).toBe(employee.userId);
});

test('set-public-alerts switches the setting', async () => {
  const { organization, employee } = await server.createOrganization();

  await runCli(['set-public-alerts', '--org', organization.id, 'on']);

  expect((await employee.getAccount()).organization.publicAlertsEnabled).toBe(true);
});

test('invite-lead invites to every site by default', async () => {
  const { organization, site } = await server.createOrganization();

  await runCli(['invite-lead', '--org', organization.id, '--email', 'new.lead@erie.example']);

  expect((await acceptEmailedInvite('new.lead@erie.example')).membership).toMatchObject({
    role: 'lead',
    siteIds: [site.id],
  });
});

test('invite-lead promotes an active member, who keeps their sites', async () => {
  const { organization, site, employee } = await server.createOrganization();
  const newSite = await insertSite(server.context, organization.id, { name: 'Erie Depot' });

  await runCli([
    'invite-lead',
    '--org',
    organization.id,
    '--email',
    employee.email,
    '--site',
    newSite.id,
  ]);

  const { membership } = await employee.getAccount();
  expect(membership.role).toBe('lead');
  expect(membership.siteIds.sort()).toEqual([site.id, newSite.id].sort());
});

test("invite-lead refuses another organization's site", async () => {
  const { organization } = await server.createOrganization();
  const { site } = await server.createOrganization();

  const result = await runCli([
    'invite-lead',
    '--org',
    organization.id,
    '--email',
    'a@erie.example',
    '--site',
    site.id,
  ]);

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: `error: Site ${site.id} not found in organization ${organization.id}\n`,
  });
});

test("delete-account deletes a deactivated member's account", async () => {
  const { lead, employee } = await server.createOrganization();
  const params = { id: employee.membershipId };
  await lead.updatePerson({ params, body: { status: 'deactivated' } });

  await runCli(['delete-account', '--email', employee.email]);

  expect(await server.context.db.$count(users, eq(users.id, employee.userId))).toBe(0);
  await expect(lead.getPerson({ params })).rejects.toMatchObject({ status: 404 });
});

test('delete-account refuses an unknown address', async () => {
  expect(await runCli(['delete-account', '--email', 'nobody@erie.example'])).toMatchObject({
    exitCode: 1,
    stderr: 'error: email has no account and no invite\n',
  });
});

test('list-issues prints a report as plain text', async () => {
  const { organization, employee } = await server.createOrganization();
  await employee.createIssueReport({
    body: {
      id: randomUUID(),
      category: 'map',
      description: 'Blank\u001b[2Jmap',
      appVersion: '1.0.0',
      createdAt: new Date().toISOString(),
    },
  });

  const { stdout } = await runCli(['list-issues', '--org', organization.id]);

  expect(stdout).toContain(`map  app 1.0.0  ${employee.email}`);
  expect(stdout).toContain('Blank [2Jmap');
});

test('an unknown organization is reported in one line', async () => {
  const orgId = randomUUID();

  expect(await runCli(['set-subscription', '--org', orgId, 'off'])).toMatchObject({
    exitCode: 1,
    stderr: `error: Organization ${orgId} not found\n`,
  });
});

test('an invalid option is reported by name', async () => {
  const result = await runCli(['create-org', '--name', 'A', '--lead-email', 'dana']);

  expect(result.exitCode).toBe(1);
  expect(result.stderr).toContain("option '--lead-email <email>' argument 'dana' is invalid");
});

test('--help needs no configuration', async () => {
  const result = await runCli(['--help'], { DATABASE_URL: '' });

  expect(result.exitCode).toBe(0);
  expect(result.stdout).toContain('create-org');
});
