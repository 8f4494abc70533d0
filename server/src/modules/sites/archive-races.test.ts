import { insertDraft } from '@frostcall/dev/seed/factories';
import { waitUntil } from '@frostcall/dev/testing/wait-until';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { lockTable } from '../../../test/faults/table-locks';
import { setUpServer } from '../../../test/setup-server';
import { alerts } from '../alerts/schema';

const server = await setUpServer();
const { db } = server.context;

function waitForBlockedQueries(expectedCount: number) {
  return waitUntil(async () => {
    const { rows } = await db.$client.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    return rows.length >= expectedCount;
  });
}

/** Pauses the first request at its audit event until the second one is waiting for a lock too. */
async function overlapRequests(
  sendFirst: () => Promise<unknown>,
  sendSecond: () => Promise<unknown>,
) {
  await server.waitForIdleJobs();
  const unlockTable = await lockTable(db, 'audit_events');
  const firstResponse = sendFirst();
  await waitForBlockedQueries(1);
  const results = Promise.allSettled([firstResponse, sendSecond()]);
  await waitForBlockedQueries(2);
  await unlockTable();
  return results;
}

const message = { title: 'Late start', body: 'Start at 10.', severity: 'Minor' } as const;

test('a message that is being created expires with its site', async () => {
  const { lead, site } = await server.createOrganization();

  await overlapRequests(
    () => lead.createDraft({ body: { ...message, siteId: site.id } }),
    () => lead.archiveSite({ params: site }),
  );

  expect(await db.select().from(alerts).where(eq(alerts.siteId, site.id))).toMatchObject([
    { status: 'expired' },
  ]);
});

test('a message for a site that is being archived is refused', async () => {
  const { lead, site } = await server.createOrganization();
  await insertDraft(server.context, site);

  const results = await overlapRequests(
    () => lead.archiveSite({ params: site }),
    () => lead.createDraft({ body: { ...message, siteId: site.id } }),
  );

  expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: { status: 404 } }]);
});

test('archiving does not deadlock with an approval', async () => {
  const { lead, site } = await server.createOrganization();
  const draft = await insertDraft(server.context, site);

  const results = await overlapRequests(
    () => lead.approveDraft({ params: draft, body: { version: 1, title: 'Edited' } }),
    () => lead.archiveSite({ params: site }),
  );

  expect(results).toMatchObject([{ status: 'fulfilled' }, { status: 'fulfilled' }]);
});
