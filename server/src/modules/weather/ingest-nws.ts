import { and, eq, or, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { isAnyOf } from '../../infrastructure/db/conditions';
import type { Executor } from '../../infrastructure/db/database';
import { fetchActiveFeatures } from './nws-client';
import { getFeatureId, parseNwsFeature } from './parsing/nws-feature';
import { parseEach } from './parsing/parse-each';
import { sourceEvents } from './schema';
import { enqueueMatching, insertSourceEvents } from './source-events';

/** Sets `isListed` from the national list, and returns the ids whose value changed. */
async function updateListing(executor: Executor, listedIds: string[]): Promise<string[]> {
  const isInList = isAnyOf(sourceEvents.id, listedIds);
  const rows = await executor
    .update(sourceEvents)
    .set({ isListed: sql`${sourceEvents.isListed} is not true` })
    .where(
      and(
        eq(sourceEvents.source, 'nws'),
        or(
          sql`(${sourceEvents.isListed} and not ${isInList})`,
          sql`(${sourceEvents.isListed} is not true and ${isInList})`,
        ),
      ),
    )
    .returning({ id: sourceEvents.id });
  return rows.map(row => row.id);
}

/**
 * Stores the new alerts of a national list or a point query, and enqueues their matching.
 * Returns the id of every feature.
 */
export async function ingestNwsFeatures(
  { db, clock, logger }: Context,
  features: unknown[],
  scope: 'national' | 'point',
): Promise<string[]> {
  const featureIds = features.map(getFeatureId);
  const ids = featureIds.filter(id => id !== undefined);
  const storedRows = await db
    .select({ id: sourceEvents.id, isListed: sourceEvents.isListed })
    .from(sourceEvents)
    .where(or(isAnyOf(sourceEvents.id, ids), sql`${sourceEvents.isListed}`));
  const storedIds = new Set<string | undefined>(storedRows.map(row => row.id));

  const { messages, malformedCount } = parseEach(
    logger,
    features.filter((_feature, index) => !storedIds.has(featureIds[index])),
    feature => parseNwsFeature(feature, clock.now()),
  );
  // A change of the feed's format must show as an outage, not as calm weather.
  if (malformedCount > 0 && malformedCount === features.length) {
    throw new Error(`All ${malformedCount} features of the NWS response are malformed`);
  }

  const listedIds = new Set(ids);
  const isListingUnchanged = storedRows.every(row => row.isListed && listedIds.has(row.id));
  if (messages.length === 0 && isListingUnchanged) return ids;

  await db.transaction(async transaction => {
    const insertedIds = await insertSourceEvents(transaction, messages);
    const relistedIds = scope === 'national' ? await updateListing(transaction, ids) : [];
    await enqueueMatching(transaction, [...insertedIds, ...relistedIds]);
  });
  return ids;
}

export async function pollNws(context: Context): Promise<void> {
  await ingestNwsFeatures(context, await fetchActiveFeatures(context), 'national');
}
