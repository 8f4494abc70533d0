import { insertDraft, insertSite, type Member } from '@frostcall/dev/seed/factories';
import { addMinutes } from 'date-fns/addMinutes';
import { expect, test } from 'vitest';
import { setUpServer } from '../../../../test/setup-server';

const server = await setUpServer();
const BATCH_DELAY_MS = 15_000;
const MINUTE_MS = 60_000;

function getSubjects(member: Member) {
  return server.smtp.getEmailsTo(member.email).map(email => email.subject);
}

test('a batch of drafts gives each lead one email about their own sites', async () => {
  const {
    organization,
    site: erieSite,
    lead: erieLead,
  } = await server.createOrganization({ name: 'Erie Depot' });
  const buffaloSite = await insertSite(server.context, organization.id, { name: 'Buffalo Hub' });
  const lead = await server.createMember(organization.id, {
    role: 'lead',
    siteIds: [erieSite.id, buffaloSite.id],
  });
  // A future time keeps the batch open however long the inserts take.
  const createdAt = addMinutes(server.context.clock.now(), 1);
  for (const site of [erieSite, buffaloSite, buffaloSite]) {
    await insertDraft(server.context, site, { createdAt });
  }

  await server.advanceClock(MINUTE_MS + BATCH_DELAY_MS);
  await server.advanceClock(BATCH_DELAY_MS);

  expect(getSubjects(lead)).toEqual(['3 drafts are waiting for review']);
  expect(getSubjects(erieLead)).toEqual(['1 draft is waiting for review']);
  expect(server.smtp.getEmailsTo(erieLead.email)[0]!.text).not.toContain('Buffalo Hub');
});

test('the email names the site and holds no alert text', async () => {
  const { lead, site } = await server.createOrganization();
  const draft = await insertDraft(server.context, site, {
    title: 'Unapproved title',
    body: 'Unapproved body',
  });

  await server.advanceClock(BATCH_DELAY_MS);

  const [email] = server.smtp.getEmailsTo(lead.email);
  expect(email!.text).toContain(site.name);
  expect(JSON.stringify(email)).not.toContain(draft.title);
  expect(JSON.stringify(email)).not.toContain(draft.body);
});

test("the email's link leads to a page that opens the app", async () => {
  const { lead, site } = await server.createOrganization();
  await insertDraft(server.context, site);
  await server.advanceClock(BATCH_DELAY_MS);
  const [link] = /https:\S+/.exec(server.smtp.getEmailsTo(lead.email)[0]!.text)!;

  const response = await fetch(`${server.url}${new URL(link).pathname}`);

  expect(await response.text()).toContain('href="frostcall://drafts"');
});

test('an employee gets no email', async () => {
  const { employee, site } = await server.createOrganization();
  await insertDraft(server.context, site);

  await server.advanceClock(BATCH_DELAY_MS);

  expect(getSubjects(employee)).toEqual([]);
});

test("a lead's own message is emailed to the other leads only", async () => {
  const { organization, lead, site } = await server.createOrganization();
  const otherLead = await server.createMember(organization.id, {
    role: 'lead',
    siteIds: [site.id],
  });
  await lead.createDraft({
    body: { siteId: site.id, title: 'Site closed', body: 'Stay home.', severity: 'Severe' },
  });

  await server.advanceClock(BATCH_DELAY_MS);

  expect(getSubjects(lead)).toEqual([]);
  expect(getSubjects(otherLead)).toHaveLength(1);
});

test('a Severe draft that is still pending after 15 minutes gets one reminder and stays unsent', async () => {
  const { lead, site } = await server.createOrganization();
  const draft = await insertDraft(server.context, site, { severity: 'Severe' });
  await server.advanceClock(BATCH_DELAY_MS);

  await server.advanceClock(10 * MINUTE_MS);
  expect(getSubjects(lead)).toHaveLength(1);
  await server.advanceClock(5 * MINUTE_MS);
  await server.advanceClock(30 * MINUTE_MS);

  expect(getSubjects(lead)).toEqual([
    '1 draft is waiting for review',
    'Reminder: 1 draft is still waiting for review',
  ]);
  expect((await (await server.signIn(lead)).getDraft({ params: draft })).status).toBe('pending');
});

test('a Moderate draft gets no reminder', async () => {
  const { lead, site } = await server.createOrganization();
  await insertDraft(server.context, site, { severity: 'Moderate' });
  await server.advanceClock(BATCH_DELAY_MS);

  await server.advanceClock(15 * MINUTE_MS);

  expect(getSubjects(lead)).toHaveLength(1);
});

test('a draft that was held gets no reminder', async () => {
  const { lead, site } = await server.createOrganization();
  const draft = await insertDraft(server.context, site, { severity: 'Extreme' });
  await server.advanceClock(BATCH_DELAY_MS);
  await lead.holdDraft({ params: draft });

  await server.advanceClock(15 * MINUTE_MS);

  expect(getSubjects(lead)).toHaveLength(1);
});
