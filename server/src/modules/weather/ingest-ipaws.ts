import { max } from 'date-fns/max';
import { subMinutes } from 'date-fns/subMinutes';
import { and, desc, eq, inArray, isNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { isAnyOf } from '../../infrastructure/db/conditions';
import type { Executor } from '../../infrastructure/db/database';
import { fetchText } from './fetch-text';
import { parseCapAlert, type CapCancellation, type CapMessage } from './parsing/cap-alert';
import { parseCapFeed } from './parsing/cap-feed';
import type { FeedMessage } from './parsing/feed-message';
import { listPolygons, toAreaPolygon } from './parsing/geometry';
import { parseEach } from './parsing/parse-each';
import { sourceEvents } from './schema';
import { enqueueMatching, insertSourceEvents } from './source-events';

/** The feed keeps the messages of this many minutes. */
const FEED_WINDOW_MINUTES = 30;
const OVERLAP_MINUTES = 10;

/** Gives a cancellation the event, and the combined area, of the hazard that it references. */
async function resolveCancellation(
  executor: Executor,
  cancellation: CapCancellation,
): Promise<FeedMessage[]> {
  const referencedHazardKeys = executor
    .select({ hazardKey: sourceEvents.hazardKey })
    .from(sourceEvents)
    .where(
      and(eq(sourceEvents.source, 'ipaws'), isAnyOf(sourceEvents.id, cancellation.referencedIds)),
    );
  const issues = await executor
    .select()
    .from(sourceEvents)
    .where(
      and(inArray(sourceEvents.hazardKey, referencedHazardKeys), eq(sourceEvents.action, 'issue')),
    )
    .orderBy(desc(sourceEvents.issuedAt));

  // One Cancel can end several hazards, and a source event belongs to one.
  return [...new Set(issues.map(issue => issue.hazardKey))].flatMap((hazardKey, index) => {
    const hazardIssues = issues.filter(issue => issue.hazardKey === hazardKey);
    return hazardIssues.slice(0, 1).map(({ isListed, ...latestIssue }) => ({
      ...latestIssue,
      ...cancellation,
      id: index === 0 ? cancellation.id : `${cancellation.id}#${index}`,
      referencedIds: [],
      headline: null,
      instruction: null,
      effective: cancellation.issuedAt,
      zoneCodes: [...new Set(hazardIssues.flatMap(issue => issue.zoneCodes))],
      areaPolygon: toAreaPolygon(hazardIssues.flatMap(issue => listPolygons(issue.areaPolygon))),
    }));
  });
}

/** An update replaces the messages that it references, also where its own area is smaller. */
async function markSuperseded(executor: Executor, updates: FeedMessage[]): Promise<string[]> {
  const rows = await executor
    .update(sourceEvents)
    .set({ isListed: false })
    .where(
      and(
        eq(sourceEvents.source, 'ipaws'),
        isNull(sourceEvents.isListed),
        isAnyOf(
          sourceEvents.id,
          updates.flatMap(update => update.referencedIds),
        ),
      ),
    )
    .returning({ id: sourceEvents.id });
  return rows.map(row => row.id);
}

async function storeCapMessages(transaction: Executor, messages: CapMessage[]): Promise<void> {
  const issues = messages.filter(message => message.action === 'issue');
  const changedIds = await insertSourceEvents(transaction, issues);
  changedIds.push(...(await markSuperseded(transaction, issues)));
  for (const cancellation of messages.filter(message => message.action === 'cancel')) {
    const notices = await resolveCancellation(transaction, cancellation);
    changedIds.push(...(await insertSourceEvents(transaction, notices)));
  }
  await enqueueMatching(transaction, changedIds);
}

/** The feed lists recent messages, not active ones, so a message's absence means nothing. */
export async function pollIpaws(
  { config, db, clock, logger }: Context,
  lastSuccessAt: Date | null,
): Promise<void> {
  const windowStart = subMinutes(clock.now(), FEED_WINDOW_MINUTES);
  const since = max([windowStart, subMinutes(lastSuccessAt ?? windowStart, OVERLAP_MINUTES)]);
  const query = config.IPAWS_PIN ? `?pin=${encodeURIComponent(config.IPAWS_PIN)}` : '';
  const { status, text } = await fetchText(
    `${config.IPAWS_BASE_URL}/public/recent/${since.toISOString().slice(0, 19)}Z${query}`,
  );
  if (status !== 200) throw new Error(`Expected status 200 from IPAWS, received ${status}`);

  const { messages } = parseEach(logger, parseCapFeed(text), parseCapAlert);
  if (messages.length === 0) return;
  await db.transaction(transaction => storeCapMessages(transaction, messages));
}
