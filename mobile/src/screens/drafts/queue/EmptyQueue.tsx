import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState';
import { useCachedSites } from '../../../hooks/useCachedQueries';
import type { QueueFilter } from './queue-sections';

interface EmptyQueueProps {
  filter: QueueFilter;
  onClearFilter: () => void;
}

export function EmptyQueue({ filter, onClearFilter }: EmptyQueueProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: sites } = useCachedSites();

  // With no site, "No drafts waiting" would suggest clear weather.
  if (sites?.length === 0) {
    return (
      <EmptyState
        title={t('drafts.queue.noSites.title')}
        message={t('drafts.queue.noSites.message')}
        action={{
          label: t('sites.add'),
          icon: 'plus',
          onPress: () => navigation.navigate('SiteEdit'),
        }}
      />
    );
  }
  return (
    <EmptyState
      title={t(`drafts.queue.empty.${filter}.title`)}
      message={t(`drafts.queue.empty.${filter}.message`)}
      action={
        filter === 'all'
          ? {
              label: t('drafts.queue.writeMessage'),
              onPress: () => navigation.navigate('NewMessage'),
            }
          : { label: t('drafts.queue.showAll'), onPress: onClearFilter }
      }
    />
  );
}
