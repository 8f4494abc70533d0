import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/common/EmptyState';
import { FocusedStatusBar } from '../../components/common/FocusedStatusBar';
import { HeroSheet } from '../../components/common/HeroScreen';
import { IconButton } from '../../components/common/IconButton';
import { SnowflakeWatermark } from '../../components/common/Logo';
import { QueryPlaceholder } from '../../components/common/QueryStates';
import { Text } from '../../components/common/Text';
import { OutboxNotices } from '../../components/outbox/OutboxNotices';
import { useDevice } from '../../device/device-context';
import { useCachedAlert } from '../../hooks/useCachedQueries';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { ScreenProps } from '../../navigation/types';
import { useAlertReceipts } from '../../notifications/useAlertReceipts';
import { useAppSelector } from '../../store/hooks';
import { selectRejectedItems } from '../../store/outbox-selectors';
import { createThemedStyles, useTheme } from '../../theme/theme-context';
import { radius, sizes, spacing } from '../../theme/tokens';
import { CheckInFooter } from './detail/CheckInFooter';
import { DetailBody } from './detail/DetailBody';
import { DetailHeading } from './detail/DetailHeading';

/** From this scroll offset, the title's first line is behind the top bar. */
const TITLE_HIDDEN_OFFSET = 56;

/** The heading scrolls with the text, so a long title leaves room to read on a small phone. */
export function AlertDetailScreen({ navigation, route }: ScreenProps<'AlertDetail'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { LinearGradient } = useDevice();
  const insets = useSafeAreaInsets();
  const query = useCachedAlert(route.params.alertId);
  const pullToRefresh = usePullToRefresh(query.refetch);
  const alert = query.isUnavailable ? undefined : query.data;
  useAlertReceipts(alert ? [alert] : []);

  const [isTitleHidden, setIsTitleHidden] = useState(false);

  // News of a help request or a rejection appears above the text.
  const scrollView = useRef<ScrollView>(null);
  const helpStatus = alert?.checkIn?.helpRequest?.status;
  const rejectedCount = useAppSelector(selectRejectedItems).length;
  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [helpStatus, rejectedCount]);

  function renderContent(): ReactElement {
    if (alert) return <DetailBody alert={alert} query={query} />;
    if (!query.isUnavailable) return <QueryPlaceholder query={query} />;
    return (
      <EmptyState
        icon="bell-off-outline"
        title={t('alerts.detail.unavailableTitle')}
        message={t('alerts.detail.unavailableMessage')}
        action={{ label: t('alerts.detail.backToAlerts'), onPress: () => navigation.goBack() }}
      />
    );
  }

  return (
    <View style={styles.screen}>
      <FocusedStatusBar isOnDarkBackground />
      <View style={styles.overscroll} />
      <View style={[styles.topBar, { paddingTop: insets.top }]}>
        <IconButton
          icon="chevron-left"
          size={32}
          color="onHeader"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        {(isTitleHidden || !alert) && (
          <Text
            variant="cardTitle"
            color="onHeader"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.topBarTitle}
          >
            {alert?.title ?? t('alerts.detail.title')}
          </Text>
        )}
      </View>
      <ScrollView
        ref={scrollView}
        contentContainerStyle={styles.scrollContent}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setIsTitleHidden(nativeEvent.contentOffset.y >= TITLE_HIDDEN_OFFSET)
        }
        refreshControl={<RefreshControl {...pullToRefresh} tintColor={colors.onHeader} />}
      >
        <LinearGradient colors={[colors.headerStart, colors.headerEnd]} style={styles.gradient}>
          {alert && (
            <View style={styles.watermark}>
              <SnowflakeWatermark size={140} />
            </View>
          )}
          <View style={styles.heading}>{alert && <DetailHeading alert={alert} />}</View>
        </LinearGradient>
        <HeroSheet>
          <View style={[styles.body, !alert && { marginBottom: insets.bottom }]}>
            <OutboxNotices />
            {renderContent()}
          </View>
        </HeroSheet>
      </ScrollView>
      {alert && <CheckInFooter key={alert.id} alert={alert} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // Lies behind the top bar, and behind the gap that a pull to refresh opens.
  overscroll: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: '50%',
    backgroundColor: colors.headerStart,
  },
  topBar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  topBarTitle: { flex: 1, marginRight: sizes.touchTarget },
  scrollContent: { flexGrow: 1 },
  gradient: { overflow: 'hidden' },
  watermark: { position: 'absolute', top: 0, right: -32 },
  heading: { paddingHorizontal: 20, paddingBottom: radius.sheet + spacing.base },
  body: { flexGrow: 1, padding: 20, gap: spacing.base },
}));
