import { LIMITS } from '@frostcall/contract';
import type { TestMember } from '@frostcall/dev/testing/test-server';
import { waitUntil } from '@frostcall/dev/testing/wait-until';
import { expect, test } from 'vitest';
import { setUpServer } from '../../../../test/setup-server';
import { createTwoSiteOrganization } from '../../../../test/two-site-organization';

const server = await setUpServer();

function importLines(lead: TestMember, lines: string[], dryRun = false) {
  const body = Buffer.from(['email,role,sites', ...lines].join('\n'));
  return lead.importPeople({ body, query: { dryRun: String(dryRun) } });
}

function getMember(lead: TestMember, member: TestMember) {
  return lead.getPerson({ params: { id: member.membershipId } });
}

test('valid rows are invited, and the others are reported with their line', async () => {
  const { lead, site } = await server.createOrganization();

  const { rows } = await importLines(lead, [
    'ana@first.example,lead,Buffalo Hub',
    'ben.first.example,,Buffalo Hub',
    'cho@first.example,,Bufalo Hub',
  ]);

  expect(rows).toMatchObject([
    {
      lineNumber: 2,
      email: 'ana@first.example',
      role: 'lead',
      siteIds: [site.id],
      importStatus: 'invited',
    },
    { lineNumber: 3, importStatus: 'invalid_email' },
    { lineNumber: 4, importStatus: 'unknown_site', invalidValue: 'Bufalo Hub' },
  ]);
  expect((await lead.listPeople({ query: { status: 'invited' } })).items).toMatchObject([
    { email: 'ana@first.example', role: 'lead', siteIds: [site.id] },
  ]);
});

test('a dry run gives the same rows and changes nothing', async () => {
  const { lead, employee } = await server.createOrganization();
  const lines = ['ana@preview.example,,Buffalo Hub', `${employee.email},lead,Buffalo Hub`];
  const peopleBefore = await lead.listPeople();

  const preview = await importLines(lead, lines, true);

  expect(await lead.listPeople()).toEqual(peopleBefore);
  expect(preview.rows).toEqual((await importLines(lead, lines)).rows);
});

test('dryRun with no value is a dry run', async () => {
  const { lead } = await server.createOrganization();
  const body = Buffer.from('email,sites\nana@bare.example,Buffalo Hub');

  expect(await lead.importPeople({ body, query: { dryRun: '' } })).toMatchObject({
    importedAt: null,
  });
});

test('importing twice changes nothing and sends one email', async () => {
  const { lead } = await server.createOrganization();
  const lines = ['ana@twice.example,,Buffalo Hub'];
  await importLines(lead, lines);
  const peopleBefore = await lead.listPeople();

  const { rows } = await importLines(lead, lines);
  await server.waitForIdleJobs();

  expect(rows).toMatchObject([{ importStatus: 'unchanged' }]);
  expect(await lead.listPeople()).toEqual(peopleBefore);
  expect(server.smtp.getEmailsTo('ana@twice.example')).toHaveLength(1);
});

test('nobody is demoted or loses a site', async () => {
  const { lead, seniorLead, site, otherSite } = await createTwoSiteOrganization(server);

  await importLines(seniorLead, [`${lead.email},employee,Erie Depot`]);

  expect(await getMember(seniorLead, lead)).toMatchObject({
    role: 'lead',
    siteIds: [site.id, otherSite.id],
  });
});

test("a promotion disconnects the member's socket", async () => {
  const { lead, employee } = await server.createOrganization();
  const { socket } = await employee.connectSocket();

  await importLines(lead, [`${employee.email},lead,Buffalo Hub`]);

  expect((await employee.getAccount()).membership.role).toBe('lead');
  await waitUntil(() => socket.disconnected);
});

test("a promotion requires all of the member's sites", async () => {
  const { lead, sharedEmployee } = await createTwoSiteOrganization(server);

  const { rows } = await importLines(lead, [`${sharedEmployee.email},lead,Buffalo Hub`]);

  expect(rows).toMatchObject([{ importStatus: 'sites_not_held' }]);
  expect((await getMember(lead, sharedEmployee)).role).toBe('employee');
});

test("another lead's site is unknown", async () => {
  const { lead } = await createTwoSiteOrganization(server);

  const { rows } = await importLines(lead, [`${lead.email},lead,Erie Depot`]);

  expect(rows).toMatchObject([{ importStatus: 'unknown_site' }]);
});

test('a deactivated member stays deactivated', async () => {
  const { lead, employee } = await server.createOrganization();
  await lead.updatePerson({
    params: { id: employee.membershipId },
    body: { status: 'deactivated' },
  });

  const { rows } = await importLines(lead, [`${employee.email},,Buffalo Hub`]);

  expect(rows).toMatchObject([{ importStatus: 'deactivated' }]);
  expect((await getMember(lead, employee)).status).toBe('deactivated');
});

test('the progress counts the invite emails that were not sent', async () => {
  const { lead } = await server.createOrganization();
  const { importedAt } = await importLines(lead, [
    'ana@progress.example,,Buffalo Hub',
    'ben@progress.example,,Buffalo Hub',
    'cho@progress.invalid,,Buffalo Hub',
  ]);
  await server.waitForIdleJobs();

  const progress = await lead.getImportProgress({ query: { importedAt: importedAt! } });

  expect(progress).toEqual({ unsentInviteCount: 1 });
});

test('a file over the size limit is refused', async () => {
  const { lead } = await server.createOrganization();

  const request = lead.importPeople({ body: Buffer.alloc(LIMITS.importFileBytes + 1, 'a') });

  await expect(request).rejects.toMatchObject({ status: 413, code: 'payload_too_large' });
});
