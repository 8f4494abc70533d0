import type { Context } from '../../../context';
import { isAnyOf } from '../../../infrastructure/db/conditions';
import type { Executor } from '../../../infrastructure/db/database';
import { emitDraftEvents } from '../../alerts/draft-events';
import { sourceEvents } from '../../weather/schema';
import { applyDraftChanges, type SiteDraftChange } from './apply-draft-changes';
import { createAreaIndex } from './area-index';
import {
  listCandidateEvents,
  listMatchingSites,
  listSiteAreas,
  loadHazardAlerts,
  lockSiteDrafts,
} from './load-matching-state';
import { planDraftChanges } from './plan-draft-changes';
import { scheduleRematching } from './schedule-rematching';

/** Keeps each transaction, and so a lead's wait for a locked draft, short. */
const SITE_BATCH_SIZE = 200;

async function planSiteChanges(
  transaction: Executor,
  siteIds: string[],
  now: Date,
): Promise<SiteDraftChange[]> {
  const sites = await listMatchingSites(transaction, siteIds);
  const candidateEvents = await listCandidateEvents(transaction, sites, now);
  const findMatches = createAreaIndex(candidateEvents);
  const alertsBySiteId = await loadHazardAlerts(transaction, siteIds, now);
  await scheduleRematching(transaction, [...alertsBySiteId.values()].flat(), candidateEvents, now);

  return sites.flatMap(site => {
    const matches = findMatches(site).filter(
      ({ sourceEvent }) => sourceEvent.source === 'nws' || site.publicAlertsEnabled,
    );
    const changes = planDraftChanges(site.rule, matches, alertsBySiteId.get(site.id) ?? [], now);
    return changes.map(change => ({ ...change, site }));
  });
}

/** Brings the drafts of `siteIds` up to date with the stored source events. Safe to repeat. */
export async function matchSites(
  { db, clock, realtime }: Context,
  siteIds: string[],
): Promise<void> {
  for (let index = 0; index < siteIds.length; index += SITE_BATCH_SIZE) {
    const batchIds = siteIds.slice(index, index + SITE_BATCH_SIZE);
    const { createdDrafts, updatedDrafts } = await db.transaction(async transaction => {
      await lockSiteDrafts(transaction, batchIds);
      const now = clock.now();
      return applyDraftChanges(transaction, await planSiteChanges(transaction, batchIds, now), now);
    });
    emitDraftEvents(realtime, 'draft:new', createdDrafts);
    emitDraftEvents(realtime, 'draft:updated', updatedDrafts);
  }
}

/** Matches every site that one of `sourceEventIds` covers. */
export async function matchSourceEvents(context: Context, sourceEventIds: string[]): Promise<void> {
  const { db } = context;
  const findMatches = createAreaIndex(
    await db.select().from(sourceEvents).where(isAnyOf(sourceEvents.id, sourceEventIds)),
  );
  const coveredSites = (await listSiteAreas(db)).filter(site => findMatches(site).length > 0);
  await matchSites(
    context,
    coveredSites.map(site => site.id),
  );
}
