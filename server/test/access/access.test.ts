import { randomUUID } from 'node:crypto';
import { routes, type Route, type RouteName } from '@frostcall/contract';
import {
  insertDraft,
  insertSentAlert,
  insertSite,
  insertSourceEvent,
} from '@frostcall/dev/seed/factories';
import type { ApiClient, ResponseError } from '@frostcall/dev/testing/api-client';
import type { RecordingSocket } from '@frostcall/dev/testing/socket-client';
import type { TestMember } from '@frostcall/dev/testing/test-server';
import { describe, expect, test } from 'vitest';
import { setUpServer } from '../setup-server';
import type { AccessCase, AccessFixture } from './access-case';
import { accessCases } from './cases';

const server = await setUpServer();
const protectedRoutes = Object.entries<Route>(routes).filter(
  ([, route]) => route.access !== 'public',
);

async function createFixture(): Promise<AccessFixture> {
  const records = await server.createOrganization({ name: `Site ${randomUUID()}` });
  const createValues = async () => ({
    title: randomUUID(),
    sourceEventId: (await insertSourceEvent(server.context)).id,
  });
  const alert = await insertSentAlert(server.context, records.site, await createValues());
  const draft = await insertDraft(server.context, records.site, await createValues());
  return { ...records, server, alert, draft };
}

const outsiders = {
  'a lead of another organization': async () => (await server.createOrganization()).lead,
  'a lead of another site': async ({ organization }: AccessFixture) => {
    const site = await insertSite(server.context, organization.id, { name: 'Other Depot' });
    return server.createMember(organization.id, { role: 'lead', siteIds: [site.id] });
  },
};

function getPrivateValues({ site, alert, draft, employee }: AccessFixture) {
  return [
    site.id,
    site.name,
    alert.id,
    alert.title,
    draft.id,
    draft.title,
    employee.email,
    employee.displayName,
  ];
}

function findValues(data: unknown, values: string[]) {
  return values.filter(value => JSON.stringify(data ?? '').includes(value));
}

/** Returns the socket's events once those emitted so far have arrived, or once it was disconnected. */
async function flushEvents(member: TestMember, recording: RecordingSocket) {
  await server.waitForIdleJobs();
  server.context.realtime.emitToUsers([member.userId], 'resync');
  await expect
    .poll(
      () =>
        recording.socket.disconnected || recording.events.some(event => event.name === 'resync'),
      { timeout: 20_000 },
    )
    .toBe(true);
  recording.socket.close();
  return recording.events.filter(event => event.name !== 'resync');
}

describe.each(protectedRoutes)('%s', (name, route) => {
  const createCase = accessCases[name as keyof typeof accessCases] as (
    fixture: AccessFixture,
  ) => Promise<AccessCase<object>>;

  function callRoute(client: ApiClient, input: object) {
    return (client[name as RouteName] as (input: object) => Promise<unknown>)(input).then(
      data => ({ result: 'success', data }),
      (error: ResponseError) => ({ result: error.code, data: undefined }),
    );
  }

  test('refuses a request with no session', async () => {
    const { input } = await createCase(await createFixture());

    expect((await callRoute(server.anonymous, input)).result).toBe('unauthorized');
  });

  test.each(Object.entries(outsiders))('gives no data to %s', async (_label, createOutsider) => {
    const fixture = await createFixture();
    const { input, outsiderResult, privateValues = [] } = await createCase(fixture);

    const { result, data } = await callRoute(await createOutsider(fixture), input);

    expect(result).toBe(outsiderResult);
    expect(findValues(data, [...getPrivateValues(fixture), ...privateValues])).toEqual([]);
  });

  test.each(Object.entries(outsiders))(
    "succeeds for the site's lead and emits nothing to %s",
    async (_label, createOutsider) => {
      const fixture = await createFixture();
      const { input } = await createCase(fixture);
      const outsider = await createOutsider(fixture);
      const recording = await outsider.connectSocket();

      expect((await callRoute(fixture.lead, input)).result).toBe('success');

      expect(await flushEvents(outsider, recording)).toEqual([]);
    },
  );

  if (route.access === 'lead') {
    test('refuses an employee', async () => {
      const fixture = await createFixture();
      const { input } = await createCase(fixture);

      expect((await callRoute(fixture.employee, input)).result).toBe('forbidden');
    });
  } else {
    test('gives no draft to an employee', async () => {
      const fixture = await createFixture();
      const { input } = await createCase({ ...fixture, alert: fixture.draft });

      const { data } = await callRoute(fixture.employee, input);

      expect(findValues(data, [fixture.draft.id, fixture.draft.title])).toEqual([]);
    });
  }

  if (name !== 'approveDraft') {
    test('emits no draft to an employee', async () => {
      const fixture = await createFixture();
      const { input } = await createCase(fixture);
      const recording = await fixture.employee.connectSocket();

      await callRoute(fixture.lead, input);

      const events = await flushEvents(fixture.employee, recording);
      expect(findValues(events, [fixture.draft.id, fixture.draft.title])).toEqual([]);
      expect(events.filter(event => event.name.startsWith('draft:'))).toEqual([]);
    });
  }
});
