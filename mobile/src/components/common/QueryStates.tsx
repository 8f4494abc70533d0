import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/error-message';
import { formatTime } from '../../i18n/format-time';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

/** The part of an RTK Query hook's result that these components read. */
export interface QueryState {
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => unknown;
}

/** What a screen shows while it has no data: a skeleton, the offline state, or the error with Retry. */
export function QueryPlaceholder({ query }: { query: QueryState }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!query.error && isOnline) return <Skeleton />;
  return (
    <EmptyState
      icon={isOnline ? 'cloud-alert-outline' : 'cloud-off-outline'}
      title={t(isOnline ? 'common.connection.loadFailedTitle' : 'common.connection.offlineTitle')}
      message={isOnline ? getErrorMessage(query.error) : t('errors.network_error')}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        isLoading: isOnline && query.isFetching,
        onPress: () => void query.refetch(),
      }}
    />
  );
}

/** Shown above cached data when the phone is offline or the last refetch failed. */
export function StaleDataNotice({ query }: { query: QueryState }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!query.fulfilledTimeStamp || (isOnline && !query.error)) return null;
  return (
    <Notice
      icon={isOnline ? 'cloud-alert-outline' : 'cloud-off-outline'}
      title={t(isOnline ? 'common.connection.refreshFailed' : 'common.connection.offline')}
      message={t('common.connection.lastUpdated', {
        time: formatTime(query.fulfilledTimeStamp, new Date()),
      })}
      action={
        isOnline ? { label: t('common.retry'), onPress: () => void query.refetch() } : undefined
      }
    />
  );
}

/** Explains, next to a disabled action, that it needs a connection. Renders nothing while online. */
export function OfflineActionNotice({ message }: { message?: string }): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Notice
      icon="cloud-off-outline"
      title={t('common.connection.offline')}
      message={message ?? t('common.connection.actionNeedsConnection')}
    />
  );
}
