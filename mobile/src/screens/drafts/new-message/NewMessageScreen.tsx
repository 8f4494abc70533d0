import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListSitesQuery } from '../../../api/sites';
import { EmptyState } from '../../../components/common/EmptyState';
import { QueryPlaceholder } from '../../../components/common/QueryStates';
import { StackScreen } from '../../../components/common/StackScreen';
import type { ScreenProps } from '../../../navigation/types';
import { NewMessageForm } from './NewMessageForm';

export function NewMessageScreen({ navigation, route }: ScreenProps<'NewMessage'>): ReactElement {
  const { t } = useTranslation();
  const query = useListSitesQuery();
  if (query.data?.length) return <NewMessageForm sites={query.data} initialValues={route.params} />;

  return (
    <StackScreen>
      {query.data ? (
        <EmptyState
          title={t('drafts.newMessage.noSites.title')}
          message={t('drafts.newMessage.noSites.message')}
          action={{
            label: t('drafts.newMessage.noSites.action'),
            onPress: () => navigation.navigate('SiteEdit'),
          }}
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </StackScreen>
  );
}
