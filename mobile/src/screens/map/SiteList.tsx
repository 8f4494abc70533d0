import type { MapAlert, Site } from '@frostcall/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Notice } from '../../components/common/Notice';
import { StaleDataNotice, type QueryState } from '../../components/common/QueryStates';
import { spacing } from '../../theme/tokens';
import { getItemKey, listSiteItems } from './map-content';
import { MapCard } from './MapCard';

interface SiteListProps {
  sites: Site[];
  alerts: MapAlert[];
  query: QueryState;
}

/** Replaces the map in a build that has no map provider. */
export function SiteList({ sites, alerts, query }: SiteListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FlatList
      data={listSiteItems(sites, alerts)}
      keyExtractor={getItemKey}
      renderItem={({ item }) => <MapCard item={item} />}
      ListHeaderComponent={
        <View style={styles.notices}>
          <Notice
            tone="warning"
            icon="map-marker-off-outline"
            title={t('map.unavailable.title')}
            message={t('map.unavailable.message')}
          />
          <StaleDataNotice query={query} />
        </View>
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.base, gap: spacing.md },
  notices: { gap: spacing.md },
});
