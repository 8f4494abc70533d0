import type { Health } from '@frostcall/contract';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { getOnlyRow } from '../../infrastructure/db/rows';
import { getFeedStatuses, listPolledSources } from '../weather/feed-status';

const MAX_DUE_JOB_AGE_SECONDS = 300;

export async function getHealth(context: Context): Promise<Health> {
  const { db, clock } = context;
  const now = clock.now();
  const feedStatuses = await getFeedStatuses(db, now, listPolledSources(context));
  const { rows } = await db.execute<Health['queue']>(sql`
    select count(*)::int as "dueJobCount",
      coalesce(extract(epoch from now() - min(run_at)), 0)::int as "oldestDueJobAgeSeconds"
    from graphile_worker.jobs
    where run_at <= now() and locked_at is null and attempts < max_attempts`);
  const queue = getOnlyRow(rows);

  const isDegraded =
    feedStatuses.some(feed => feed.isStale) ||
    queue.oldestDueJobAgeSeconds > MAX_DUE_JOB_AGE_SECONDS;
  return {
    status: isDegraded ? 'degraded' : 'ok',
    database: 'ok',
    queue,
    feeds: feedStatuses.map(({ source, lastSuccessAt }) => ({
      source,
      lastPollAgeSeconds: lastSuccessAt ? differenceInSeconds(now, lastSuccessAt) : null,
    })),
  };
}
