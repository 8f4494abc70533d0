import { insertDraft, insertSourceEvent } from '@frostcall/dev/seed/factories';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { setUpServer } from '../../../test/setup-server';
import { alerts } from '../alerts/schema';

const server = await setUpServer();

test('an approved draft appears in the employee feed', async () => {
  const { lead, employee, site } = await server.createOrganization();
  const draft = await insertDraft(server.context, site);

  await lead.approveDraft({
    params: draft,
    body: { version: 1, title: 'Second shift is cancelled' },
  });
  await server.waitForIdleJobs();

  expect((await employee.listAlerts()).items).toMatchObject([
    { id: draft.id, title: 'Second shift is cancelled' },
  ]);
});

test('two simultaneous approvals send once', async () => {
  const { lead, site } = await server.createOrganization();
  const draft = await insertDraft(server.context, site);
  const input = { params: draft, body: { version: 1 } };

  const results = await Promise.allSettled([lead.approveDraft(input), lead.approveDraft(input)]);
  await server.waitForIdleJobs();

  expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(server.pushes.filter(push => push.payload.alertId === draft.id)).toHaveLength(1);
});

test('approving a version that was edited since is a conflict', async () => {
  const { lead, site } = await server.createOrganization();
  const draft = await insertDraft(server.context, site);
  await lead.editDraft({
    params: draft,
    body: { title: 'New title', body: 'New body', channels: ['push'], version: 1 },
  });

  const approval = lead.approveDraft({ params: draft, body: { version: 1 } });

  await expect(approval).rejects.toMatchObject({ status: 409, code: 'version_conflict' });
});

test.each(['expired', 'discarded'] as const)(
  'a draft with status %s cannot be approved',
  async status => {
    const { lead, site } = await server.createOrganization();
    const draft = await insertDraft(server.context, site, { status });

    const approval = lead.approveDraft({ params: draft, body: { version: 1 } });

    await expect(approval).rejects.toMatchObject({ status: 409, code: 'invalid_status' });
  },
);

test('a pending draft whose hazard has ended cannot be approved', async () => {
  const { lead, site } = await server.createOrganization();
  const sourceEvent = await insertSourceEvent(server.context, {
    endsAt: server.context.clock.now(),
  });
  const draft = await insertDraft(server.context, site, { sourceEventId: sourceEvent.id });

  const approval = lead.approveDraft({ params: draft, body: { version: 1 } });

  await expect(approval).rejects.toMatchObject({ status: 409, code: 'invalid_status' });
});

test('the database rejects a sent alert with no approval time', async () => {
  const { site } = await server.createOrganization();
  const draft = await insertDraft(server.context, site);

  const update = server.context.db
    .update(alerts)
    .set({ status: 'sent', sentAt: new Date() })
    .where(eq(alerts.id, draft.id));

  await expect(update).rejects.toMatchObject({ cause: { constraint: 'alerts_approval_required' } });
});
