import type { SentAlert } from '@frostcall/contract';
import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { HelpRequestSheet } from '../../components/alerts/HelpRequestSheet';
import { HeroScreen } from '../../components/common/HeroScreen';
import { StaleDataNotice } from '../../components/common/QueryStates';
import { FailedDeliveryNotice } from '../../components/delivery/FailedDeliveryNotice';
import { OpenHelpRequests } from '../../components/help/OpenHelpRequests';
import { NotificationPrompt } from '../../components/notifications/NotificationPrompt';
import { OutboxNotices } from '../../components/outbox/OutboxNotices';
import { UnsentHelpNotice } from '../../components/outbox/UnsentHelpNotice';
import { SetupChecklist } from '../../components/setup/SetupChecklist';
import { useCachedFeed, useCachedSites } from '../../hooks/useCachedQueries';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useAlertReceipts } from '../../notifications/useAlertReceipts';
import { useAppSelector } from '../../store/hooks';
import { selectHasUnsentHelp, selectRejectedItems } from '../../store/outbox-selectors';
import { selectIsLead } from '../../store/session-slice';
import { spacing } from '../../theme/tokens';
import { AlertCard } from './feed/AlertCard';
import { FeedHeader } from './feed/FeedHeader';
import { EmptyFeed, NextPageStatus } from './feed/FeedPlaceholders';
import { SiteChips } from './feed/SiteChips';
import { useUndeliveredHelpBadge } from './feed/useUndeliveredHelpBadge';

export function AlertFeedScreen(): ReactElement {
  const isLead = useAppSelector(selectIsLead);
  const hasUnsentHelp = useAppSelector(selectHasUnsentHelp);
  const { data: sites = [] } = useCachedSites();
  const [selectedSiteId, setSelectedSiteId] = useState<string>();
  // The filter lifts when the user loses the site.
  const site = sites.find(({ id }) => id === selectedSiteId);
  const { data: allAlerts = [] } = useCachedFeed();
  const query = useCachedFeed(site?.id);
  const pullToRefresh = usePullToRefresh(query.refetch);
  useAlertReceipts(query.data ?? []);

  // The sheet lives outside the list, where a card that scrolls away cannot close it.
  const [helpSheet, setHelpSheet] = useState<{ alert: SentAlert; isVisible: boolean }>();
  const openHelpSheet = useCallback(
    (alert: SentAlert) => setHelpSheet({ alert, isVisible: true }),
    [],
  );

  // A rejection is shown above the first card, wherever the user has scrolled to.
  const list = useRef<FlatList<SentAlert>>(null);
  const rejectedCount = useAppSelector(selectRejectedItems).length;
  useEffect(() => {
    if (rejectedCount > 0) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [rejectedCount]);
  useScrollToTop(list);
  useUndeliveredHelpBadge();

  return (
    <HeroScreen header={<FeedHeader alerts={allAlerts} sites={sites} />}>
      {hasUnsentHelp && (
        <View style={styles.pinned}>
          <UnsentHelpNotice />
        </View>
      )}
      <FlatList
        ref={list}
        {...pullToRefresh}
        data={query.data}
        renderItem={({ item }) => <AlertCard alert={item} onRequestHelp={openHelpSheet} />}
        onEndReached={query.loadNextPage}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponentStyle={styles.notices}
        ListHeaderComponent={
          <>
            <OutboxNotices />
            {isLead && <OpenHelpRequests />}
            <StaleDataNotice query={query} />
            {isLead && <FailedDeliveryNotice />}
            {isLead && <SetupChecklist />}
            <NotificationPrompt />
            <SiteChips
              sites={sites}
              alerts={allAlerts}
              selectedSiteId={site?.id}
              onSelect={setSelectedSiteId}
            />
            {/* Leaves a gap after the last notice, and takes no space without one. */}
            <View />
          </>
        }
        ItemSeparatorComponent={CardSeparator}
        ListEmptyComponent={
          <EmptyFeed query={query} site={site} onClearFilter={() => setSelectedSiteId(undefined)} />
        }
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={<NextPageStatus query={query} />}
      />
      {helpSheet && (
        <HelpRequestSheet
          key={helpSheet.alert.id}
          {...helpSheet}
          onClose={() => setHelpSheet({ ...helpSheet, isVisible: false })}
        />
      )}
    </HeroScreen>
  );
}

function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  pinned: { padding: spacing.base, paddingBottom: spacing.xs },
  content: { flexGrow: 1, padding: spacing.base, paddingBottom: spacing.xs },
  notices: { gap: spacing.md },
  separator: { height: spacing.md },
  footer: { paddingVertical: spacing.md },
});
