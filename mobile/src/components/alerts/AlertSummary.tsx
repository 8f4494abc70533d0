import { getAlertPhase, type MapAlert, type SentAlert } from '@frostcall/contract';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { formatRelativeTime, formatTime } from '../../i18n/format-time';
import { spacing, typography } from '../../theme/tokens';
import { InlineIcon } from '../common/Icon';
import { MAX_FONT_SCALE, Text } from '../common/Text';
import { SeverityBadge } from './SeverityBadge';

type SummarizedAlert = SentAlert | MapAlert;

interface AlertSummaryProps {
  alert: SummarizedAlert;
  /** Truncates the title and the site line. */
  maxLineCount?: number;
}

function formatPhase(alert: SummarizedAlert, now: Date): string {
  const phase = getAlertPhase(alert, now);
  if (phase === 'replaced') return t('alerts.phase.replaced');
  if (alert.kind === 'all_clear') return t('alerts.phase.allClear');
  if (!alert.sourceEvent) return t('alerts.phase.manual');
  const time = phase === 'upcoming' ? alert.sourceEvent.startsAt : alert.sourceEvent.endsAt;
  return t(`alerts.phase.${phase}`, { time: formatTime(time, now, alert.siteTimeZone) });
}

/** The top of an alert's card: severity, age, title, site and time line. */
export function AlertSummary({ alert, maxLineCount }: AlertSummaryProps): ReactElement {
  const now = useNow();
  const lineHeight =
    typography.secondary.lineHeight * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View style={styles.summary}>
      <View style={styles.header}>
        <SeverityBadge severity={alert.severity} />
        <Text variant="caption" color="caption">
          {formatRelativeTime(alert.sentAt, now)}
        </Text>
      </View>
      <Text variant="cardTitle" numberOfLines={maxLineCount}>
        {alert.title}
      </Text>
      <View style={styles.site}>
        <View style={[styles.siteIcon, { height: lineHeight }]}>
          <InlineIcon name="map-marker-outline" size={16} />
        </View>
        <Text
          variant="secondary"
          color="secondary"
          numberOfLines={maxLineCount}
          style={styles.siteText}
        >
          {`${alert.siteName} · ${formatPhase(alert, now)}`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.xs,
  },
  site: { flexDirection: 'row', gap: spacing.xs },
  siteIcon: { justifyContent: 'center' },
  siteText: { flex: 1 },
});
