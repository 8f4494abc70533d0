import { getAlertPhase, type SentAlert, type Site } from '@frostcall/contract';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HeroTitle } from '../../../components/common/HeroScreen';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector } from '../../../store/hooks';
import { selectQueuedItems } from '../../../store/outbox-selectors';
import type { OutboxItem } from '../../../store/outbox-slice';
import { selectAccount } from '../../../store/session-slice';
import { createThemedStyles } from '../../../theme/theme-context';
import { radius, spacing } from '../../../theme/tokens';

function formatSites([first, second, ...otherSites]: Site[]): string | undefined {
  if (!first || !second) return first?.name;
  return otherSites.length === 0
    ? t('alerts.feed.twoSites', { first: first.name, second: second.name })
    : t('alerts.feed.siteCount', { count: otherSites.length + 2 });
}

function formatCounts(alerts: SentAlert[], queuedItems: OutboxItem[], now: Date): string {
  const currentAlerts = alerts.filter(alert =>
    ['upcoming', 'active'].includes(getAlertPhase(alert, now)),
  );
  if (currentAlerts.length === 0) return t('alerts.feed.noneActive');
  const unansweredCount = currentAlerts.filter(
    alert =>
      !alert.checkIn &&
      !queuedItems.some(item => item.kind === 'check_in' && item.alertId === alert.id),
  ).length;
  const activeText = t('alerts.feed.activeCount', { count: currentAlerts.length });
  return unansweredCount === 0
    ? activeText
    : `${activeText} · ${t('alerts.feed.unansweredCount', { count: unansweredCount })}`;
}

export function FeedHeader({
  alerts,
  sites,
}: {
  alerts: SentAlert[];
  sites: Site[];
}): ReactElement {
  const styles = useStyles();
  const now = useNow();
  const queuedItems = useAppSelector(selectQueuedItems);
  const organizationName = useAppSelector(selectAccount)?.organization.name;
  const subtitle =
    alerts.length > 0
      ? formatCounts(alerts, queuedItems, now)
      : (formatSites(sites) ?? organizationName);

  return (
    <>
      <HeroTitle title={t('common.tabs.Alerts')} subtitle={subtitle} />
      <View style={styles.banner}>
        <Icon name="phone-outline" size={16} color="onHeader" />
        <Text variant="caption" color="onHeader" maxFontSizeMultiplier={1.5} style={styles.text}>
          {t('common.emergency.banner')}
        </Text>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.headerOverlay,
  },
  text: { flex: 1 },
}));
