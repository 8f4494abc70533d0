import type { FeedStatus, WeatherSource, WeatherStatus } from '@frostcall/contract';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Executor } from '../../infrastructure/db/database';
import { getOnlyRow } from '../../infrastructure/db/rows';
import { type Caller } from '../auth/caller';
import { organizations } from '../organizations/schema';
import { sites } from '../sites/schema';
import { isCallerSite } from '../sites/select-site';
import { isCurrentPointQuery } from './query-site';
import { feedStates, pointQueries } from './schema';

const STALE_AFTER_MS = 5 * 60_000;

/** Returns the status of each of `sources`, including one that has never been polled. */
export async function getFeedStatuses(
  executor: Executor,
  now: Date,
  sources: WeatherSource[],
): Promise<FeedStatus[]> {
  const states = await executor.select().from(feedStates);
  return sources.map(source => {
    const lastSuccessAt = states.find(state => state.source === source)?.lastSuccessAt;
    return {
      source,
      lastSuccessAt: lastSuccessAt?.toISOString() ?? null,
      isStale: !lastSuccessAt || now.getTime() - lastSuccessAt.getTime() >= STALE_AFTER_MS,
    };
  });
}

export function listPolledSources({ config }: Pick<Context, 'config'>): WeatherSource[] {
  return config.IPAWS_BASE_URL ? ['nws', 'ipaws'] : ['nws'];
}

export async function getWeatherStatus(context: Context, caller: Caller): Promise<WeatherStatus> {
  const { db, clock } = context;
  const { publicAlertsEnabled } = getOnlyRow(
    await db.select().from(organizations).where(eq(organizations.id, caller.orgId)),
  );
  const uncoveredSites = await db
    .select({ name: sites.name })
    .from(sites)
    .innerJoin(pointQueries, isCurrentPointQuery)
    .where(and(isCallerSite(caller), eq(pointQueries.isOutsideCoverage, true)))
    .orderBy(sites.name);
  const now = clock.now();
  const sources = listPolledSources(context).filter(
    source => source === 'nws' || publicAlertsEnabled,
  );
  return {
    checkedAt: now.toISOString(),
    feeds: await getFeedStatuses(db, now, sources),
    uncoveredSiteNames: uncoveredSites.map(site => site.name),
  };
}
