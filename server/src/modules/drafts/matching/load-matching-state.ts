import { and, eq, gt, inArray, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../../infrastructure/db/conditions';
import type { Executor } from '../../../infrastructure/db/database';
import { lockDrafts } from '../../alerts/expire-drafts';
import { alerts } from '../../alerts/schema';
import { organizations } from '../../organizations/schema';
import { lockSiteMatching } from '../../sites/matching-lock';
import { sites, weatherRules } from '../../sites/schema';
import { addEnclosingZoneCodes } from '../../weather/parsing/same-codes';
import { isCurrentPointQuery } from '../../weather/query-site';
import { pointQueries, sourceEvents, type SourceEvent } from '../../weather/schema';
import type { SiteArea } from './area-index';
import type { HazardAlert } from './draft-values';
import type { SiteRule } from './plan-draft-changes';

interface MatchingSite extends SiteArea {
  id: string;
  orgId: string;
  publicAlertsEnabled: boolean;
  rule: SiteRule;
}

const siteAreaColumns = {
  id: sites.id,
  lat: sites.lat,
  lon: sites.lon,
  zoneCodes: sites.zoneCodes,
  pointEventIds: pointQueries.sourceEventIds,
};

export function listSiteAreas(executor: Executor): Promise<(SiteArea & { id: string })[]> {
  return executor
    .select(siteAreaColumns)
    .from(sites)
    .leftJoin(pointQueries, isCurrentPointQuery)
    .where(isNull(sites.archivedAt));
}

/** Omits archived sites and those of an inactive subscription. */
export function listMatchingSites(executor: Executor, siteIds: string[]): Promise<MatchingSite[]> {
  const { eventTypes, minSeverity, autoDraft } = weatherRules;
  return executor
    .select({
      ...siteAreaColumns,
      orgId: sites.orgId,
      publicAlertsEnabled: organizations.publicAlertsEnabled,
      rule: { eventTypes, minSeverity, autoDraft },
    })
    .from(sites)
    .innerJoin(organizations, eq(organizations.id, sites.orgId))
    .innerJoin(weatherRules, eq(weatherRules.siteId, sites.id))
    .leftJoin(pointQueries, isCurrentPointQuery)
    .where(
      and(
        isAnyOf(sites.id, siteIds),
        isNull(sites.archivedAt),
        eq(organizations.subscriptionActive, true),
      ),
    );
}

/**
 * Excludes other matching jobs from `siteIds`, and leads from their drafts, until the transaction
 * ends. An approval that is under way commits first. Both locks are taken in a fixed order.
 */
export async function lockSiteDrafts(transaction: Executor, siteIds: string[]): Promise<void> {
  await lockSiteMatching(transaction, siteIds);
  await lockDrafts(transaction, and(isAnyOf(alerts.siteId, siteIds), isNotNull(alerts.hazardKey)));
}

/** The condition for a hazard that has not ended according to at least one of its messages. */
function isCurrentHazard(
  executor: Executor,
  hazardKey: typeof alerts.hazardKey | typeof sourceEvents.hazardKey,
  now: Date,
): SQL {
  return inArray(
    hazardKey,
    executor
      .select({ hazardKey: sourceEvents.hazardKey })
      .from(sourceEvents)
      .where(gt(sourceEvents.endsAt, now)),
  );
}

/** Loads the messages of current hazards that may cover one of `siteAreas`. */
export function listCandidateEvents(
  executor: Executor,
  siteAreas: SiteArea[],
  now: Date,
): Promise<SourceEvent[]> {
  const zoneCodes = addEnclosingZoneCodes(siteAreas.flatMap(site => site.zoneCodes));
  return executor
    .select()
    .from(sourceEvents)
    .where(
      and(
        isCurrentHazard(executor, sourceEvents.hazardKey, now),
        or(
          sql`${sourceEvents.zoneCodes} && ${sql.param(zoneCodes)}`,
          isNotNull(sourceEvents.areaPolygon),
          isAnyOf(
            sourceEvents.id,
            siteAreas.flatMap(site => site.pointEventIds ?? []),
          ),
        ),
      ),
    );
}

/** Loads the alerts that `siteIds` have for current hazards, in every status, by site id. */
export async function loadHazardAlerts(
  executor: Executor,
  siteIds: string[],
  now: Date,
): Promise<Map<string, HazardAlert[]>> {
  const rows = await executor
    .select({ alert: alerts, sourceEvent: sourceEvents })
    .from(alerts)
    .innerJoin(sourceEvents, eq(sourceEvents.id, alerts.sourceEventId))
    .where(and(isAnyOf(alerts.siteId, siteIds), isCurrentHazard(executor, alerts.hazardKey, now)));
  const alertsBySiteId = new Map(siteIds.map(siteId => [siteId, [] as HazardAlert[]]));
  for (const row of rows) alertsBySiteId.get(row.alert.siteId)?.push(row);
  return alertsBySiteId;
}
