import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { SectionTitle } from '../../../components/common/ListGroup';
import { QueryPlaceholder, StaleDataNotice } from '../../../components/common/QueryStates';
import { SearchField } from '../../../components/common/SearchField';
import { StackScreen } from '../../../components/common/StackScreen';
import { useCachedSites } from '../../../hooks/useCachedQueries';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import type { ScreenProps } from '../../../navigation/types';
import { listStyles } from '../list-styles';
import { filterSites, MIN_SEARCHABLE_SITE_COUNT } from '../site-search';
import { SiteCard } from './SiteCard';

export function SitesScreen({ navigation }: ScreenProps<'Sites'>): ReactElement {
  const { t } = useTranslation();
  const query = useCachedSites();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const { refetch } = query;
  // No socket event reports another lead's edit or a late zone lookup.
  useEffect(() => void refetch(), [refetch]);
  const [search, setSearch] = useState('');
  const allSites = query.data ?? [];
  const sites = filterSites(allSites, search);

  function renderEmptyState(): ReactElement {
    if (!query.data) return <QueryPlaceholder query={query} />;
    return allSites.length === 0 ? (
      <EmptyState title={t('sites.emptyTitle')} message={t('sites.emptyMessage')} />
    ) : (
      <EmptyState
        icon="magnify"
        title={t('sites.noMatchesTitle')}
        message={t('sites.noMatchesMessage')}
      />
    );
  }

  return (
    <StackScreen
      isScrollable={false}
      footer={
        <Button
          label={t('sites.add')}
          icon="plus"
          onPress={() => navigation.navigate('SiteEdit')}
        />
      }
    >
      <FlatList
        {...pullToRefresh}
        data={sites}
        renderItem={({ item }) => <SiteCard site={item} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={listStyles.content}
        ListHeaderComponent={
          <View style={listStyles.header}>
            <StaleDataNotice query={query} />
            {(allSites.length >= MIN_SEARCHABLE_SITE_COUNT || search !== '') && (
              <SearchField label={t('sites.search')} value={search} onChangeText={setSearch} />
            )}
            {sites.length > 0 && (
              <SectionTitle>{t('management.sites.count', { count: sites.length })}</SectionTitle>
            )}
          </View>
        }
        ListEmptyComponent={renderEmptyState()}
      />
    </StackScreen>
  );
}
