import type { PeopleFilter } from '@frostcall/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { flattenPages } from '../../../api/api';
import { useListPeopleInfiniteQuery } from '../../../api/people';
import { Button } from '../../../components/common/Button';
import { Chip, ChipRow } from '../../../components/common/Chip';
import { EmptyState } from '../../../components/common/EmptyState';
import { GroupedItem } from '../../../components/common/GroupedItem';
import { SectionTitle } from '../../../components/common/ListGroup';
import { QueryPlaceholder, StaleDataNotice } from '../../../components/common/QueryStates';
import { SearchField } from '../../../components/common/SearchField';
import { StackScreen } from '../../../components/common/StackScreen';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import type { ScreenProps } from '../../../navigation/types';
import { useAppSelector } from '../../../store/hooks';
import { selectAccount } from '../../../store/session-slice';
import { spacing } from '../../../theme/tokens';
import { listStyles } from '../list-styles';
import { PersonRow } from './PersonRow';

const FILTERS = {
  all: {},
  leads: { role: 'lead' },
  invited: { status: 'invited' },
  deactivated: { status: 'deactivated' },
} as const satisfies Record<string, PeopleFilter>;
type FilterName = keyof typeof FILTERS;

function PeopleActions({ navigation }: Pick<ScreenProps<'People'>, 'navigation'>): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      <Button
        label={t('people.import.action')}
        icon="file-upload-outline"
        variant="tinted"
        style={styles.action}
        onPress={() => navigation.navigate('PeopleImport')}
      />
      <Button
        label={t('people.invite.action')}
        icon="plus"
        style={styles.action}
        onPress={() => navigation.navigate('PersonInvite')}
      />
    </View>
  );
}

export function PeopleScreen({ navigation }: ScreenProps<'People'>): ReactElement {
  const { t } = useTranslation();
  const userId = useAppSelector(selectAccount)?.user.id;
  const [searchText, setSearchText] = useState('');
  const [filterName, setFilterName] = useState<FilterName>('all');
  const search = useDebouncedValue(searchText.trim());
  const query = useListPeopleInfiniteQuery(
    { ...FILTERS[filterName], search },
    { refetchOnMountOrArgChange: true },
  );
  const pullToRefresh = usePullToRefresh(query.refetch);
  // The previous filter's people stay while the next ones load, but not after that request fails.
  const data = query.error ? query.currentData : query.data;
  const people = flattenPages(data);
  const totalCount = data?.pages[0]?.totalCount ?? 0;

  function renderEmptyState(): ReactElement {
    if (!query.currentData) return <QueryPlaceholder query={query} />;
    return search === '' && filterName === 'all' ? (
      <EmptyState title={t('people.emptyTitle')} message={t('people.emptyMessage')} />
    ) : (
      <EmptyState
        icon="account-search-outline"
        title={t('people.noMatchesTitle')}
        message={t('people.noMatchesMessage')}
      />
    );
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <StackScreen isScrollable={false} footer={<PeopleActions navigation={navigation} />}>
      <FlatList
        {...pullToRefresh}
        data={people}
        renderItem={({ item, index }) => (
          <GroupedItem isFirst={index === 0} isLast={index === people.length - 1}>
            <PersonRow person={item} isSelf={item.userId === userId} />
          </GroupedItem>
        )}
        onEndReached={loadNextPage}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={listStyles.content}
        ListHeaderComponent={
          <View style={listStyles.header}>
            <SearchField
              label={t('people.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
            <ChipRow>
              {(Object.keys(FILTERS) as FilterName[]).map(name => (
                <Chip
                  key={name}
                  label={t(`people.filters.${name}`)}
                  isSelected={name === filterName}
                  onPress={() => setFilterName(name)}
                />
              ))}
            </ChipRow>
            <StaleDataNotice query={query} />
            {totalCount > 0 && (
              <SectionTitle>{t('common.peopleCount', { count: totalCount })}</SectionTitle>
            )}
          </View>
        }
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={
          query.hasNextPage ? (
            <Button
              label={t('people.showMore')}
              variant="text"
              isLoading={query.isFetching}
              onPress={loadNextPage}
            />
          ) : null
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
