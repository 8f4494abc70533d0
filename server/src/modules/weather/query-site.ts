import { ApiError } from '@frostcall/contract';
import { and, eq, exists, gt, isNull, or, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { enqueueJob } from '../../infrastructure/jobs/job';
import { organizations } from '../organizations/schema';
import { sites } from '../sites/schema';
import { ingestNwsFeatures } from './ingest-nws';
import { matchSiteJob } from './match-jobs';
import { fetchActiveFeatures, NwsStatusError } from './nws-client';
import { feedStates, pointQueries, sourceEvents } from './schema';
import { lookUpSiteLocation, type SiteLocation } from './site-location';

/** Bounds the requests of one poll interval, however many sites need a point query. */
const SITE_COUNT_PER_RUN = 20;

/** The condition that joins `pointQueries` to `sites`, unless the site has moved since the query. */
export const isCurrentPointQuery = and(
  eq(pointQueries.siteId, sites.id),
  eq(pointQueries.lat, sites.lat),
  eq(pointQueries.lon, sites.lon),
);

const siteColumns = {
  id: sites.id,
  lat: sites.lat,
  lon: sites.lon,
  timeZone: sites.timeZone,
  previousIds: pointQueries.sourceEventIds,
};

interface QueriedSite {
  id: string;
  lat: number;
  lon: number;
  timeZone: string | null;
  previousIds: string[] | null;
}

/** The codes that the lead typed stay. Does nothing if the site has moved during the lookup. */
async function saveSiteLocation(
  context: Context,
  site: QueriedSite,
  location: SiteLocation,
): Promise<void> {
  const addedZoneCodes = sql`array(select code from unnest(${sql.param(location.zoneCodes)}::text[]) as code where code <> all(${sites.zoneCodes}))`;
  await context.db.transaction(async transaction => {
    await transaction
      .update(sites)
      .set({
        timeZone: location.timeZone,
        zoneCodes: sql`${sites.zoneCodes} || ${addedZoneCodes}`,
        lookupZoneCodes: sql`${sites.lookupZoneCodes} || ${addedZoneCodes}`,
      })
      .where(and(eq(sites.id, site.id), eq(sites.lat, site.lat), eq(sites.lon, site.lon)));
    await enqueueJob(transaction, matchSiteJob, { siteId: site.id });
  });
}

/** Repeats the lookup that was down when the site was saved. Returns false for a point outside coverage. */
async function retryLookup(context: Context, site: QueriedSite): Promise<boolean> {
  try {
    const location = await lookUpSiteLocation(context, site);
    if (location) await saveSiteLocation(context, site, location);
    return true;
  } catch (error) {
    if (error instanceof ApiError && error.code === 'outside_coverage') return false;
    throw error;
  }
}

/** Returns the ids of the alerts at the site's point, or null when the query failed. */
async function fetchPointEventIds(context: Context, site: QueriedSite): Promise<string[] | null> {
  try {
    const features = await fetchActiveFeatures(context, site);
    return (await ingestNwsFeatures(context, features, 'point')).sort();
  } catch (error) {
    const isOutsideCoverage = error instanceof NwsStatusError && error.status === 400;
    if (isOutsideCoverage) return [];
    context.logger.warn({ err: error, siteId: site.id }, 'NWS point query failed');
    return null;
  }
}

/** Returns false when the point query failed. The previous result then stays in place. */
async function querySite(context: Context, site: QueriedSite): Promise<boolean> {
  const isOutsideCoverage = !site.timeZone && !(await retryLookup(context, site));
  const fetchedIds = isOutsideCoverage ? [] : await fetchPointEventIds(context, site);

  const previousIds = site.previousIds ?? [];
  const sourceEventIds = fetchedIds ?? previousIds;
  const values = {
    lat: site.lat,
    lon: site.lon,
    sourceEventIds,
    isOutsideCoverage,
    attemptedAt: context.clock.now(),
  };
  await context.db.transaction(async transaction => {
    await transaction
      .insert(pointQueries)
      .values({ siteId: site.id, ...values })
      .onConflictDoUpdate({ target: pointQueries.siteId, set: values });
    if (sourceEventIds.join() !== previousIds.join()) {
      await enqueueJob(transaction, matchSiteJob, { siteId: site.id });
    }
  });
  return fetchedIds !== null;
}

/** Matches the stored alerts first, so that a slow NWS does not delay the site's drafts. */
export async function refreshSite(context: Context, siteId: string): Promise<void> {
  const [site] = await context.db
    .select(siteColumns)
    .from(sites)
    .leftJoin(pointQueries, isCurrentPointQuery)
    .where(and(eq(sites.id, siteId), isNull(sites.archivedAt)));
  if (!site) return;
  await enqueueJob(context.db, matchSiteJob, { siteId });
  await querySite(context, site);
}

/**
 * Queries, in rotation, the sites that the national list cannot serve: those with no zone codes or
 * no lookup result, and every site while that list holds an alert with no area.
 */
export async function queryUnlocatedSites(context: Context): Promise<void> {
  const { db, clock } = context;
  const [nwsState] = await db.select().from(feedStates).where(eq(feedStates.source, 'nws'));
  if (nwsState?.nextAttemptAt) return;

  const alertsWithoutArea = db
    .select({ id: sourceEvents.id })
    .from(sourceEvents)
    .where(
      and(
        eq(sourceEvents.isListed, true),
        gt(sourceEvents.endsAt, clock.now()),
        eq(sourceEvents.zoneCodes, []),
        isNull(sourceEvents.areaPolygon),
      ),
    );
  const dueSites = await db
    .select(siteColumns)
    .from(sites)
    .innerJoin(organizations, eq(organizations.id, sites.orgId))
    .leftJoin(pointQueries, isCurrentPointQuery)
    .where(
      and(
        isNull(sites.archivedAt),
        eq(organizations.subscriptionActive, true),
        sql`${pointQueries.isOutsideCoverage} is not true`,
        or(isNull(sites.timeZone), eq(sites.zoneCodes, []), exists(alertsWithoutArea)),
      ),
    )
    .orderBy(sql`${pointQueries.attemptedAt} nulls first`)
    .limit(SITE_COUNT_PER_RUN);
  for (const site of dueSites) {
    if (!(await querySite(context, site))) return;
  }
}
