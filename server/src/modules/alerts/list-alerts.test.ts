import { randomUUID } from 'node:crypto';
import { routes } from '@frostcall/contract';
import {
  insertDraft,
  insertSentAlert,
  insertSite,
  insertSourceEvent,
} from '@frostcall/dev/seed/factories';
import { subMinutes } from 'date-fns/subMinutes';
import { expect, test } from 'vitest';
import { setUpServer } from '../../../test/setup-server';
import { createAlertFeedLoader } from './list-alerts';

const server = await setUpServer();

test('the feed lists the newest alert first', async () => {
  const { employee, site } = await server.createOrganization();
  await insertSentAlert(server.context, site, { title: 'Newer' });
  await insertSentAlert(server.context, site, {
    title: 'Older',
    sentAt: subMinutes(new Date(), 5),
  });

  expect((await employee.listAlerts()).items.map(alert => alert.title)).toEqual(['Newer', 'Older']);
});

test.each(['pending', 'held', 'approved', 'discarded', 'expired'] as const)(
  'an alert with status %s is absent from the feed',
  async status => {
    const { employee, site } = await server.createOrganization();
    await insertDraft(server.context, site, { status, approvedAt: new Date() });

    expect((await employee.listAlerts()).items).toEqual([]);
  },
);

test('paging returns each alert once when their times are equal', async () => {
  const { employee, site } = await server.createOrganization();
  const sentAt = new Date();
  const alerts = await Promise.all(
    [1, 2, 3].map(() => insertSentAlert(server.context, site, { sentAt })),
  );

  const firstPage = await employee.listAlerts({ query: { limit: 2 } });
  const lastPage = await employee.listAlerts({
    query: { limit: 2, cursor: firstPage.nextCursor! },
  });

  const listedIds = [...firstPage.items, ...lastPage.items].map(alert => alert.id);
  expect(listedIds.sort()).toEqual(alerts.map(alert => alert.id).sort());
  expect(lastPage.nextCursor).toBeNull();
});

test('simultaneous callers each get their own check-in', async () => {
  const { organization, lead, employee, site } = await server.createOrganization();
  const alert = await insertSentAlert(server.context, site);
  const body = {
    requestId: randomUUID(),
    response: 'safe',
    updatedAt: new Date().toISOString(),
  } as const;
  await employee.putCheckIn({ params: alert, body });
  const loadFeed = createAlertFeedLoader(server.context.db);

  const pages = await Promise.all(
    [lead, employee].map(member =>
      loadFeed({ caller: { ...member, orgId: organization.id }, query: { limit: 20 } }),
    ),
  );

  expect(pages.map(page => page.items[0]?.checkIn?.response)).toEqual([undefined, 'safe']);
});

test('simultaneous callers each get the alerts of their own sites', async () => {
  const { organization, employee, site } = await server.createOrganization();
  const otherSite = await insertSite(server.context, organization.id, { name: 'Erie Depot' });
  const otherEmployee = await server.createMember(organization.id, { siteIds: [otherSite.id] });
  await insertSentAlert(server.context, site);
  const loadFeed = createAlertFeedLoader(server.context.db);

  const pages = await Promise.all(
    [employee, otherEmployee].map(member =>
      loadFeed({ caller: { ...member, orgId: organization.id }, query: { limit: 20 } }),
    ),
  );

  expect(pages.map(page => page.items.length)).toEqual([1, 0]);
});

test("the feed holds exactly the contract's fields", async () => {
  const { employee, site } = await server.createOrganization();
  const sourceEvent = await insertSourceEvent(server.context);
  const alert = await insertSentAlert(server.context, site, { sourceEventId: sourceEvent.id });
  const body = {
    requestId: randomUUID(),
    response: 'need_help',
    updatedAt: new Date().toISOString(),
  } as const;
  await employee.putCheckIn({ params: alert, body });

  const page = await employee.listAlerts();

  expect(page).toEqual(routes.listAlerts.response.parse(page));
});
