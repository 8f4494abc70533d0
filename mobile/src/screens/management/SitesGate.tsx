import type { Site } from '@frostcall/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListSitesQuery } from '../../api/sites';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryPlaceholder } from '../../components/common/QueryStates';
import { StackScreen } from '../../components/common/StackScreen';

/** Renders a screen that needs at least one site, or else the way to add one. */
export function SitesGate({
  children,
}: {
  children: (sites: Site[]) => ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListSitesQuery();
  if (query.data?.length) return children(query.data);
  return (
    <StackScreen>
      {query.data ? (
        <EmptyState
          title={t('people.needsSiteTitle')}
          message={t('people.needsSiteMessage')}
          action={{
            label: t('sites.add'),
            icon: 'plus',
            onPress: () => navigation.navigate('SiteEdit'),
          }}
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </StackScreen>
  );
}
