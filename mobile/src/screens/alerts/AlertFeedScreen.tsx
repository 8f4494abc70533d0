import type { SentAlert } from '@frostcall/contract';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
import type { TabParamList } from '../../navigation/types';
import { useAlertReceipts } from '../../notifications/useAlertReceipts';
import { useAppSelector } from '../../store/hooks';
import { selectHasUnsentHelp } from '../../store/outbox-selectors';
import { selectIsLead } from '../../store/session-slice';
import { useTheme } from '../../theme/theme-context';
import { spacing } from '../../theme/tokens';
import { AlertCard } from './feed/AlertCard';
import { FeedHeader } from './feed/FeedHeader';
import { EmptyFeed, NextPageStatus } from './feed/FeedPlaceholders';
import { SiteChips } from './feed/SiteChips';

export function AlertFeedScreen({
  navigation,
}: BottomTabScreenProps<TabParamList, 'Alerts'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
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

  useEffect(() => {
    navigation.setOptions({
      tabBarBadge: hasUnsentHelp ? '!' : undefined,
      tabBarBadgeStyle: { top: 0, color: colors.onFill, backgroundColor: colors.dangerFill },
      tabBarAccessibilityLabel: t(
        hasUnsentHelp ? 'alerts.outbox.unsentHelpTab' : 'common.tabs.Alerts',
      ),
    });
  }, [navigation, hasUnsentHelp, colors, t]);

  return (
    <HeroScreen header={<FeedHeader alerts={allAlerts} sites={sites} />}>
      {hasUnsentHelp && (
        <View style={styles.pinned}>
          <UnsentHelpNotice />
        </View>
      )}
      <FlatList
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
  pinned: { paddingHorizontal: spacing.base, paddingTop: spacing.base },
  content: { flexGrow: 1, padding: spacing.base, paddingBottom: spacing.xs },
  notices: { gap: spacing.md },
  separator: { height: spacing.md },
  footer: { paddingVertical: spacing.md },
});
