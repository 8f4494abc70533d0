import type { Site } from '@frostcall/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useListSitesQuery } from '../../api/sites';
import { IconTile } from '../../components/common/Avatar';
import { EmptyState } from '../../components/common/EmptyState';
import { GroupedItem } from '../../components/common/GroupedItem';
import { ListRow } from '../../components/common/ListRow';
import { QueryPlaceholder, StaleDataNotice } from '../../components/common/QueryStates';
import { SearchField } from '../../components/common/SearchField';
import { StackScreen } from '../../components/common/StackScreen';
import { Text } from '../../components/common/Text';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { SiteChannels } from './ChannelsScreen';

const MIN_SEARCHABLE_SITE_COUNT = 8;

/** Asks for the site. A lead with one site goes straight to its channels. */
export function ChannelSitesScreen({ navigation }: ScreenProps<'ChannelSites'>): ReactElement {
  const { t } = useTranslation();
  const query = useListSitesQuery();
  const refreshProps = usePullToRefresh(query.refetch);
  const [searchText, setSearchText] = useState('');
  const sites = query.data ?? [];
  const [firstSite] = sites;

  if (!firstSite) {
    return (
      <StackScreen>
        {query.data ? (
          <EmptyState
            title={t('channels.sites.emptyTitle')}
            message={t('channels.sites.emptyMessage')}
            action={{
              label: t('channels.sites.addSite'),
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
  if (sites.length === 1) return <SiteChannels siteId={firstSite.id} />;

  const searchTerm = searchText.trim().toLowerCase();
  const matchingSites = sites.filter(site => site.name.toLowerCase().includes(searchTerm));

  function renderSite({ item: site, index }: { item: Site; index: number }): ReactElement {
    return (
      <GroupedItem isFirst={index === 0} isLast={index === matchingSites.length - 1}>
        <ListRow
          leading={<IconTile icon={site.isHub ? 'warehouse' : 'map-marker-outline'} />}
          title={site.name}
          onPress={() => navigation.navigate('Channels', { siteId: site.id })}
        />
      </GroupedItem>
    );
  }

  return (
    <StackScreen isScrollable={false}>
      <FlatList
        {...refreshProps}
        data={matchingSites}
        renderItem={renderSite}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <StaleDataNotice query={query} />
            <Text variant="secondary" color="secondary">
              {t('channels.sites.intro')}
            </Text>
            {sites.length >= MIN_SEARCHABLE_SITE_COUNT && (
              <SearchField
                label={t('channels.sites.search')}
                value={searchText}
                onChangeText={setSearchText}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('channels.sites.noMatchTitle')}
            message={t('channels.sites.noMatchMessage')}
          />
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.base, paddingTop: spacing.sm },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
