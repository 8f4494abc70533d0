import type { Site } from '@frostcall/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState';
import { Notice } from '../../../components/common/Notice';
import { QueryPlaceholder } from '../../../components/common/QueryStates';
import { Skeleton } from '../../../components/common/Skeleton';
import type { FeedQuery } from '../../../hooks/useCachedQueries';

interface EmptyFeedProps {
  query: FeedQuery;
  /** The site that the feed is filtered by. */
  site?: Site;
  onClearFilter: () => void;
}

export function EmptyFeed({ query, site, onClearFilter }: EmptyFeedProps): ReactElement {
  const { t } = useTranslation();
  if (!query.data) return <QueryPlaceholder query={query} />;
  if (!site) {
    return <EmptyState title={t('alerts.emptyTitle')} message={t('alerts.emptyMessage')} />;
  }
  return (
    <EmptyState
      title={t('alerts.feed.emptySiteTitle')}
      message={t('alerts.feed.emptySiteMessage', { siteName: site.name })}
      action={{ label: t('alerts.feed.showAllSites'), onPress: onClearFilter }}
    />
  );
}

export function NextPageStatus({ query }: { query: FeedQuery }): ReactElement | null {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) return <Skeleton cardCount={1} />;
  if (!query.isFetchNextPageError) return null;
  return (
    <Notice
      icon="cloud-alert-outline"
      title={t('alerts.feed.loadMoreFailed')}
      action={{ label: t('common.retry'), onPress: query.loadNextPage }}
    />
  );
}
