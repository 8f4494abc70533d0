import type { MapContent, SentAlert, SentAlertDetail, Site } from '@frostcall/contract';
import { useMemo } from 'react';
import { useGetAlertQuery, useListAlertsInfiniteQuery } from '../api/alerts';
import { flattenPages } from '../api/api';
import { useGetMapQuery } from '../api/map';
import { toRequestError } from '../api/request-error';
import { useListSitesQuery } from '../api/sites';
import { useAppSelector } from '../store/hooks';
import type { Snapshot } from '../store/offline-cache-slice';

// Each hook runs its query, and returns the offline cache's copy until the query has data.

export interface CachedQuery<Data> {
  data?: Data;
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => PromiseLike<unknown>;
}

function applySnapshot<Data>(
  query: CachedQuery<Data>,
  snapshot: Snapshot<Data> | null,
): CachedQuery<Data> {
  if (query.data || !snapshot) return query;
  return { ...query, data: snapshot.data, fulfilledTimeStamp: snapshot.fetchedAt };
}

export function useCachedSites(): CachedQuery<Site[]> {
  const snapshot = useAppSelector(state => state.offlineCache.sites);
  return applySnapshot(useListSitesQuery(), snapshot);
}

export function useCachedMap(): CachedQuery<MapContent> {
  const snapshot = useAppSelector(state => state.offlineCache.map);
  return applySnapshot(useGetMapQuery(), snapshot);
}

export interface FeedQuery extends CachedQuery<SentAlert[]> {
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  loadNextPage: () => void;
}

export function useCachedFeed(siteId?: string): FeedQuery {
  const query = useListAlertsInfiniteQuery(siteId ? { siteId } : {});
  const allSitesSnapshot = useAppSelector(state => state.offlineCache.feed);
  // After a change of filter, `query.data` still holds the previous filter's pages.
  const { currentData } = query;
  const data = useMemo(() => currentData && flattenPages(currentData), [currentData]);
  const snapshot = useMemo(() => {
    if (!allSitesSnapshot || !siteId) return allSitesSnapshot;
    const alerts = allSitesSnapshot.data.filter(alert => alert.siteId === siteId);
    // The site may have alerts that are older than the cached ones.
    return alerts.length > 0 ? { ...allSitesSnapshot, data: alerts } : null;
  }, [allSitesSnapshot, siteId]);

  return {
    ...applySnapshot({ ...query, data }, snapshot),
    // A failed further page does not make the loaded pages stale.
    error: query.isFetchNextPageError ? undefined : query.error,
    isFetchingNextPage: query.isFetchingNextPage,
    isFetchNextPageError: query.isFetchNextPageError,
    loadNextPage() {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}

export interface AlertQuery extends CachedQuery<SentAlertDetail> {
  /** True when the server no longer shows the alert to this user. */
  isUnavailable: boolean;
}

export function useCachedAlert(alertId: string): AlertQuery {
  const query = useGetAlertQuery(alertId, { refetchOnMountOrArgChange: true });
  const feed = useCachedFeed();
  const officialText = useAppSelector(state => state.offlineCache.officialTexts[alertId] ?? null);
  const listedAlert = feed.data?.find(alert => alert.id === alertId);
  const snapshot =
    listedAlert && feed.fulfilledTimeStamp
      ? { data: { ...listedAlert, officialText }, fetchedAt: feed.fulfilledTimeStamp }
      : null;
  return {
    ...applySnapshot({ ...query, data: query.currentData }, snapshot),
    isUnavailable: query.isError && toRequestError(query.error).code === 'not_found',
  };
}
