import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import {
  QueryPlaceholder,
  StaleDataNotice,
  type QueryState,
} from '../../components/common/QueryStates';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useTheme } from '../../theme/theme-context';
import { spacing } from '../../theme/tokens';

interface InfiniteQueryState extends QueryState {
  currentData?: unknown;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => PromiseLike<unknown>;
}

interface PagedListProps<Item> extends Pick<
  FlatListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor'
> {
  query: InfiniteQueryState;
  header: ReactNode;
  emptyState: ReactElement;
}

/** A list over an infinite query that live updates refetch, with its loading and error states. */
export function PagedList<Item>({
  query,
  header,
  emptyState,
  ...props
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const refreshProps = usePullToRefresh(query.refetch);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const { hasNextPage, isFetching, fetchNextPage } = query;

  // `fetchNextPage` does nothing during a refetch, and the list reports its end only once.
  useEffect(() => {
    if (!isAtEnd || isFetching) return;
    setIsAtEnd(false);
    if (hasNextPage) fetchNextPage();
  }, [isAtEnd, isFetching, hasNextPage, fetchNextPage]);

  return (
    <FlatList
      {...props}
      {...refreshProps}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={() => setIsAtEnd(hasNextPage)}
      ListHeaderComponent={
        <View style={styles.header}>
          <StaleDataNotice query={query} />
          {header}
        </View>
      }
      ListEmptyComponent={query.currentData ? emptyState : <QueryPlaceholder query={query} />}
      ListFooterComponent={
        hasNextPage && !query.error ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.primary}
            style={styles.spinner}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.base, paddingTop: spacing.sm },
  header: { gap: spacing.md, marginBottom: spacing.md },
  spinner: { padding: spacing.base },
});
