import { subDays } from 'date-fns/subDays';
import { and, eq, lt, notExists, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { isAnyOf } from '../../infrastructure/db/conditions';
import type { Executor } from '../../infrastructure/db/database';
import { enqueueJob } from '../../infrastructure/jobs/job';
import { alerts } from '../alerts/schema';
import { matchSourceEventsJob } from './match-jobs';
import type { FeedMessage } from './parsing/feed-message';
import { sourceEvents } from './schema';

const INSERT_BATCH_SIZE = 1000;
const RETENTION_DAYS = 7;

/** Gives each message the `hazardKey` of a stored or earlier message that it references. */
async function linkHazards(executor: Executor, messages: FeedMessage[]): Promise<FeedMessage[]> {
  const referencedRows = await executor
    .select({ id: sourceEvents.id, hazardKey: sourceEvents.hazardKey, source: sourceEvents.source })
    .from(sourceEvents)
    .where(
      isAnyOf(
        sourceEvents.id,
        messages.flatMap(message => message.referencedIds),
      ),
    );
  const hazardKeys = new Map(referencedRows.map(row => [`${row.source}:${row.id}`, row.hazardKey]));

  return messages
    .toSorted((first, second) => first.issuedAt.getTime() - second.issuedAt.getTime())
    .map(message => {
      const hazardKey =
        message.referencedIds.map(id => hazardKeys.get(`${message.source}:${id}`)).find(Boolean) ??
        message.hazardKey;
      hazardKeys.set(`${message.source}:${message.id}`, hazardKey);
      return { ...message, hazardKey };
    });
}

/** Stores the messages whose id is not stored yet, and returns their ids. */
export async function insertSourceEvents(
  executor: Executor,
  messages: FeedMessage[],
): Promise<string[]> {
  if (messages.length === 0) return [];
  const linkedMessages = await linkHazards(executor, messages);
  const insertedIds: string[] = [];
  for (let index = 0; index < linkedMessages.length; index += INSERT_BATCH_SIZE) {
    const rows = await executor
      .insert(sourceEvents)
      .values(linkedMessages.slice(index, index + INSERT_BATCH_SIZE))
      .onConflictDoNothing()
      .returning({ id: sourceEvents.id });
    insertedIds.push(...rows.map(row => row.id));
  }
  return insertedIds;
}

export async function enqueueMatching(executor: Executor, changedIds: string[]): Promise<void> {
  if (changedIds.length === 0) return;
  await enqueueJob(executor, matchSourceEventsJob, { sourceEventIds: [...new Set(changedIds)] });
}

/** Deletes the source events that ended more than `RETENTION_DAYS` ago, unless an alert references them. */
export async function pruneSourceEvents({ db, clock }: Context): Promise<void> {
  const isUnreferencedBy = (column: AnyColumn): SQL =>
    notExists(db.select({ id: alerts.id }).from(alerts).where(eq(column, sourceEvents.id)));
  await db
    .delete(sourceEvents)
    .where(
      and(
        lt(sourceEvents.endsAt, subDays(clock.now(), RETENTION_DAYS)),
        sql`${sourceEvents.isListed} is not true`,
        isUnreferencedBy(alerts.sourceEventId),
        isUnreferencedBy(alerts.editedSourceEventId),
      ),
    );
}
