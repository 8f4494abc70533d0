import { setImmediate as waitForMicrotasks } from 'node:timers/promises';
import { checkInResponseSchema, type CheckInResponse } from '@frostcall/contract';
import { sendOutbox, submitCheckIn } from '@frostcall/mobile/src/store/outbox-thunks';
import { checkIns, helpRequests } from '@frostcall/server/modules/check-ins/schema';
import { and, eq, ne } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { insertSentAlert } from '../seed/factories';
import { startTestServer } from '../testing/test-server';
import { NETWORK_CONDITIONS, startSimulatedPhone } from './simulated-phone';

const SEED = Number(process.env.OUTBOX_TEST_SEED ?? 20_261_115);
const RUN_COUNT = Number(process.env.OUTBOX_TEST_RUN_COUNT ?? 120);
const MINUTE_MS = 60_000;

const server = await startTestServer();
afterAll(() => server.close());

/** Each alert is sent 30 minutes before the run, so these offsets hit both bounds of the clamp. */
const clockOffsetArbitrary = fc
  .constantFrom(-1440, -60, -5, 0, 5, 60, 1440)
  .map(minutes => minutes * MINUTE_MS);

/** Weighted towards delayed requests, the only fault that reorders arrivals. */
const networkConditionArbitrary = fc.oneof(
  fc.constant('delayed_request'),
  fc.constant('healthy'),
  fc.constantFrom(...NETWORK_CONDITIONS),
  fc.constantFrom(...NETWORK_CONDITIONS),
);

const stepArbitrary = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      type: fc.constant('tap'),
      alertIndex: fc.constantFrom(0, 0, 0, 1),
      response: fc.constantFrom(...checkInResponseSchema.options),
      // When false, the next step overlaps this tap's request.
      shouldWait: fc.boolean(),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('change_network'),
      condition: networkConditionArbitrary,
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constant('set_clock'), offsetMs: clockOffsetArbitrary }),
  },
  { weight: 3, arbitrary: fc.record({ type: fc.constantFrom('retry', 'relaunch', 'deliver') }) },
);

const scenarioArbitrary = fc.record({
  clockOffsetMs: clockOffsetArbitrary,
  networkCondition: networkConditionArbitrary,
  steps: fc.array(stepArbitrary, { minLength: 4, maxLength: 24, size: 'max' }),
});
type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Plays the steps on a new phone, restores the network, and returns each alert's taps. */
async function runScenario({ clockOffsetMs, networkCondition, steps }: Scenario) {
  const { site, lead, employee } = await server.createOrganization();
  const sentAt = new Date(Date.now() - 30 * MINUTE_MS);
  const alerts = await Promise.all(
    [0, 1].map(async () => ({
      id: (await insertSentAlert(server.context, site, { sentAt })).id,
      taps: [] as CheckInResponse[],
    })),
  );
  const phone = await startSimulatedPhone(server.url, {
    ...(await employee.getAccount()),
    sessionToken: employee.sessionToken,
    refreshToken: employee.refreshToken,
  });
  phone.networkCondition = networkCondition;
  const submissions: Promise<void>[] = [];

  for (const step of steps) {
    if (step.type === 'change_network') phone.networkCondition = step.condition;
    if (step.type === 'set_clock') clockOffsetMs = step.offsetMs;
    if (step.type === 'retry') await phone.store.dispatch(sendOutbox());
    if (step.type === 'relaunch') await phone.relaunch();
    if (step.type === 'deliver') await phone.deliverDelayedRequests();
    if (step.type === 'tap') {
      const { id: alertId, taps } = alerts[step.alertIndex]!;
      const { response } = step;
      taps.push(response);
      const submission = phone.store.dispatch(
        submitCheckIn({ alertId, response }, new Date(Date.now() + clockOffsetMs)),
      );
      submissions.push(submission);
      await (step.shouldWait ? submission : waitForMicrotasks());
    }
  }

  await Promise.all(submissions);
  phone.networkCondition = 'healthy';
  await phone.store.dispatch(sendOutbox());
  await phone.deliverDelayedRequests();
  await server.waitForIdleJobs();
  return { alerts, lead, remainingItems: phone.store.getState().outbox.items };
}

async function getServerState(alertId: string, leadUserId: string) {
  const { db } = server.context;
  const storedCheckIns = await db.select().from(checkIns).where(eq(checkIns.alertId, alertId));
  const isUnresolved = and(eq(helpRequests.alertId, alertId), ne(helpRequests.status, 'resolved'));
  const helpPushIds = server.pushes
    .filter(({ userIds }) => userIds.includes(leadUserId))
    .filter(({ payload }) => payload.kind === 'help_request' && payload.alertId === alertId)
    .map(({ payload }) => payload.id);
  return {
    responses: storedCheckIns.map(checkIn => checkIn.response),
    helpPushCount: new Set(helpPushIds).size,
    openHelpRequestCount: await db.$count(helpRequests, isUnresolved),
  };
}

test('any sequence of taps and faults stores the last tap and reports every help request', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async scenario => {
      const { alerts, lead, remainingItems } = await runScenario(scenario);

      expect(remainingItems).toEqual([]);
      for (const { id, taps } of alerts) {
        expect(await getServerState(id, lead.userId)).toEqual({
          responses: taps.slice(-1),
          helpPushCount: taps.filter(response => response === 'need_help').length,
          openHelpRequestCount: taps.lastIndexOf('need_help') > taps.lastIndexOf('safe') ? 1 : 0,
        });
      }
    }),
    { seed: SEED, numRuns: RUN_COUNT },
  );
}, 600_000);
