import type { Site } from '@frostcall/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListSitesQuery } from '../../../api/sites';
import { EmptyState } from '../../../components/common/EmptyState';
import { QueryPlaceholder } from '../../../components/common/QueryStates';
import { StackScreen } from '../../../components/common/StackScreen';

interface SiteGateProps {
  siteId: string;
  /** Used when the list no longer has the site. */
  fallbackSite?: Site;
  /** Returns undefined when the site lacks what the screen needs. */
  children: (site: Site) => ReactElement | undefined;
}

/** Renders a screen for one site once that site has loaded. */
export function SiteGate({ siteId, fallbackSite, children }: SiteGateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListSitesQuery();
  const site = query.data?.find(({ id }) => id === siteId) ?? fallbackSite;
  return (
    (site && children(site)) ?? (
      <StackScreen>
        {query.data && !query.isFetching ? (
          <EmptyState
            icon="map-marker-off-outline"
            title={t('sites.missingTitle')}
            message={t('sites.missingMessage')}
            action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
          />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </StackScreen>
    )
  );
}
