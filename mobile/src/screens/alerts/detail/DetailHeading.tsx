import { getAlertPhase, type SentAlert, type SourceSummary } from '@frostcall/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SeverityBadge } from '../../../components/alerts/SeverityBadge';
import { Text } from '../../../components/common/Text';
import { useNow } from '../../../hooks/useNow';
import { formatDayAndTime, formatTime } from '../../../i18n/format-time';
import { createThemedStyles } from '../../../theme/theme-context';
import { darkTheme } from '../../../theme/themes';
import { radius, spacing } from '../../../theme/tokens';

function getElapsedPercent({ startsAt, endsAt }: SourceSummary, now: Date): number {
  const durationMs = Math.max(1, Date.parse(endsAt) - Date.parse(startsAt));
  const elapsedMs = now.getTime() - Date.parse(startsAt);
  return Math.round(Math.min(1, Math.max(0, elapsedMs / durationMs)) * 100);
}

function TimeLabel({ label, time }: { label: string; time: string }): ReactElement {
  return (
    <Text variant="secondary" color="onHeaderSecondary">
      {`${label} `}
      <Text variant="secondary" weight="semibold" color="onHeader">
        {time}
      </Text>
    </Text>
  );
}

/** The content of the navy header: severity, site, title and how far the weather has progressed. */
export function DetailHeading({ alert }: { alert: SentAlert }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const phase = getAlertPhase(alert, now);
  const { sourceEvent, siteName, siteTimeZone } = alert;
  // A follow-up or an all-clear makes the source's times obsolete.
  const hasTimeline = sourceEvent && phase !== 'replaced' && alert.kind !== 'all_clear';
  // The header is dark in both themes.
  const backgroundColor = darkTheme.tones[alert.severity].text;

  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        <SeverityBadge severity={alert.severity} />
        <Text variant="secondary" color="onHeaderSecondary" style={styles.sent}>
          {t('alerts.detail.sent', { siteName, time: formatTime(alert.sentAt, now, siteTimeZone) })}
        </Text>
      </View>
      <Text role="heading" variant="heading" color="onHeader">
        {alert.title}
      </Text>
      {hasTimeline && (
        <>
          <View aria-hidden style={styles.track}>
            <View
              style={[
                styles.fill,
                { backgroundColor, width: `${getElapsedPercent(sourceEvent, now)}%` },
              ]}
            />
          </View>
          <View style={[styles.row, styles.times]}>
            <TimeLabel
              label={t(phase === 'upcoming' ? 'alerts.detail.starts' : 'alerts.detail.from')}
              time={formatDayAndTime(sourceEvent.startsAt, now, siteTimeZone)}
            />
            <TimeLabel
              label={t(phase === 'ended' ? 'alerts.detail.ended' : 'alerts.detail.until')}
              time={formatDayAndTime(sourceEvent.endsAt, now, siteTimeZone)}
            />
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  sent: { flexShrink: 1, paddingVertical: 2 },
  times: { justifyContent: 'space-between' },
  track: {
    height: 6,
    marginTop: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.headerOverlay,
  },
  fill: { height: 6, borderRadius: radius.pill },
}));
