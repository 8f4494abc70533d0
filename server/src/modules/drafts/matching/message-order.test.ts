import { isDraftStatus } from '@frostcall/contract';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listDrafts, setUpWeatherServer } from '../../../../test/weather/weather-server';
import { alerts } from '../../alerts/schema';
import { sourceEvents } from '../../weather/schema';

const { server, getTime, publish, approveDrafts, createSite } = await setUpWeatherServer();

const SEED = 20270111;
const MESSAGE_COUNT = 6;

/** In the order of issue. */
const messagesArbitrary = fc.array(
  fc.record({
    event: fc.constantFrom('Winter Storm Warning', 'Winter Storm Warning', 'Winter Storm Watch'),
    action: fc.constantFrom('NEW', 'CON', 'CON', 'EXT', 'EXA', 'COR', 'UPG', 'CAN', 'EXP'),
    endHour: fc.integer({ min: 10, max: 14 }),
  }),
  { minLength: MESSAGE_COUNT, maxLength: MESSAGE_COUNT },
);

/** Each poll lists any of the messages, so that they repeat, swap and go missing. */
const pollsArbitrary = fc.array(
  fc.record({
    messageIndexes: fc.array(fc.nat(MESSAGE_COUNT - 1), { maxLength: 3 }),
    decision: fc.constantFrom('none', 'none', 'approve', 'discard'),
  }),
  { minLength: 4, maxLength: 8 },
);

function loadAlerts(siteId: string) {
  return server.context.db
    .select({ status: alerts.status, hazardKey: sourceEvents.hazardKey })
    .from(alerts)
    .innerJoin(sourceEvents, eq(sourceEvents.id, alerts.sourceEventId))
    .where(eq(alerts.siteId, siteId));
}

test('repeated, reordered and dropped messages leave one open draft per hazard, from its newest message', async () => {
  let checkedDraftCount = 0;

  const property = fc.asyncProperty(messagesArbitrary, pollsArbitrary, async (messages, polls) => {
    const { lead, site, buildFeature } = await createSite();
    const entries = messages.map(({ endHour, ...values }, index) => {
      const sent = getTime(index - MESSAGE_COUNT);
      return {
        ...values,
        sent,
        feature: buildFeature({ ...values, sent, ends: getTime(endHour) }),
      };
    });
    const seenIndexes = new Set<number>();

    for (const { messageIndexes, decision } of polls) {
      await publish(...messageIndexes.map(index => entries[index]!.feature));
      messageIndexes.forEach(index => seenIndexes.add(index));

      const openRows = (await loadAlerts(site.id)).filter(row => isDraftStatus(row.status));
      expect(new Set(openRows.map(row => row.hazardKey)).size).toBe(openRows.length);

      for (const draft of await listDrafts(lead)) {
        const newest = entries.findLast(
          ({ event }, index) => seenIndexes.has(index) && event === draft.sourceEvent!.event,
        )!;
        // An all-clear stays on the first cancellation when more notices follow.
        const isEnded = ['UPG', 'CAN', 'EXP'].includes(newest.action);
        expect(draft.kind === 'all_clear').toBe(isEnded);
        if (!isEnded) expect(draft.sourceEventId).toBe(newest.feature.properties.id);
        checkedDraftCount += 1;
        if (decision === 'discard') await lead.discardDraft({ params: draft });
      }
      if (decision === 'approve') await approveDrafts(lead);
    }
  });
  await fc.assert(property, { seed: SEED, numRuns: 40, endOnFailure: true });

  expect(checkedDraftCount).toBeGreaterThan(40);
}, 240_000);
