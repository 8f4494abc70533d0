import type { ResponseFilter } from '@frostcall/contract';
import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { flattenPages } from '../../api/api';
import { useListCheckInsInfiniteQuery } from '../../api/check-ins';
import { Chip, ChipRow } from '../../components/common/Chip';
import { EmptyState } from '../../components/common/EmptyState';
import { SectionTitle } from '../../components/common/ListGroup';
import { OfflineActionNotice } from '../../components/common/QueryStates';
import { SearchField } from '../../components/common/SearchField';
import { StackScreen } from '../../components/common/StackScreen';
import { HelpRequestRow } from '../../components/help/HelpRequestRow';
import { useResolveSheet } from '../../components/help/useResolveSheet';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { useAndroidBack } from '../auth/useAndroidBack';
import { DeliveryAndRecord } from './DeliveryAndRecord';
import { HeaderActions } from './HeaderActions';
import { buildDashboardItems, type DashboardItem } from './list-items';
import { MemberRow } from './MemberRow';
import { PagedList } from './PagedList';
import { RemindButton } from './RemindButton';
import { SummaryCard } from './SummaryCard';

const FILTERS = [undefined, 'need_help', 'no_response', 'safe', 'got_it'] as const;

export function CheckInDashboardScreen({
  route,
  navigation,
}: ScreenProps<'CheckInDashboard'>): ReactElement {
  const { t } = useTranslation();
  const { alertId } = route.params;
  const [response, setResponse] = useState<ResponseFilter>();
  /** Null while the search field is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const search = useDebouncedValue(searchText?.trim()) || undefined;
  const query = useListCheckInsInfiniteQuery({ alertId, response, search });
  const { openResolveSheet, resolveSheet } = useResolveSheet();

  // `data` outlasts a change of filter, so the summary stays while the new rows load.
  const dashboard = query.data?.pages[0];
  const { currentData } = query;
  const isSearching = searchText !== null;
  const isFiltered = response !== undefined || isSearching;
  const items = useMemo(
    () => (currentData ? buildDashboardItems(flattenPages(currentData), isFiltered) : []),
    [currentData, isFiltered],
  );

  // Android's Back button closes the search before it leaves the screen.
  useAndroidBack(useIsFocused() && isSearching ? () => setSearchText(null) : null);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <HeaderActions
          alertId={alertId}
          isSearching={isSearching}
          onToggleSearch={() => setSearchText(isSearching ? null : '')}
        />
      ),
    });
  }, [navigation, alertId, isSearching]);

  function clearFilters(): void {
    setResponse(undefined);
    setSearchText(null);
  }

  function renderItem({ item }: { item: DashboardItem }): ReactElement {
    if (item.type === 'deliveryAndRecord') return <DeliveryAndRecord alertId={alertId} />;
    if (item.type === 'membersTitle') {
      return (
        <View style={styles.membersTitle}>
          <SectionTitle>{t('dashboard.members')}</SectionTitle>
        </View>
      );
    }
    const position = { isFirst: item.isFirst, isLast: item.isLast };
    if (item.type === 'member') return <MemberRow {...item.row} {...position} />;
    return (
      <View style={item.isLast && styles.lastHelpRow}>
        <HelpRequestRow {...item.request} {...position} onResolve={openResolveSheet} />
      </View>
    );
  }

  const header = dashboard && (
    <>
      {!isSearching && <SummaryCard dashboard={dashboard} />}
      <ChipRow>
        {FILTERS.map(filter => (
          <Chip
            key={filter ?? 'all'}
            label={t(`dashboard.filter.${filter ?? 'all'}`)}
            isSelected={filter === response}
            onPress={() => setResponse(filter)}
          />
        ))}
      </ChipRow>
    </>
  );

  const footer = dashboard && dashboard.counts.no_response > 0 && !isSearching && (
    <>
      <OfflineActionNotice message={t('dashboard.remind.offline')} />
      <RemindButton
        alertId={alertId}
        noResponseCount={dashboard.counts.no_response}
        nextReminderAt={dashboard.nextReminderAt}
      />
    </>
  );

  return (
    <StackScreen isScrollable={false} footer={footer}>
      {isSearching && (
        <View style={styles.search}>
          <SearchField
            autoFocus
            label={t('dashboard.search.label')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <PagedList
        query={query}
        data={items}
        renderItem={renderItem}
        header={header}
        emptyState={
          <EmptyState
            icon={search ? 'account-search-outline' : 'account-check-outline'}
            title={t(
              search ? 'dashboard.empty.searchTitle' : `dashboard.empty.title.${response ?? 'all'}`,
            )}
            message={
              search ? t('dashboard.empty.searchMessage', { search }) : t('dashboard.empty.message')
            }
            action={{ label: t('dashboard.empty.showEveryone'), onPress: clearFilters }}
          />
        }
      />
      {resolveSheet}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.base, paddingVertical: spacing.xs },
  membersTitle: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  lastHelpRow: { marginBottom: spacing.md },
});
