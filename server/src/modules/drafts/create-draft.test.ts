import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { setUpServer } from '../../../test/setup-server';
import { channels } from '../channels/schema';
import { sites } from '../sites/schema';

const server = await setUpServer();
const message = { title: 'Site closed today', body: 'Stay home.', severity: 'Severe' } as const;

test("a lead's own message is a pending draft that is credited to the safety team", async () => {
  const { lead, employee, site } = await server.createOrganization();

  const draft = await lead.createDraft({ body: { ...message, siteId: site.id } });
  await server.waitForIdleJobs();

  expect(draft).toMatchObject({
    ...message,
    kind: 'manual',
    status: 'pending',
    version: 1,
    attribution: 'Written by your safety team.',
  });
  expect((await employee.listAlerts()).items).toEqual([]);
});

test('a new draft starts with every delivery type that its site has', async () => {
  const { lead, site } = await server.createOrganization();
  await server.context.db.insert(channels).values({
    orgId: site.orgId,
    siteId: site.id,
    type: 'slack',
    target: 'https://slack.example/hook',
  });

  const draft = await lead.createDraft({ body: { ...message, siteId: site.id } });

  expect(draft.channels).toEqual(['push', 'slack']);
});

test("a new draft is emitted to the site's leads", async () => {
  const { lead, site } = await server.createOrganization();
  const recording = await lead.connectSocket();

  const draft = await lead.createDraft({ body: { ...message, siteId: site.id } });

  expect(await recording.waitForEvent('draft:new')).toEqual({ draftId: draft.id, siteId: site.id });
  recording.socket.close();
});

test('an archived site takes no new draft', async () => {
  const { lead, site } = await server.createOrganization();
  await server.context.db
    .update(sites)
    .set({ archivedAt: new Date() })
    .where(eq(sites.id, site.id));

  const creation = lead.createDraft({ body: { ...message, siteId: site.id } });

  await expect(creation).rejects.toMatchObject({ status: 404 });
});
