import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { useListDraftsQuery } from '../../api/drafts';
import { GroupedItem } from '../../components/common/GroupedItem';
import { HeroScreen } from '../../components/common/HeroScreen';
import { SectionTitle } from '../../components/common/ListGroup';
import { QueryPlaceholder, StaleDataNotice } from '../../components/common/QueryStates';
import { WeatherOutageNotice } from '../../components/weather/WeatherOutageNotice';
import { useNow } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing } from '../../theme/tokens';
import { DraftRow } from './queue/DraftRow';
import { EmptyQueue } from './queue/EmptyQueue';
import { QueueFilters } from './queue/QueueFilters';
import { QueueHeader } from './queue/QueueHeader';
import { filterDrafts, groupDraftsBySite, type QueueFilter } from './queue/queue-sections';

export function DraftsQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const query = useListDraftsQuery();
  const refreshProps = usePullToRefresh(query.refetch);
  const [chosenFilter, setFilter] = useState<QueueFilter>('all');
  const drafts = query.data;
  const filter = drafts?.length ? chosenFilter : 'all';
  const sections = useMemo(
    () => groupDraftsBySite(filterDrafts(drafts ?? [], filter)),
    [drafts, filter],
  );

  return (
    <HeroScreen header={<QueueHeader />}>
      <SectionList
        {...refreshProps}
        sections={sections}
        stickySectionHeadersEnabled={false}
        initialNumToRender={24}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <WeatherOutageNotice />
            <StaleDataNotice query={query} />
            {drafts?.length ? (
              <QueueFilters drafts={drafts} filter={filter} onChange={setFilter} />
            ) : null}
          </View>
        }
        ListEmptyComponent={
          drafts ? (
            <EmptyQueue filter={filter} onClearFilter={() => setFilter('all')} />
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionTitle}>
            <SectionTitle>
              {t('drafts.queue.siteHeading', {
                siteName: section.siteName,
                people: t('common.peopleCount', { count: section.memberCount }),
              })}
            </SectionTitle>
          </View>
        )}
        renderItem={({ item, index, section }) => (
          <GroupedItem isFirst={index === 0} isLast={index === section.data.length - 1}>
            <DraftRow draft={item} now={now} />
          </GroupedItem>
        )}
      />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.base },
  header: { gap: spacing.md },
  sectionTitle: { paddingTop: spacing.base, paddingBottom: spacing.sm },
});
