import { isDraftStatus } from '@frostcall/contract';
import type { Executor } from '../../../infrastructure/db/database';
import { enqueueJob } from '../../../infrastructure/jobs/job';
import { matchSourceEventsJob } from '../../weather/match-jobs';
import type { SourceEvent } from '../../weather/schema';
import type { HazardAlert } from './draft-values';

/**
 * A reissue with no stated end drafts nothing while the earlier alert is in force. This matches the
 * alert's area again when it ends, which drafts an update if the reissue is still in force.
 */
export async function scheduleRematching(
  executor: Executor,
  hazardAlerts: HazardAlert[],
  candidateEvents: SourceEvent[],
  now: Date,
): Promise<void> {
  const openEndedKeys = new Set(
    candidateEvents.filter(event => !event.hasStatedEnd).map(event => event.hazardKey),
  );
  const endTimesByEventId = new Map(
    hazardAlerts
      .filter(({ alert }) => !isDraftStatus(alert.status))
      .map(({ sourceEvent }) => sourceEvent)
      .filter(({ hazardKey, endsAt }) => openEndedKeys.has(hazardKey) && endsAt > now)
      .map(({ id, endsAt }) => [id, endsAt.getTime()]),
  );
  // A fixed order, because concurrent transactions lock the same job keys.
  for (const [id, endTime] of [...endTimesByEventId].sort()) {
    const options = { delayMs: endTime - now.getTime(), jobKey: `rematch:${id}` };
    await enqueueJob(executor, matchSourceEventsJob, { sourceEventIds: [id] }, options);
  }
}
