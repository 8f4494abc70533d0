import { randomUUID } from 'node:crypto';
import type { CheckInInput, CheckInResponse, PushKind } from '@frostcall/contract';
import { insertSentAlert, type SiteRow } from '@frostcall/dev/seed/factories';
import type { TestMember, TestServer } from '@frostcall/dev/testing/test-server';
import { addMinutes } from 'date-fns/addMinutes';

export const MINUTE_MS = 60_000;

/** An organization whose alert was sent an hour ago, with shorthands for checking in to it. */
export async function createCheckInScenario(server: TestServer, siteValues?: Partial<SiteRow>) {
  const records = await server.createOrganization(siteValues);
  const { organization, site, lead, employee } = records;
  const sentAt = addMinutes(server.context.clock.now(), -60);
  const alert = await insertSentAlert(server.context, site, { sentAt });

  /** The ISO time `minutes` after the alert was sent. Above 60 it is in the future. */
  const getTime = (minutes: number) => addMinutes(sentAt, minutes).toISOString();

  function checkIn(
    response: CheckInResponse,
    { member = employee, ...values }: Partial<CheckInInput> & { member?: TestMember } = {},
  ) {
    const updatedAt = server.context.clock.now().toISOString();
    return member.putCheckIn({
      params: alert,
      body: { requestId: randomUUID(), response, updatedAt, ...values },
    });
  }

  async function listPushes(kind: PushKind) {
    await server.waitForIdleJobs();
    return server.pushes.filter(
      ({ payload }) => payload.alertId === alert.id && payload.kind === kind,
    );
  }

  return {
    ...records,
    alert,
    getTime,
    checkIn,
    listPushes,
    addMember: (values: { displayName?: string; role?: 'lead'; phone?: string } = {}) =>
      server.createMember(organization.id, { siteIds: [site.id], ...values }),
    getHelpRequest: async () => (await lead.listHelpRequests()).items[0]!,
  };
}
